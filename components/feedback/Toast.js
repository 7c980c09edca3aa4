import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastContext } from '../../hooks/useFeedback';
import { radii, shadows, sizes, spacing, summaryColors } from '../../styles/tokens';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';
import { AnimatedRow } from '../layout/AnimatedRow';
import { DarkCard } from '../layout/Card';

/** Shows the current toast at the bottom of its parent, above the tab bar or the footer. */
export function Toast() {
  const toast = useContext(ToastContext);
  if (!toast) return null;
  return (
    <View style={styles.layer}>
      <AnimatedRow style={styles.frame}>
        <DarkCard style={styles.toast}>
          <AppText role="alert" variant="label" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && <TextButton {...toast.action} />}
        </DarkCard>
      </AnimatedRow>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  frame: { width: '100%', maxWidth: sizes.maxContentWidth - 2 * sizes.gutter },
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: summaryColors.border,
    borderRadius: radii.control,
    boxShadow: shadows.lifted,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160, padding: spacing.md },
});
