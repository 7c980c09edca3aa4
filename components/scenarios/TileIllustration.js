import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../../constants/palette';
import { spacing } from '../../styles/tokens';
import { IconTile } from '../IconTile';

export function TileIllustration() {
  return (
    <View style={styles.row}>
      <IconTile icon="moon" color={PALETTE.indigo.light} size={48} />
      <IconTile icon="key" color={PALETTE.blue.light} size={72} />
      <IconTile icon="basket" color={PALETTE.green.light} size={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
