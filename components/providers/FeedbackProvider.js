import { useEffect, useMemo, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { FeedbackContext, ToastContext } from '../../hooks/useFeedback';
import { useLocale } from '../../hooks/useLocale';
import { AppError } from '../../utils/AppError';
import { getErrorMessage } from '../../utils/errorMessage';
import { logError } from '../../utils/logError';
import { MessageDialog } from '../feedback/MessageDialog';

const TOAST_DURATION_MS = 5000;
const ACTION_TOAST_DURATION_MS = 10_000;

/** Shows one dialog and one toast at a time, for `useFeedback`. */
export function FeedbackProvider({ children }) {
  const { t } = useLocale();
  const [dialog, setDialog] = useState(null);
  const [toast, setToast] = useState(null);
  const resolveDialogRef = useRef(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo(() => {
    function closeDialog(result) {
      setDialog(null);
      resolveDialogRef.current?.(result);
    }

    /** Resolves to the value that `component` passes to `onClose`; undefined if dismissed. */
    function showDialog({ component = MessageDialog, ...props }) {
      closeDialog();
      Keyboard.dismiss();
      setDialog({ Component: component, props });
      return new Promise((resolve) => {
        resolveDialogRef.current = resolve;
      });
    }

    /** Resolves to true only if the user presses `confirmLabel`. */
    async function confirmAction({
      cancelLabel = t('common.cancel'),
      confirmLabel,
      confirmVariant = 'danger',
      ...text
    }) {
      const buttons = [
        { value: false, label: cancelLabel, variant: 'secondary' },
        { value: true, label: confirmLabel, variant: confirmVariant },
      ];
      return (await showDialog({ ...text, buttons })) === true;
    }

    /** The optional `action` is `{ label, onPress }`. */
    function showToast(message, action) {
      function onPress() {
        setToast(null);
        return action.onPress();
      }
      setToast({ message, action: action && { label: action.label, onPress } });
    }

    function showError(error) {
      if (!(error instanceof AppError) || error.cause) logError(error);
      showToast(getErrorMessage(error, t));
    }

    return { closeDialog, confirmAction, showDialog, showError, showToast };
  }, [t]);

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toast}>
        <View aria-hidden={dialog !== null} style={styles.content}>
          {children}
        </View>
      </ToastContext>
      {dialog && (
        <ErrorBoundary fallback={null} onError={() => feedback.closeDialog()}>
          <dialog.Component {...dialog.props} onClose={feedback.closeDialog} />
        </ErrorBoundary>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
