import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import AppText from '@components/base/AppText';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import ReviewerNotes from '@components/caseDetail/ReviewerNotes';
import Notice from '@components/feedback/Notice';
import ScreenHeader from '@components/headers/ScreenHeader';
import Columns from '@components/layout/Columns';
import Screen from '@components/layout/Screen';
import AttachDocumentSheet from '@components/media/AttachDocumentSheet';
import DocumentsCard from '@components/media/DocumentsCard';
import GalleryImportSheet from '@components/media/GalleryImportSheet';
import PhotoStrip from '@components/media/PhotoStrip';
import CameraPermissionNotice from '@components/visit/CameraPermissionNotice';
import EndVisitButton from '@components/visit/EndVisitButton';
import LocationResult from '@components/visit/LocationResult';
import RecordingPanel from '@components/visit/RecordingPanel';
import SectionButtons from '@components/visit/SectionButtons';
import {SCREENS} from '@constants/screens';
import {useRunningSession} from '@hooks/visit/useRunningSession';
import {useFormatters} from '@providers/FormattersProvider';
import {useTheme} from '@providers/ThemeProvider';
import {selectCase} from '@redux/selectors/cases';
import {selectCaseMedia} from '@redux/selectors/evidence';
import {selectRecording} from '@redux/selectors/visit';
import {filterMedia} from '@utils/filterMedia';

const RunningVisit = ({session}) => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {formatTime} = useFormatters();
  const navigation = useNavigation();
  const {id: sessionId, caseId} = session;
  const loanCase = useSelector(state => selectCase(state, caseId));
  const media = useSelector(state => selectCaseMedia(state, caseId));
  const {status, storageLevel, hasWriteFailed} = useSelector(selectRecording);
  const [openSheet, setOpenSheet] = useState(null);
  const photos = filterMedia(media, 'photo', sessionId);
  const documents = filterMedia(media, 'document', sessionId);
  const sheetProps = {caseId, sessionId, onClose: () => setOpenSheet(null)};

  return (
    <Screen
      header={
        <ScreenHeader
          title={loanCase.borrowerName}
          subtitle={t('visit.startedAt', {
            time: formatTime(session.startedAt),
          })}>
          <IconButton
            icon="pencil-outline"
            label={t('loan.editTitle')}
            onPress={() => navigation.navigate(SCREENS.editCase, {caseId})}
          />
        </ScreenHeader>
      }
      footer={
        <EndVisitButton
          isStopped={status === 'stopped'}
          hasPhotos={photos.length > 0}
        />
      }>
      <RecordingPanel status={status} />
      {hasWriteFailed && (
        <Notice
          tone="danger"
          icon="content-save-alert-outline"
          message={t('visit.storage.writeFailed')}
        />
      )}
      {storageLevel !== 'ok' && (
        <Notice
          tone={storageLevel === 'low' ? 'warning' : 'danger'}
          icon="harddisk"
          message={t(`visit.storage.${storageLevel}`)}
        />
      )}
      <LocationResult session={session} />
      <ReviewerNotes notes={loanCase.reworkNotes} />
      <AppText role="heading" variant="cardTitle" style={tw`mt-1`}>
        {t('visit.takePhoto')}
      </AppText>
      <CameraPermissionNotice />
      <SectionButtons photos={photos} />
      <Columns>
        <Button
          label={t('visit.gallery')}
          icon="image-multiple-outline"
          variant="secondary"
          onPress={() => setOpenSheet('gallery')}
        />
        <Button
          label={t('visit.document')}
          icon="paperclip"
          variant="secondary"
          onPress={() => setOpenSheet('document')}
        />
      </Columns>
      {photos.length > 0 && (
        <PhotoStrip photos={photos} sessionId={sessionId} />
      )}
      {documents.length > 0 && (
        <DocumentsCard
          caseId={caseId}
          sessionId={sessionId}
          documents={documents}
        />
      )}
      {openSheet === 'gallery' && <GalleryImportSheet {...sheetProps} />}
      {openSheet === 'document' && <AttachDocumentSheet {...sheetProps} />}
    </Screen>
  );
};

const VisitScreen = () => {
  const session = useRunningSession();
  return session && <RunningVisit session={session} />;
};

export default VisitScreen;
