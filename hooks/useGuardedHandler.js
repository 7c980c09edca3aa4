import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef } from 'react';

import { useFeedback } from './useFeedback';

/**
 * Wraps an event handler so that a double tap acts once: a call is ignored while the promise of an
 * earlier one is pending, or after the screen has lost focus. A failure shows an error toast.
 */
export function useGuardedHandler(handler) {
  const navigation = useContext(NavigationContext);
  const { showError } = useFeedback();
  const isPendingRef = useRef(false);

  return async (...handlerArguments) => {
    if (isPendingRef.current || navigation?.isFocused() === false) return;
    try {
      const result = handler(...handlerArguments);
      if (result === undefined) return;
      isPendingRef.current = true;
      await result;
    } catch (error) {
      showError(error);
    }
    isPendingRef.current = false;
  };
}
