import { useEffect, useState } from 'react';

import { useAppState, useOperations } from '../hooks/useAppContext';
import { logError } from '../utils/logError';

// A restart would lose what these screens hold.
const UNSAVED_STATE_ROUTES = [
  'ScenarioEditor',
  'ActionEditor',
  'ActionList',
  'ChooseActions',
  'ReminderEditor',
  'Camera',
  'Backup',
];

/**
 * Hermes can keep the old time zone until its runtime restarts, and reminders would then be
 * scheduled at the old local time. This restarts it as soon as no screen has unsaved state.
 */
export function useTimeZoneRestart(navigationRef) {
  const { restartRuntime } = useOperations();
  const timeZone = useAppState((state) => state.deviceLocale.timeZone);
  const [launchTimeZone] = useState(timeZone);

  useEffect(() => {
    if (timeZone === launchTimeZone) return undefined;

    function restartIfSafe() {
      const { routes } = navigationRef.getRootState();
      if (routes.some(({ name }) => UNSAVED_STATE_ROUTES.includes(name))) return;
      restartRuntime().catch(logError);
    }

    restartIfSafe();
    return navigationRef.addListener('state', restartIfSafe);
  }, [timeZone, launchTimeZone, navigationRef, restartRuntime]);
}
