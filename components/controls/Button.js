import { StyleSheet } from 'react-native';

import { useHasSpaceForIcons } from '../../hooks/useContentWidth';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onPrimary',
  secondary: 'text',
  dashed: 'text',
  text: 'textSecondary',
  danger: 'danger',
  disabled: 'textTertiary',
};

// Paper's own Button cuts its label to one line, which loses text at large font sizes.
export function Button({ label, icon: Icon, variant = 'primary', isDisabled, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasSpaceForIcons = useHasSpaceForIcons();
  const appliedVariant = isDisabled ? 'disabled' : variant;
  const tone = TONES[appliedVariant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      style={[styles.button, styles[appliedVariant], style]}
      {...props}
    >
      {Icon && hasSpaceForIcons && <Icon size={20} color={colors[tone]} />}
      <AppText variant="strong" tone={tone} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.controlBorder },
    text: { minHeight: sizes.touchTarget },
    danger: { backgroundColor: colors.dangerFill },
    disabled: { backgroundColor: colors.mutedSurface },
  }),
);
