import {useTranslation} from 'react-i18next';

import Notice from '@components/feedback/Notice';
import ProgressBar from '@components/feedback/ProgressBar';

/** The running or finished `progress` of `useGalleryImport`. */
const GalleryImportStatus = ({progress}) => {
  const {t} = useTranslation();
  const {totalCount, savedCount, failedCount} = progress;
  if (savedCount + failedCount < totalCount) {
    return (
      <ProgressBar
        label={t('media.gallery.title')}
        progress={(savedCount + failedCount) / totalCount}
      />
    );
  }
  // With nothing saved, the sheet's error message is the whole result.
  if (savedCount === 0) {
    return null;
  }
  return failedCount > 0 ? (
    <Notice
      tone="warning"
      icon="alert-outline"
      message={t('media.gallery.partlyAdded', progress)}
    />
  ) : (
    <Notice
      tone="success"
      icon="check-circle-outline"
      message={t('media.gallery.added', {count: savedCount})}
    />
  );
};

export default GalleryImportStatus;
