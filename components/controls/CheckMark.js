import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { durations, radii } from '../../styles/tokens';
import { CheckIcon } from '../icons';

const SIZE = 28;

/** The visual part of a checkbox. `color` is a record's colour; the default is the primary one. */
export function CheckMark({ isChecked, color }) {
  const styles = useStyles();
  const { colors, getAccent } = useTheme();
  const duration = durations.checkMark;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, { duration }),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.6, { duration }) }],
  }));
  const backgroundColor = color ? getAccent(color) : colors.primary;

  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.circle, styles.outline]} />
      <Animated.View style={[styles.circle, { backgroundColor }, animatedStyle]}>
        <CheckIcon size={16} strokeWidth={3.5} color={colors.onPrimary} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: { width: SIZE, height: SIZE },
    circle: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    outline: { margin: 0.5, borderWidth: 2, borderColor: colors.controlBorder },
  }),
);
