import { StyleSheet, View } from 'react-native';

import { useHasSpaceForIcons } from '../../hooks/useContentWidth';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { InfoIcon, TriangleAlertIcon } from '../icons';

const KINDS = {
  info: { icon: InfoIcon, fill: 'mutedSurface', tone: 'text', messageTone: 'textSecondary' },
  warning: {
    icon: TriangleAlertIcon,
    fill: 'warningFill',
    tone: 'warning',
    messageTone: 'warning',
  },
  error: { icon: TriangleAlertIcon, fill: 'dangerFill', tone: 'danger', messageTone: 'danger' },
};

/** A filled block with an icon and a `title`, a `message` or both. */
export function Notice({ kind = 'info', icon, title, message }) {
  const { colors } = useTheme();
  const { fill, tone, messageTone } = KINDS[kind];
  const hasSpaceForIcons = useHasSpaceForIcons();
  const Icon = icon ?? KINDS[kind].icon;
  return (
    <View
      accessible
      role={kind === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      {hasSpaceForIcons && <Icon size={20} color={colors[tone]} />}
      <View style={styles.text}>
        {title && (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="caption" tone={messageTone}>
            {message}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  text: { flex: 1, gap: 2 },
});
