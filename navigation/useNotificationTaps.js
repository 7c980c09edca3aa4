import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useGetState, useOperations, useServices } from '../hooks/useAppContext';
import { useFeedback } from '../hooks/useFeedback';
import { useLocale } from '../hooks/useLocale';
import { selectScenario } from '../stores/selectors';

/** Routes taps on notifications, including the tap that launched the app. */
export function useNotificationTaps(navigationRef) {
  const { notifier } = useServices();
  const { snoozeScenario } = useOperations();
  const getState = useGetState();
  const { closeDialog, showToast, showError } = useFeedback();
  const { t, formatter } = useLocale();

  function openScenario(scenarioId) {
    const { name, params } = navigationRef.getCurrentRoute();
    if (name === 'ScenarioDetail' && params.scenarioId === scenarioId) return;
    closeDialog();
    // Pushing leaves an open editor, and its text, underneath.
    navigationRef.dispatch(StackActions.push('ScenarioDetail', { scenarioId }));
  }

  async function snoozeWithToast(scenarioId) {
    const fireAt = await snoozeScenario(scenarioId);
    showToast(t('notification.snoozed', { when: formatter.formatAtTime(fireAt) }));
  }

  const handleTap = useEffectEvent(({ scenarioId, isSnooze }) => {
    if (!selectScenario(getState(), scenarioId)) {
      closeDialog();
      navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Scenarios' }));
      showToast(t('notification.scenarioMissing'));
    } else if (isSnooze) {
      snoozeWithToast(scenarioId).catch(showError);
    } else {
      openScenario(scenarioId);
    }
  });

  useEffect(() => notifier.onTap((tap) => handleTap(tap)), [notifier]);
}
