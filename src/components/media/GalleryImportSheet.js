import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '@components/base/AppText';
import Button from '@components/buttons/Button';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import ProgressBar from '@components/feedback/ProgressBar';
import PermissionSheet from '@components/permissions/PermissionSheet';
import {useGalleryImport} from '@hooks/media/useGalleryImport';
import {useGeotagPermission} from '@hooks/media/useGeotagPermission';

import GeotagStatus from './GeotagStatus';
import PhotoTagFields from './PhotoTagFields';

const DEFAULT_TAGS = {section: 'business', collateral: false};

/** The picker opens above this sheet, since iOS cannot present it while a sheet closes. */
const GalleryImportSheet = ({
  caseId,
  sessionId,
  initialTags = DEFAULT_TAGS,
  onClose,
}) => {
  const {t} = useTranslation();
  const permissions = useGeotagPermission();
  const [tags, setTags] = useState(initialTags);
  const {importPhotos, isImporting, progress, error} = useGalleryImport({
    caseId,
    sessionId,
    onImported: onClose,
  });
  const isSaving = isImporting && progress !== null;
  const closeUnlessImporting = () => !isImporting && onClose();

  const footer = (
    <>
      {isSaving && (
        <ProgressBar
          label={t('media.gallery.title')}
          progress={
            (progress.savedCount + progress.failedCount) / progress.totalCount
          }
        />
      )}
      {error && progress && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('media.gallery.partlyAdded', progress)}
        />
      )}
      <ErrorNotice error={error} />
      <Button
        label={
          isSaving
            ? t('media.gallery.adding', {count: progress.totalCount})
            : t('media.gallery.choose')
        }
        icon="image-multiple-outline"
        isLoading={isImporting}
        onPress={() => importPhotos(tags)}
      />
      <Button
        label={t(error ? 'common.close' : 'common.cancel')}
        variant="neutral"
        isDisabled={isImporting}
        onPress={onClose}
      />
    </>
  );

  return (
    <PermissionSheet
      permissions={permissions}
      title={t('media.gallery.title')}
      footer={footer}
      onClose={closeUnlessImporting}>
      <AppText color="textMuted">{t('media.gallery.message')}</AppText>
      <PhotoTagFields tags={tags} onChange={setTags} />
      <GeotagStatus />
    </PermissionSheet>
  );
};

export default GalleryImportSheet;
