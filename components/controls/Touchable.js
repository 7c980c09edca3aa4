import { TouchableRipple } from 'react-native-paper';

import { useGuardedHandler } from '../../hooks/useGuardedHandler';
import { useTheme } from '../../hooks/useTheme';

/**
 * The base of every pressable control: press feedback, a role, a spoken `label`, and the double-tap
 * and error handling of useGuardedHandler.
 */
export function Touchable({ role = 'button', label, onPress, children, ...pressableProps }) {
  const { colors } = useTheme();
  const handlePress = useGuardedHandler(() => onPress());
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      onPress={handlePress}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
