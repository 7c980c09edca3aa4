import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { isItemDone } from '../utils/runs';
import { useGetState, useOperations, useServices } from './useAppContext';
import { useFeedback } from './useFeedback';
import { useLocale } from './useLocale';

/** Returns the row handlers of the scenario's run. They are stable, so a toggle renders one row. */
export function useRunItemHandlers(scenarioId) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { toggleRunItem, removeRunItem } = useOperations();
  const getState = useGetState();
  const { confirmAction } = useFeedback();
  const { t } = useLocale();

  return useMemo(() => {
    async function uncheckPhotoItem(item) {
      const isConfirmed = await confirmAction({
        title: t('run.uncheckTitle'),
        message: t('run.uncheckMessage', { title: item.actionTitleSnapshot }),
        cancelLabel: t('run.keepPhoto'),
        confirmLabel: t('run.uncheckConfirm'),
      });
      if (isConfirmed) await toggleRunItem(scenarioId, item.id);
    }

    async function toggleItem(item) {
      if (!item.requiresPhoto) {
        await toggleRunItem(scenarioId, item.id);
        if (!isItemDone(item)) haptics.playTap();
      } else if (isItemDone(item)) {
        await uncheckPhotoItem(item);
      } else {
        const title = item.actionTitleSnapshot;
        navigation.navigate('Camera', { scenarioId, itemId: item.id, title });
      }
    }

    function openPhoto(item) {
      const run = getState().activeRuns[scenarioId];
      navigation.navigate('PhotoViewer', { run, itemId: item.id });
    }

    return { toggleItem, openPhoto, removeItem: (item) => removeRunItem(scenarioId, item.id) };
  }, [scenarioId, navigation, haptics, toggleRunItem, removeRunItem, getState, confirmAction, t]);
}
