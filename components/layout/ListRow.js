import { StyleSheet, View } from 'react-native';

import { useHasSpaceForIcons } from '../../hooks/useContentWidth';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { ChevronRightIcon } from '../icons';

/**
 * A row of a card. It starts with `icon` or the element `leading`. With `onPress` it is a button
 * that ends with `trailingIcon`; the element `trailing` replaces that icon.
 */
export function ListRow({
  icon: Icon,
  leading,
  title,
  subtitle,
  subtitleTone = 'textTertiary',
  value,
  trailingIcon: TrailingIcon = ChevronRightIcon,
  trailing,
  onPress,
}) {
  const { colors } = useTheme();
  const hasSpaceForIcons = useHasSpaceForIcons();
  const content = (
    <>
      {hasSpaceForIcons && (Icon ? <Icon size={20} color={colors.text} /> : leading)}
      <View style={rowStyles.text}>
        <View style={styles.titleLine}>
          <AppText variant="strong" style={styles.shrinkable}>
            {title}
          </AppText>
          {value && (
            <AppText variant="caption" tone="textTertiary" style={styles.shrinkable}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle && (
          <AppText variant="caption" tone={subtitleTone}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && TrailingIcon && <TrailingIcon size={20} color={colors.text} />)}
    </>
  );

  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  const label = [title, value, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={label} style={rowStyles.row} onPress={onPress}>
      {content}
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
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

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
