import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Returns a view's size and its `onLayout` handler. Until the first layout, the window's size. */
export function useMeasuredSize() {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(null);
  const { width, height } = size ?? windowSize;
  return [{ width, height }, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
