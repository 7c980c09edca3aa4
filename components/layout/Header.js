import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { ChevronLeftIcon } from '../icons';

export function BackButton({ icon = ChevronLeftIcon, label }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <IconButton icon={icon} label={label ?? t('common.back')} onPress={() => navigation.goBack()} />
  );
}

export function Header({ title, leading, trailing }) {
  // The leading side mirrors the trailing side to centre the title, and yields to a long one.
  const [trailingWidth, setTrailingWidth] = useState(sizes.touchTarget);
  return (
    <View style={styles.header}>
      <View style={[styles.leading, { width: trailingWidth }]}>{leading}</View>
      <View style={styles.title}>
        {title && (
          <AppText
            role="heading"
            variant="header"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
      </View>
      <View
        style={styles.trailing}
        onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.header,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  leading: { minWidth: sizes.touchTarget, flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'flex-end' },
});
