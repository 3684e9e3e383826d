import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import AppText from '@components/base/AppText';
import Button from '@components/buttons/Button';
import ErrorNotice from '@components/feedback/ErrorNotice';
import PermissionSheet from '@components/permissions/PermissionSheet';
import {useGalleryImport} from '@hooks/media/useGalleryImport';
import {useGeotagPermission} from '@hooks/media/useGeotagPermission';

import GalleryImportStatus from './GalleryImportStatus';
import GeotagStatus from './GeotagStatus';
import PhotoTagFields from './PhotoTagFields';

const DEFAULT_TAGS = {section: 'business', collateral: false};

/**
 * The picker opens above this sheet, and only the officer closes the sheet afterwards:
 * iOS can neither present nor dismiss a Modal while the picker is still closing.
 */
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
  });
  const hasResult = progress !== null && !isImporting;
  const chooseLabel = t(
    hasResult ? 'media.gallery.chooseMore' : 'media.gallery.choose',
  );

  const footer = (
    <>
      {progress && <GalleryImportStatus progress={progress} />}
      <ErrorNotice error={error} />
      <Button
        label={
          progress && isImporting
            ? t('media.gallery.adding', {count: progress.totalCount})
            : chooseLabel
        }
        icon="image-multiple-outline"
        variant={hasResult ? 'secondary' : 'primary'}
        isLoading={isImporting}
        onPress={() => importPhotos(tags)}
      />
      <Button
        label={t(hasResult ? 'common.done' : 'common.cancel')}
        variant={hasResult ? 'primary' : 'neutral'}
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
      onClose={() => !isImporting && onClose()}>
      <AppText color="textMuted">{t('media.gallery.message')}</AppText>
      <PhotoTagFields tags={tags} onChange={setTags} />
      <GeotagStatus />
    </PermissionSheet>
  );
};

export default GalleryImportSheet;
