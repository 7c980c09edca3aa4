import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

/** The live preview. `ref.current.takePicture()` resolves to the URI of a file in the cache. */
function Preview({ ref, style, isTorchOn, onReady, onError }) {
  const cameraViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraViewRef.current.takePictureAsync();
      // On a full disk, iOS resolves without a file.
      if (!picture?.uri) throw new Error('takePictureAsync resolved without a uri.');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera = {
  Preview,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** Shows the system prompt if the system still allows one. Resolves to true if granted. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
