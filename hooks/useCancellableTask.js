import { useEffect, useRef, useState } from 'react';

import { toAppError } from '../utils/AppError';

/** Runs one long task at a time, with its progress and error. Unmounting cancels it. */
export function useCancellableTask() {
  // `{ name, progress }` while a task runs.
  const [task, setTask] = useState(null);
  // `{ name, error }` of the last task, if it failed.
  const [failure, setFailure] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Calls `execute({ signal, onProgress })`. Resolves to its result, or null if it stopped. */
  async function runTask(name, execute) {
    controllerRef.current = new AbortController();
    let lastPercent = 0;

    function onProgress(progress) {
      const percent = Math.floor(progress * 100);
      if (percent === lastPercent) return;
      lastPercent = percent;
      setTask({ name, progress: percent / 100 });
    }

    setFailure(null);
    setTask({ name, progress: 0 });
    try {
      return await execute({ signal: controllerRef.current.signal, onProgress });
    } catch (error) {
      if (error.code !== 'cancelled') setFailure({ name, error: toAppError(error, 'saveFailed') });
      return null;
    } finally {
      setTask(null);
    }
  }

  return { task, failure, runTask, cancelTask: () => controllerRef.current.abort() };
}
