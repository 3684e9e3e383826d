import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import TextButton from '@components/buttons/TextButton';
import SectionCard from '@components/cards/SectionCard';
import {selectCanChangeMedia} from '@redux/selectors/cases';

import AttachDocumentSheet from './AttachDocumentSheet';
import DocumentRow from './DocumentRow';

/** New documents belong to `sessionId`, or to the case alone when it is null. */
const DocumentsCard = ({caseId, sessionId = null, documents}) => {
  const {t} = useTranslation();
  const canChange = useSelector(state => selectCanChangeMedia(state, caseId));
  const [isAttaching, setIsAttaching] = useState(false);
  return (
    <SectionCard
      title={t('media.documents')}
      action={
        canChange && (
          <TextButton
            label={t('media.document.attach')}
            aria-label={t('media.document.title')}
            onPress={() => setIsAttaching(true)}
          />
        )
      }>
      {documents.length === 0 && (
        <AppText color="textMuted">{t('media.noDocuments')}</AppText>
      )}
      {documents.map(media => (
        <DocumentRow key={media.id} media={media} canDelete={canChange} />
      ))}
      {isAttaching && (
        <AttachDocumentSheet
          caseId={caseId}
          sessionId={sessionId}
          onClose={() => setIsAttaching(false)}
        />
      )}
    </SectionCard>
  );
};

export default DocumentsCard;
