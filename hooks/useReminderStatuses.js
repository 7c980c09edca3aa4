import { useMemo } from 'react';

import { getReminderStatus } from '../utils/reminderStatus';
import { useAppState } from './useAppContext';
import { useScenarioRecords } from './useScenario';

/** Returns `{ reminder, nextFireAt, warning, coverageEnd }` for each reminder of the scenario. */
export function useReminderStatuses(scenarioId) {
  const reminders = useScenarioRecords('reminders', scenarioId);
  const deliveries = useAppState((state) => state.reminderDeliveries);
  const permission = useAppState((state) => state.notificationPermission);
  const currentTimeMs = useAppState((state) => state.currentTimeMs);

  return useMemo(
    () =>
      reminders.map((reminder) => {
        const delivery = deliveries[reminder.id];
        return {
          reminder,
          ...getReminderStatus({ reminder, delivery, permission, currentTimeMs }),
        };
      }),
    [reminders, deliveries, permission, currentTimeMs],
  );
}
