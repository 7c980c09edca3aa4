import { createContext, useContext } from 'react';

/** Holds `{ showDialog, closeDialog, confirmAction, showToast, showError }`; see FeedbackProvider. */
export const FeedbackContext = createContext(null);

/** Holds the visible toast, or null. */
export const ToastContext = createContext(null);

export function useFeedback() {
  return useContext(FeedbackContext);
}
