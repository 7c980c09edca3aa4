import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { typography } from '../styles/tokens';

/** `variant` is a key of `typography`, and `tone` is a key of the theme's colours. */
export function AppText({ variant = 'body', tone = 'text', isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[
        styles.text,
        styles[variant],
        { color: colors[tone] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
