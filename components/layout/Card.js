import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyleHook, ThemeContext } from '../../hooks/useTheme';
import { summaryTheme } from '../../styles/themes';
import { radii, spacing } from '../../styles/tokens';

export function Card({ isMuted, hasPadding, style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.card, isMuted && styles.muted, hasPadding && styles.padding, style]}
      {...viewProps}
    />
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** The black card. Its content uses dark colours in both themes. */
export function DarkCard({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.dark, styles.padding, style]}>
      <ThemeContext value={summaryTheme}>{children}</ThemeContext>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    muted: { borderColor: colors.mutedSurface, backgroundColor: colors.mutedSurface },
    dark: { borderRadius: radii.card, backgroundColor: colors.summaryCard },
    padding: { padding: spacing.lg, gap: spacing.md },
    divider: { height: 1, backgroundColor: colors.border },
  }),
);
