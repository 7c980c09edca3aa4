import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Button } from './Button';

/** Buttons side by side, which stack when their labels need the width. Takes Button props. */
export function ButtonRow({ buttons }) {
  const style = buttons.length > 2 ? styles.stackedButton : styles.button;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} style={style} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  stackedButton: { width: '100%' },
});
