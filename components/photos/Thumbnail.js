import { Image, StyleSheet, View } from 'react-native';

import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { radii } from '../../styles/tokens';
import { ImageOffIcon } from '../icons';

/** A square crop of a photo, or a placeholder if `uri` is null. */
export function Thumbnail({ uri, size }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const style = [styles.frame, { width: size, height: size }];
  if (uri) return <Image testID="thumbnail" aria-hidden source={{ uri }} style={style} />;
  return (
    <View style={style}>
      <ImageOffIcon size={20} color={colors.textTertiary} />
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.thumbnail,
      backgroundColor: colors.border,
    },
  }),
);
