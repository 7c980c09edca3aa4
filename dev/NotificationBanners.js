import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { lightColors, radii, shadows, spacing, typography } from '../styles/tokens';

/** Stands in for the system's notification banners. */
export function NotificationBanners({ notifier }) {
  const { delivered, labels } = useStore(notifier.store);
  return (
    <View style={styles.layer}>
      {delivered.map((request) => (
        <View key={request.id} testID="notificationBanner" style={styles.banner}>
          <Pressable
            role="button"
            style={styles.content}
            onPress={() => notifier.tapNotification(request, false)}
          >
            <Text maxFontSizeMultiplier={1} style={typography.strong}>
              {request.title}
            </Text>
            <Text maxFontSizeMultiplier={1} style={typography.caption}>
              {request.body}
            </Text>
          </Pressable>
          <Pressable role="button" onPress={() => notifier.tapNotification(request, true)}>
            <Text maxFontSizeMultiplier={1} style={typography.label}>
              {labels.snoozeLabel}
            </Text>
          </Pressable>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={() => notifier.dismiss(request.id)}
          >
            <Text maxFontSizeMultiplier={1} style={typography.header}>
              ×
            </Text>
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: lightColors.mutedSurface,
    boxShadow: shadows.lifted,
  },
  content: { flex: 1 },
});
