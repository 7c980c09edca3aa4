import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { ButtonRow } from '../controls/ButtonRow';
import { DialogFrame } from './DialogFrame';

/** `buttons` is `[{ value, label, variant }]`; pressing one calls `onClose(value)`. */
export function MessageDialog({ title, message, buttons, onClose }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const buttonProps = buttons.map(({ value, ...button }) => ({
    ...button,
    onPress: () => onClose(value),
  }));

  return (
    <DialogFrame footer={<ButtonRow buttons={buttonProps} />} onClose={onClose}>
      <View style={styles.content}>
        <AppText role="heading" variant="header">
          {title}
        </AppText>
        <AppText tone="textSecondary">{message}</AppText>
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.sm },
});
