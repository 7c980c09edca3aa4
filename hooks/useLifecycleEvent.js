import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `handleChange` when the app enters `targetState`, 'active' or 'background'. */
export function useLifecycleEvent(targetState, handleChange) {
  const handleState = useEffectEvent((appState) => {
    if (appState === targetState) handleChange();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleState(appState));
    return () => subscription.remove();
  }, []);
}
