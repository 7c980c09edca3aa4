import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { CAMERA_ASPECT_RATIO } from '../../constants/limits';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { spacing } from '../../styles/tokens';
import { layoutStyles } from '../layout/Screen';

/** Puts `children` in a 3:4 frame above `controls`. iOS crops the photo to the frame's shape. */
export function CameraLayout({ controls, children }) {
  const [areaSize, handleLayout] = useMeasuredSize();
  return (
    <>
      <View style={styles.area} onLayout={handleLayout}>
        <View style={fitContainer(CAMERA_ASPECT_RATIO, areaSize)}>{children}</View>
      </View>
      <View style={[layoutStyles.column, styles.controls]}>{controls}</View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: { minHeight: 116, justifyContent: 'center', paddingVertical: spacing.md },
});
