import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Scrolls the list of `listRef` to its end when the keyboard opens, for fields in its footer. */
export function useScrollOnKeyboard(listRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.getNativeScrollRef().scrollToEnd(),
    );
    return () => subscription.remove();
  }, [listRef]);
}
