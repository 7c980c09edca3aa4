import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { getErrorMessage } from '../../utils/errorMessage';
import { AppText } from '../AppText';

/** Shows and announces `error`, an AppError. Renders nothing for null. */
export function FieldError({ error }) {
  const { t } = useLocale();
  const message = error && getErrorMessage(error, t);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="label" tone="danger">
      {message}
    </AppText>
  );
}
