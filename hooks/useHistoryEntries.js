import { useEffect, useState } from 'react';

import { useOperations } from './useAppContext';

/**
 * Reads the entries of the memoized `historyKeys`. Returns a Map from key to run, with null for an
 * unreadable record; a key that is still loading is absent. Other keys are dropped from memory.
 */
export function useHistoryEntries(historyKeys) {
  const { readHistoryEntries } = useOperations();
  const [entries, setEntries] = useState(() => new Map());

  useEffect(() => {
    const missingKeys = historyKeys.filter((key) => !entries.has(key));
    if (missingKeys.length === 0) return undefined;

    let isCurrent = true;
    readHistoryEntries(missingKeys).then((runs) => {
      if (!isCurrent) return;
      const updatedEntries = new Map(historyKeys.map((key) => [key, entries.get(key)]));
      missingKeys.forEach((key, index) => updatedEntries.set(key, runs[index]));
      setEntries(updatedEntries);
    });
    return () => {
      isCurrent = false;
    };
  }, [historyKeys, entries, readHistoryEntries]);

  return entries;
}
