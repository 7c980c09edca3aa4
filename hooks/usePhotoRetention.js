import { useEffect, useEffectEvent } from 'react';

import { logError } from '../utils/logError';
import { useOperations } from './useAppContext';
import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

/** Applies the "Keep photos" setting on mount and whenever the day changes. */
export function usePhotoRetention() {
  const { applyPhotoRetention } = useOperations();
  const { confirmAction } = useFeedback();
  const { t, formatter, today } = useLocale();

  const confirmDeletion = useEffectEvent((count) =>
    confirmAction({
      title: t('retention.confirmTitle', { count }),
      message: t('retention.gapMessage', { day: formatter.formatFullDate(today) }),
      cancelLabel: t('retention.keep'),
      confirmLabel: t('common.delete'),
    }),
  );

  useEffect(() => {
    applyPhotoRetention((count) => confirmDeletion(count)).catch(logError);
  }, [applyPhotoRetention, today]);
}
