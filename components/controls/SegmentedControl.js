import { StyleSheet, View } from 'react-native';

import { createStyleHook } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

/** `options` is `[{ value, label }]`. Segments wrap when their labels need the width. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const minWidth = `${Math.floor(100 / options.length)}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            <AppText variant="label" tone={isSelected ? 'onPrimary' : 'text'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: spacing.xs,
      borderRadius: radii.control,
      backgroundColor: colors.mutedSurface,
    },
    segment: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      padding: spacing.sm,
      borderRadius: radii.thumbnail,
    },
    selected: { backgroundColor: colors.primary },
  }),
);
