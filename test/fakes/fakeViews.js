import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

function DateTimePicker(props) {
  return <View testID={`${props.mode}Picker`} {...props} />;
}

/** The services that are views. A test operates a picker with fireEvent(picker, 'change', timeMs). */
export function createFakeViews(device) {
  function Preview({ ref, isTorchOn, onReady, onError }) {
    useImperativeHandle(ref, () => ({ takePicture: async () => device.takePicture() }));
    const reportStart = useEffectEvent(() => (device.isCameraAvailable ? onReady() : onError()));
    useEffect(() => {
      reportStart();
    }, []);
    return <View testID="cameraPreview" isTorchOn={isTorchOn} />;
  }

  const hasPermission = async () => device.hasCameraPermission;
  return { camera: { Preview, hasPermission, requestPermission: hasPermission }, DateTimePicker };
}
