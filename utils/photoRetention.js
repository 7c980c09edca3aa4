import { DAY_MS } from '../constants/time';
import { getKeyRunId, getKeyTime, indexLatestKeys } from './historyKeys';

export function getRetentionCutoff(retentionDays, currentTimeMs) {
  return retentionDays === null ? 0 : currentTimeMs - retentionDays * DAY_MS;
}

/** Returns the ids of the runs completed before `cutoffMs`, except each scenario's latest. */
export function findExpiredRunIds(historyKeys, cutoffMs) {
  const latestKeys = new Set(indexLatestKeys(historyKeys).values());
  return new Set(
    historyKeys
      .filter((key) => getKeyTime(key) < cutoffMs && !latestKeys.has(key))
      .map(getKeyRunId),
  );
}
