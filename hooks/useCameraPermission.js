import { useEffect, useState } from 'react';

import { logError } from '../utils/logError';
import { useServices } from './useAppContext';
import { useLifecycleEvent } from './useLifecycleEvent';

/** Asks for the camera permission once. Returns true, false, or null while the prompt is open. */
export function useCameraPermission() {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    camera.requestPermission().then(setIsGranted, (error) => {
      logError(error);
      setIsGranted(false);
    });
  }, [camera]);

  // The user may have granted it in the system settings.
  useLifecycleEvent('active', () => {
    if (isGranted === false) camera.hasPermission().then(setIsGranted, logError);
  });

  return isGranted;
}
