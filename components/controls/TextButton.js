import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

/** A button that is only its label, for headers and toasts. `textProps` go to the AppText. */
export function TextButton({ label, onPress, ...textProps }) {
  return (
    <Touchable label={label} style={styles.button} onPress={onPress}>
      <AppText variant="strong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} {...textProps}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
