import { useEffect, useState } from 'react';

import { useOperations } from './useAppContext';

const NO_KEYS = [];

/** Returns the `historyKeys` that match `query`, as they are found. An empty query matches all. */
export function useHistorySearch(historyKeys, query) {
  const { searchHistory } = useOperations();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (query === '') return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    let matchingKeys = NO_KEYS;

    function onMatches(keys) {
      matchingKeys = matchingKeys.concat(keys);
      setResult({ historyKeys, query, matchingKeys, isSearching: true });
    }

    searchHistory({ historyKeys, query, signal, onMatches }).then(() => {
      if (!signal.aborted) setResult({ historyKeys, query, matchingKeys, isSearching: false });
    });
    return () => controller.abort();
  }, [historyKeys, query, searchHistory]);

  if (query === '') return { matchingKeys: historyKeys, isSearching: false };
  const isCurrent = result?.query === query && result.historyKeys === historyKeys;
  return isCurrent ? result : { matchingKeys: NO_KEYS, isSearching: true };
}
