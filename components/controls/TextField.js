import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing, typography } from '../../styles/tokens';
import { AppText } from '../AppText';
import { FieldError } from './FieldError';

// There is no `maxLength`: it would cut pasted text silently, and can cut an emoji in half.
export function TextField({ label, isLabelHidden, error, style, onFocus, ...inputProps }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" tone="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textTertiary}
        cursorColor={colors.text}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          style,
        ]}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      <FieldError error={error} />
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    input: {
      minHeight: sizes.button,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
    },
    multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
    focused: { borderColor: colors.text },
    invalid: { borderColor: colors.danger },
  }),
);
