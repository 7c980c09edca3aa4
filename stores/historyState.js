import { indexLatestKeys, insertHistoryKeys, sortHistoryKeys } from '../utils/historyKeys';

// `historyKeys` is sorted newest first. `latestHistoryKeys` maps each scenario id to its newest key.

export function createHistoryState(historyKeys) {
  return { historyKeys, latestHistoryKeys: indexLatestKeys(historyKeys) };
}

/** Adds `addedKeys` without scanning the whole history. */
export function addHistoryKeys({ historyKeys, latestHistoryKeys }, addedKeys) {
  return {
    historyKeys: insertHistoryKeys(historyKeys, addedKeys),
    latestHistoryKeys: indexLatestKeys(
      sortHistoryKeys([...latestHistoryKeys.values(), ...addedKeys]),
    ),
  };
}
