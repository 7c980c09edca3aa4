import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../hooks/useTheme';
import { sizes, spacing } from '../../styles/tokens';
import { Toast } from '../feedback/Toast';
import { BackButton, Header } from './Header';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  // The centred column that holds a screen's content.
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
  },
  scrollPadding: { paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  sections: { gap: spacing.xl },
});

/** The props that every vertical list or scroll view of a screen shares. */
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: [layoutStyles.column, layoutStyles.scrollPadding],
};

/** Scrolling content, with its children spaced as sections. */
export function ScrollContent({ ref, children }) {
  return (
    <ScrollView ref={ref} {...SCROLL_PROPS}>
      <View style={layoutStyles.sections}>{children}</View>
    </ScrollView>
  );
}

/** Keeps `children` and `footer` clear of the safe areas and the keyboard. Needs no navigator. */
export function ScreenFrame({ isTab, header, footer, toast = <Toast />, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset.
  const bottomInset = isTab ? 0 : insets.bottom;
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };

  return (
    // Android is edge-to-edge, so the keyboard does not resize the window there either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[layoutStyles.fill, insetStyle]}>
        {header}
        <View style={layoutStyles.fill}>
          {children}
          {toast}
        </View>
        {footer && (
          <View style={styles.footer}>
            <View style={[layoutStyles.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function FocusedToast() {
  return useIsFocused() ? <Toast /> : null;
}

/** A screen of the navigator. `leading` defaults to the back button, except on a tab. */
export function Screen({ title, isTab, leading = !isTab && <BackButton />, trailing, ...props }) {
  return (
    <ScreenFrame
      isTab={isTab}
      header={<Header title={title} leading={leading} trailing={trailing} />}
      toast={<FocusedToast />}
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    footer: { borderTopWidth: 1, borderTopColor: colors.border },
    footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
  }),
);
