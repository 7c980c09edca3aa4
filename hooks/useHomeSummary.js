import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getHomeSummary } from '../utils/homeSummary';
import { useAppState } from './useAppContext';

function selectSummaryInputs(state) {
  const { scenarios, actions, reminders, activeRuns, latestHistoryKeys } = state;
  const { today, currentTimeMs } = state;
  return { scenarios, actions, reminders, activeRuns, latestHistoryKeys, today, currentTimeMs };
}

export function useHomeSummary() {
  const inputs = useAppState(useShallow(selectSummaryInputs));
  return useMemo(() => getHomeSummary(inputs), [inputs]);
}
