import { Platform, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { Touchable } from './Touchable';

/** The platform's switch, which is about 30 high, inside a full-size touch target. */
export function Toggle({ label, isOn, onChange, isDisabled }) {
  const { colors } = useTheme();
  // The iOS thumb is white by default, as is the track in the dark theme.
  const iosProps = Platform.OS === 'ios' && {
    ios_backgroundColor: colors.controlBorder,
    thumbColor: isOn ? colors.onPrimary : undefined,
  };
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      style={styles.target}
      onPress={() => onChange(!isOn)}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} disabled={isDisabled} color={colors.primary} {...iosProps} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  indicator: { pointerEvents: 'none' },
});
