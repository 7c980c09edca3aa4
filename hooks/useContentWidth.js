import { useWindowDimensions } from 'react-native';

import { sizes } from '../styles/tokens';

// Below this width, in units of unscaled text, a long Spanish word no longer fits beside an icon.
const MIN_DECORATED_WIDTH = 210;

/** Returns the width of the content column, without its gutters. */
export function useContentWidth() {
  return Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * sizes.gutter;
}

/** Returns the content width divided by the font scale: how much text fits on a line. */
export function useTextWidth() {
  return useContentWidth() / useWindowDimensions().fontScale;
}

/** False when the text is so large that decorative icons should give it their space. */
export function useHasSpaceForIcons() {
  return useTextWidth() >= MIN_DECORATED_WIDTH;
}
