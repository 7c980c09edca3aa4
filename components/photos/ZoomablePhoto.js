import { Image } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { useAspectRatio } from '../../hooks/usePhoto';

/** A gallery page. It has the photo's own shape, because zooming is bounded by its size. */
export function ZoomablePhoto({ uri, label, containerSize }) {
  const size = fitContainer(useAspectRatio(uri), containerSize);
  return <Image accessible role="img" aria-label={label} source={{ uri }} style={size} />;
}
