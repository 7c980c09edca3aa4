import { StyleSheet, View } from 'react-native';

import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';

/** A centred message under `icon` or the element `illustration`. `children` are its buttons. */
export function EmptyState({ icon: Icon, illustration, title, message, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {illustration ?? (
          <View style={styles.tile}>
            <Icon size={32} color={colors.text} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText tone="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    container: { gap: spacing.sm, paddingTop: spacing.section },
    illustration: { alignItems: 'center', marginBottom: spacing.md },
    tile: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.mutedSurface },
    buttons: { gap: spacing.sm, marginTop: spacing.lg },
  }),
);
