import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';
import { durations } from '../../styles/tokens';

const SIZE = 88;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `progress` is from 0 to 1. `children` are centred in the ring. */
export function ProgressRing({ label, progress, color, children }) {
  const { colors, getAccent } = useTheme();
  const duration = durations.progress;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - progress), { duration }),
  }));

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={progress > 0 ? getAccent(color) : 'none'}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: STROKE_WIDTH + 2,
  },
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
