import { createHistoryKey } from '../utils/historyKeys';
import { logError } from '../utils/logError';
import { readValues, removeValues, writeValues } from './jsonValues';
import { parseRecord, runSchema } from './schemas';

/** Returns the completed run of each of `historyKeys`, in order; null where it is unreadable. */
export async function readCompletedRuns(storage, historyKeys) {
  const values = await readValues(storage, historyKeys);
  return values.map((value, index) => {
    const run = parseRecord(runSchema, value);
    return run?.status === 'completed' && createHistoryKey(run) === historyKeys[index] ? run : null;
  });
}

/** Stores each of `completedRuns` under its history key, and resolves to the keys. */
export async function writeCompletedRuns(storage, completedRuns) {
  const historyKeys = completedRuns.map(createHistoryKey);
  try {
    await writeValues(
      storage,
      historyKeys.map((key, index) => [key, completedRuns[index]]),
    );
  } catch (error) {
    // On iOS a failed write can be partial, and its key can be persisted by a later write.
    await removeValues(storage, historyKeys).catch(logError);
    throw error;
  }
  return historyKeys;
}
