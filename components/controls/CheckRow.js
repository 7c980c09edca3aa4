import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { CheckMark } from './CheckMark';
import { Touchable } from './Touchable';

/** A checkbox or, with `role` 'radio', an exclusive option. `children` go under the title. */
export function CheckRow({ role = 'checkbox', title, isChecked, children, style, ...props }) {
  return (
    <Touchable
      role={role}
      label={title}
      aria-checked={isChecked}
      style={[styles.row, style]}
      {...props}
    >
      <CheckMark isChecked={isChecked} />
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
