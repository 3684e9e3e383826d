import {useState} from 'react';
import {View} from 'react-native';

import CameraHeader from '@components/camera/CameraHeader';
import CameraUnavailable from '@components/camera/CameraUnavailable';
import ShutterRow from '@components/camera/ShutterRow';
import DarkScreen from '@components/layout/DarkScreen';
import Screen from '@components/layout/Screen';
import GeotagStatus from '@components/media/GeotagStatus';
import PhotoTagFields from '@components/media/PhotoTagFields';
import {CAMERA_PERMISSIONS} from '@constants/permissions';
import {useCamera} from '@hooks/media/useCamera';
import {usePermissions} from '@hooks/usePermissions';
import {useRunningSession} from '@hooks/visit/useRunningSession';
import {useServices} from '@providers/ServicesProvider';
import {useTheme} from '@providers/ThemeProvider';

const SessionCamera = ({session, initialSection}) => {
  const {tw} = useTheme();
  const {views} = useServices();
  const permissions = usePermissions(CAMERA_PERMISSIONS);
  const camera = useCamera(session);
  const [tags, setTags] = useState({
    section: initialSection,
    collateral: false,
  });

  if (permissions.missingName || camera.status === 'failed') {
    return (
      <CameraUnavailable
        session={session}
        tags={tags}
        permissions={permissions}
        onRetry={camera.restart}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <CameraHeader flash={camera.flash} onSwitchFlash={camera.switchFlash} />
      }>
      <View style={tw`flex-1 items-start justify-end bg-surface p-3`}>
        {permissions.isGranted && (
          <views.Camera {...camera.viewProps} style={tw`absolute inset-0`} />
        )}
        <GeotagStatus
          variant="label"
          color="onFill"
          style={tw`max-w-full rounded-chip bg-scrim px-2 py-[3px]`}
        />
      </View>
      <View style={tw`gap-1 px-4 py-3`}>
        <PhotoTagFields tags={tags} onChange={setTags} />
        <ShutterRow
          session={session}
          isReady={camera.status === 'ready'}
          isBusy={camera.isTakingPhoto}
          onShutterPress={() => camera.takePhoto(tags)}
        />
      </View>
    </Screen>
  );
};

const CameraScreen = ({route}) => {
  const session = useRunningSession();
  return (
    <DarkScreen>
      {session && (
        <SessionCamera
          session={session}
          initialSection={route.params.section}
        />
      )}
    </DarkScreen>
  );
};

export default CameraScreen;
