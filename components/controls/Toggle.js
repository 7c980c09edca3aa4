import { Switch } from 'react-native-paper';

import { useGuardedHandler } from '../../hooks/useGuardedHandler';
import { useTheme } from '../../hooks/useTheme';

// A native switch is 31 high.
const HIT_SLOP = 8;

export function Toggle({ label, isOn, onChange, isDisabled }) {
  const { colors } = useTheme();
  const handleChange = useGuardedHandler(onChange);
  return (
    <Switch
      role="switch"
      aria-label={label}
      value={isOn}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      color={colors.primary}
      trackColor={{ true: colors.primary, false: colors.controlBorder }}
      ios_backgroundColor={colors.controlBorder}
      thumbColor={isOn ? colors.onPrimary : colors.mutedSurface}
      onValueChange={handleChange}
    />
  );
}
