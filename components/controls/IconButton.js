import { StyleSheet } from 'react-native';

import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii, sizes } from '../../styles/tokens';
import { Touchable } from './Touchable';

export function IconButton({ icon: Icon, tone = 'text', hasBorder, isDisabled, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      disabled={isDisabled}
      style={[styles.button, hasBorder && styles.border, isDisabled && styles.disabled]}
      {...props}
    >
      <Icon size={hasBorder ? 20 : 24} color={colors[tone]} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
    },
    border: { borderWidth: 1, borderColor: colors.border },
    disabled: { opacity: 0.3 },
  }),
);
