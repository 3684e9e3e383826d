import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import Button from '@components/buttons/Button';
import TextButton from '@components/buttons/TextButton';
import DocumentsCard from '@components/media/DocumentsCard';
import MediaLoadState from '@components/media/MediaLoadState';
import PhotosCard from '@components/media/PhotosCard';
import {SCREENS} from '@constants/screens';
import {useCaseMedia} from '@hooks/data/useCaseMedia';
import {selectCanChangeMedia} from '@redux/selectors/cases';
import {selectCaseSessions} from '@redux/selectors/evidence';
import {filterMedia} from '@utils/filterMedia';
import {showToast} from '@utils/toasts';

import VisitsCard from './VisitsCard';

/** A case's photos, visits and documents. `visitsAction` renders in the heading of the visits. */
const CaseEvidence = ({caseId, visitsAction}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {media, isLoading, error, retry} = useCaseMedia(caseId);
  const sessions = useSelector(state => selectCaseSessions(state, caseId));
  const canChange = useSelector(state => selectCanChangeMedia(state, caseId));

  if (isLoading || error) {
    return (
      <>
        <MediaLoadState error={error} onRetry={retry} />
        <VisitsCard sessions={sessions} media={null} />
      </>
    );
  }

  const photos = filterMedia(media, 'photo');
  const openSelection = () =>
    canChange
      ? navigation.navigate(SCREENS.deleteMedia, {caseId})
      : showToast(t('errors.delete_not_allowed'), 'info');

  return (
    <>
      <PhotosCard
        photos={photos}
        importSession={canChange ? sessions[0] : null}
        action={
          canChange &&
          photos.length > 0 && (
            <TextButton label={t('media.select')} onPress={openSelection} />
          )
        }
      />
      <VisitsCard sessions={sessions} media={media} action={visitsAction} />
      <DocumentsCard
        caseId={caseId}
        documents={filterMedia(media, 'document')}
      />
      {media.length > 0 && (
        <Button
          label={t('media.delete.title')}
          icon="trash-can-outline"
          variant={canChange ? 'danger' : 'unavailable'}
          onPress={openSelection}
        />
      )}
    </>
  );
};

export default CaseEvidence;
