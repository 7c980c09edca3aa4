import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { CAMERA_ASPECT_RATIO } from '../../constants/limits';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { MediaScreen } from '../layout/MediaScreen';

/** A screen with `children` in a 3:4 frame above `controls`. iOS crops the photo to the frame. */
export function CameraLayout({ title, controls, children }) {
  const [areaSize, handleLayout] = useMeasuredSize();
  return (
    <MediaScreen title={title} footer={<View style={styles.controls}>{controls}</View>}>
      <View style={styles.area} onLayout={handleLayout}>
        <View style={fitContainer(CAMERA_ASPECT_RATIO, areaSize)}>{children}</View>
      </View>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // The same for the shutter and the review buttons, so that the frame does not move.
  controls: { minHeight: 84, justifyContent: 'center' },
});
