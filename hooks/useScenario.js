import { useMemo } from 'react';

import { selectScenario } from '../stores/selectors';
import { filterByScenario } from '../utils/collections';
import { useAppState } from './useAppContext';
import { useRetainedRecord } from './useRetainedRecord';

/** Returns the scenario that a screen is about; see useRetainedRecord. */
export function useScenario(scenarioId) {
  return useRetainedRecord(useAppState((state) => selectScenario(state, scenarioId)));
}

/** Returns the scenario's records from `collectionName`, 'actions' or 'reminders'. */
export function useScenarioRecords(collectionName, scenarioId) {
  const records = useAppState((state) => state[collectionName]);
  return useMemo(() => filterByScenario(records, scenarioId), [records, scenarioId]);
}
