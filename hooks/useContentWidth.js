import { useWindowDimensions } from 'react-native';

import { sizes } from '../styles/tokens';

/** Returns the width of the content column, without its gutters. */
export function useContentWidth() {
  return Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * sizes.gutter;
}
