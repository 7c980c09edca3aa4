import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

/** A pill inside a full-size touch target. `label` is spoken, and defaults to `text`. */
export function Chip({ text, label = text, isFilled, isCompact, ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.target} {...props}>
      <View style={[styles.pill, isCompact && styles.compact, isFilled && styles.filled]}>
        <AppText
          variant="label"
          tone={isFilled ? 'onPrimary' : 'text'}
          isCentered
          numberOfLines={isCompact ? 1 : undefined}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A chip that is one of several exclusive options. */
export function OptionChip({ isSelected, ...chipProps }) {
  return <Chip role="radio" aria-checked={isSelected} isFilled={isSelected} {...chipProps} />;
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    target: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    pill: {
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.mutedSurface,
    },
    compact: { maxWidth: 260 },
    filled: { backgroundColor: colors.primary },
  }),
);
