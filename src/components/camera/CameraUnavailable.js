import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import Screen from '@components/layout/Screen';
import GalleryImportSheet from '@components/media/GalleryImportSheet';
import PermissionButtons from '@components/permissions/PermissionButtons';
import {describePermission} from '@utils/describePermission';

import CameraHeader from './CameraHeader';

/** Explains a missing permission or a camera failure, and offers the gallery instead. */
const CameraUnavailable = ({session, tags, permissions, onRetry}) => {
  const {t} = useTranslation();
  const [isImporting, setIsImporting] = useState(false);
  const {title, reason, settingsSteps} = permissions.missingName
    ? describePermission(permissions)
    : {title: t('camera.failedTitle'), reason: t('camera.failedMessage')};

  const footer = (
    <>
      {permissions.missingName ? (
        <PermissionButtons permissions={permissions} />
      ) : (
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      )}
      <Button
        label={t('media.gallery.title')}
        icon="image-multiple-outline"
        variant="secondary"
        onPress={() => setIsImporting(true)}
      />
    </>
  );

  return (
    <Screen header={<CameraHeader />} footer={footer}>
      <EmptyState
        icon="camera-off-outline"
        title={title}
        message={settingsSteps ? `${reason} ${settingsSteps}` : reason}
      />
      {isImporting && (
        <GalleryImportSheet
          caseId={session.caseId}
          sessionId={session.id}
          initialTags={tags}
          onClose={() => setIsImporting(false)}
        />
      )}
    </Screen>
  );
};

export default CameraUnavailable;
