import { useEffect, useState } from 'react';

import { logError } from '../utils/logError';

const PENDING = { value: null, hasFailed: false };

/** Calls the memoized `loadValue` whenever it changes. `value` is null until it has resolved. */
export function useAsyncValue(loadValue) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ loadValue, value, hasFailed: false }),
      (error) => {
        logError(error);
        if (isCurrent) setResult({ loadValue, value: null, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result?.loadValue === loadValue ? result : PENDING;
}
