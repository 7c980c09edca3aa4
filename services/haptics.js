import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logError } from '../utils/logError';

export const haptics = {
  /** Returns at once: feedback never delays or fails an operation. */
  playTap() {
    impactAsync(ImpactFeedbackStyle.Light).catch(logError);
  },
};
