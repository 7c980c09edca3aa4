import { ScrollView, StyleSheet } from 'react-native';

import { sizes } from '../../styles/tokens';

/** One scrolling row of OptionChips. */
export function ChipBar({ label, children }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  content: { gap: 6, paddingHorizontal: sizes.gutter },
});
