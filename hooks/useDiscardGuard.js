import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

/**
 * Asks before the screen closes with unsaved changes.
 * Returns `allowClose`; call it after saving or deleting, before navigating.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { confirmAction } = useFeedback();
  const isCloseAllowedRef = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      cancelLabel: t('discard.keepEditing'),
      confirmLabel: t('discard.confirm'),
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isCloseAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function allowClose() {
    isCloseAllowedRef.current = true;
  };
}
