import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import { durations, radii } from '../../styles/tokens';

const PAPER_DURATION_MS = 200;

/** `progress` is from 0 to 1. `color` is a record's colour; the default is the primary one. */
export const ProgressBar = memo(function ProgressBar({ label, progress, color }) {
  const { colors, getAccent } = useTheme();
  const scale = useReducedMotion() ? 0 : durations.progress / PAPER_DURATION_MS;
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={progress}
        color={color ? getAccent(color) : colors.primary}
        theme={{ animation: { scale } }}
        style={styles.bar}
        fillStyle={styles.bar}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
