import { useEffect } from 'react';

import { MINUTE_MS } from '../constants/time';
import { useOperations } from '../hooks/useAppContext';
import { useLifecycleEvent } from '../hooks/useLifecycleEvent';
import { usePhotoRetention } from '../hooks/usePhotoRetention';
import { useNotificationTaps } from './useNotificationTaps';
import { useTimeZoneRestart } from './useTimeZoneRestart';

/** Reacts to what happens outside the screens. It mounts once the first screen is shown. */
export function AppEvents({ navigationRef }) {
  const { refreshClock, refreshDeviceState, runStartupMaintenance } = useOperations();

  useNotificationTaps(navigationRef);
  useTimeZoneRestart(navigationRef);
  useLifecycleEvent('active', refreshDeviceState);

  useEffect(() => {
    runStartupMaintenance();
  }, [runStartupMaintenance]);

  usePhotoRetention();

  useEffect(() => {
    let timer;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          refreshClock();
          scheduleTick();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [refreshClock]);

  return null;
}
