import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';

/** Stacks its children closely, under an optional title. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="label" tone="textSecondary">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
