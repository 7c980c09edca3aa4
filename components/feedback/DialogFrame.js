import { ScrollView, StyleSheet } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../hooks/useTheme';
import { durations, radii, spacing } from '../../styles/tokens';

const ENTERING = FadeIn.duration(durations.fade);

/** The backdrop and the card of a dialog. Paper's Dialog cannot translate its backdrop's label. */
export function DialogFrame({ onClose, layoutStyle, cardStyle, children }) {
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
        <ScrollView role="dialog" style={styles.content}>
          {children}
        </ScrollView>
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
    content: { flexGrow: 0, borderRadius: radii.card },
  }),
);
