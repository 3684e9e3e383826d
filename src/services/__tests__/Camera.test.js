import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {usePhotoOutput} from 'react-native-vision-camera';
import Camera from '../views/Camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'VisionCamera',
  CommonResolutions: {QHD_4_3: {width: 1944, height: 2592}},
  usePhotoOutput: jest.fn(),
}));

const renderCamera = props => {
  const photoOutput = {
    capturePhotoToFile: jest.fn(async () => ({filePath: '/tmp/1.jpg'})),
  };
  usePhotoOutput.mockReturnValue(photoOutput);
  const ref = createRef();
  render(<Camera ref={ref} isActive flash="auto" {...props} />);
  return {ref, photoOutput};
};

test('capturePhoto resolves a file URI', async () => {
  const {ref} = renderCamera();

  expect(await ref.current.capturePhoto()).toBe('file:///tmp/1.jpg');
});

test('capturePhoto is silent and uses the current flash mode', async () => {
  const {ref, photoOutput} = renderCamera();
  screen.rerender(<Camera ref={ref} isActive flash="on" />);

  await ref.current.capturePhoto();

  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    {flashMode: 'on', enableShutterSound: false},
    {},
  );
});

test('requests JPEG photos larger than 2048 px', () => {
  renderCamera();

  expect(usePhotoOutput).toHaveBeenLastCalledWith({
    containerFormat: 'jpeg',
    targetResolution: {width: 1944, height: 2592},
  });
});

test('onReady is called when the session has started', () => {
  const onReady = jest.fn();
  renderCamera({onReady});

  screen.root.props.onStarted();

  expect(onReady).toHaveBeenCalledTimes(1);
});
