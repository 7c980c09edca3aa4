import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../hooks/useTheme';
import { durations, radii, spacing } from '../../styles/tokens';

const ENTERING = FadeIn.duration(durations.fade);

/**
 * The backdrop and the card of a dialog. `children` scroll, and `footer` stays visible.
 * Paper's Dialog cannot translate its backdrop's label.
 */
export function DialogFrame({ onClose, layoutStyle, cardStyle, footer, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <Animated.View entering={ENTERING} style={StyleSheet.absoluteFill}>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.layout, layoutStyle]}
        contentContainerStyle={[styles.card, cardStyle]}
        onDismiss={() => onClose()}
      >
        <View role="dialog" style={styles.dialog}>
          <ScrollView persistentScrollbar style={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </Modal>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    layout: { alignItems: 'center', padding: spacing.lg },
    card: {
      width: '100%',
      maxWidth: 400,
      maxHeight: '100%',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    dialog: { flexShrink: 1 },
    footer: { padding: spacing.xl, paddingTop: spacing.md },
    content: { flexGrow: 0, borderRadius: radii.card },
  }),
);
