import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { typography } from '../styles/tokens';

// Large headings grow less than body text, as the system's own do, so that words stay whole.
const MAX_FONT_SCALES = { display: 1.5, title: 1.6, header: 1.75 };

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
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
