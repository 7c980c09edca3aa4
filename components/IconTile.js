import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme';
import { radii } from '../styles/tokens';
import { RECORD_ICONS } from './recordIcons';

/** A record's icon in its colour. Decorative: the record's name is always beside it. */
export const IconTile = memo(function IconTile({ icon, color, size = 44, hasBackground = true }) {
  const { getAccent, getTileColor } = useTheme();
  const Icon = RECORD_ICONS[icon];
  const backgroundColor = hasBackground ? getTileColor(color) : undefined;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon size={Math.round(size / 2)} color={getAccent(color)} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
