import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import TextButton from '@components/buttons/TextButton';
import Notice from '@components/feedback/Notice';
import {CAMERA_PERMISSIONS} from '@constants/permissions';
import {useAsyncAction} from '@hooks/useAsyncAction';
import {usePermissions} from '@hooks/usePermissions';
import {useTheme} from '@providers/ThemeProvider';

/** Says that photos cannot be taken. Renders nothing while the camera is allowed. */
const CameraPermissionNotice = () => {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {missingName, canPrompt, request, refresh} =
    usePermissions(CAMERA_PERMISSIONS);
  const [requestCamera] = useAsyncAction(() => request(missingName));

  // The camera screen can obtain the permission too.
  useFocusEffect(
    useCallback(() => {
      refresh();
    }, [refresh]),
  );

  if (!missingName) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      message={t('visit.cameraNotAllowed')}>
      <View style={tw`my-1.5 ml-6.5 items-start`}>
        <TextButton
          label={t(
            canPrompt(missingName)
              ? 'permission.camera.title'
              : 'common.openSettings',
          )}
          color="warning"
          onPress={requestCamera}
        />
      </View>
    </Notice>
  );
};

export default CameraPermissionNotice;
