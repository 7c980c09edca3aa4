import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '../../services/camera';
import { nativeModules } from '../support/nativeModules';

function renderPreview(props) {
  const ref = createRef();
  render(<camera.Preview ref={ref} {...props} />);
  return { preview: ref.current, cameraView: screen.UNSAFE_getByType(CameraView) };
}

test('configures the back camera with the torch and its callbacks', () => {
  const [onReady, onError] = [jest.fn(), jest.fn()];

  const { cameraView } = renderPreview({ isTorchOn: true, onReady, onError });

  expect(cameraView.props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    animateShutter: false,
    responsiveOrientationWhenOrientationLocked: true,
    onCameraReady: onReady,
    onMountError: onError,
  });
});

test('takes a picture without EXIF or skipProcessing options', async () => {
  const { preview, cameraView } = renderPreview();
  const takePicture = jest
    .spyOn(cameraView.instance, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///1.jpg' });

  expect(await preview.takePicture()).toBe('file:///1.jpg');
  expect(takePicture).toHaveBeenCalledWith();
});

test('rejects a capture that resolves without a file', async () => {
  const { preview, cameraView } = renderPreview();
  jest
    .spyOn(cameraView.instance, 'takePictureAsync')
    .mockResolvedValue({ width: 3024, height: 4032 });

  await expect(preview.takePicture()).rejects.toThrow('without a uri');
});

test('reports a denied permission', async () => {
  nativeModules.ExpoCamera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
});

test('reads the permission without a prompt', async () => {
  expect(await camera.hasPermission()).toBe(true);
  expect(nativeModules.ExpoCamera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
