import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { toLocalDate } from '../utils/dates';
import { getStartDate } from '../utils/runs';
import { useOperations } from './useAppContext';
import { useFeedback } from './useFeedback';
import { useLifecycleEvent } from './useLifecycleEvent';
import { useLocale } from './useLocale';
import { useRunLauncher } from './useRunLauncher';

/** Returning to the app on a later day is also a way into `run`, so it names the run's day. */
export function useNewDayPrompt(run) {
  const navigation = useNavigation();
  const { refreshClock } = useOperations();
  const { prepareRun } = useRunLauncher();
  const { showError } = useFeedback();
  const { today } = useLocale();
  const promptedDateRef = useRef(today);

  useLifecycleEvent('active', () => {
    const currentDate = toLocalDate(Date.now());
    if (currentDate === promptedDateRef.current || !navigation.isFocused()) return;
    promptedDateRef.current = currentDate;
    refreshClock();
    if (getStartDate(run) !== currentDate) prepareRun(run.scenarioId).catch(showError);
  });
}
