import {useImperativeHandle} from 'react';
import {
  CommonResolutions,
  Camera as VisionCamera,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {convertPathToUri} from '../nativeFiles';

const PHOTO_OPTIONS = {
  // The smallest preset whose long edge exceeds the stored 2048 px.
  targetResolution: CommonResolutions.QHD_4_3,
  // iOS defaults to HEIC.
  containerFormat: 'jpeg',
};

const Camera = ({ref, style, isActive, flash, onReady, onError}) => {
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(
    ref,
    () => ({
      capturePhoto: async () => {
        const {filePath} = await photoOutput.capturePhotoToFile(
          // The shutter sound would be in the visit's recording.
          {flashMode: flash, enableShutterSound: false},
          {},
        );
        return convertPathToUri(filePath);
      },
    }),
    [photoOutput, flash],
  );

  return (
    <VisionCamera
      style={style}
      device="back"
      isActive={isActive}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
    />
  );
};

export default Camera;
