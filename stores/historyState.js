import { getKeyScenarioId, indexLatestKeys, insertHistoryKey } from '../utils/historyKeys';

// `historyKeys` is sorted newest first. `latestHistoryKeys` maps each scenario id to its newest key.

export function createHistoryState(historyKeys) {
  return { historyKeys, latestHistoryKeys: indexLatestKeys(historyKeys) };
}

/** Adds one key without scanning the others. */
export function addHistoryKey({ historyKeys, latestHistoryKeys }, historyKey) {
  const scenarioId = getKeyScenarioId(historyKey);
  const isLatest = historyKey > (latestHistoryKeys.get(scenarioId) ?? '');
  return {
    historyKeys: insertHistoryKey(historyKeys, historyKey),
    latestHistoryKeys: isLatest
      ? new Map(latestHistoryKeys).set(scenarioId, historyKey)
      : latestHistoryKeys,
  };
}
