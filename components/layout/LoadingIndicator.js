import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';

export function LoadingIndicator({ label }) {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.textTertiary} />
      <AppText variant="caption" tone="textTertiary">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
