import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { durations } from '../../styles/tokens';

const ENTERING = FadeIn.duration(durations.fade);
const EXITING = FadeOut.duration(durations.fade);

/** Fades in when inserted and out when removed, unless the system asks for reduced motion. */
export function AnimatedRow(viewProps) {
  return <Animated.View entering={ENTERING} exiting={EXITING} {...viewProps} />;
}
