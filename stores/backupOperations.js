import { RUNS_PER_FILE } from '../storage/backupFormat';
import { createBackupWriter } from '../storage/backupWriter';
import { readCompletedRuns } from '../storage/historyRecords';
import { readValues } from '../storage/jsonValues';
import { measurePhotosByRun } from '../storage/photoInventory';
import { AppError, toAppError } from '../utils/AppError';
import { planBackupParts } from '../utils/backupParts';
import { splitIntoBatches, sumBy } from '../utils/collections';
import { getKeyDate } from '../utils/historyKeys';
import { logError } from '../utils/logError';
import { listFilePaths } from '../utils/photoPaths';
import { listPhotoPaths } from '../utils/runs';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';

const SIZE_SAMPLE_COUNT = 50;

function measureJson(value) {
  return JSON.stringify(value).length;
}

function describePart({ historyKeys }, partIndex, partCount, today) {
  if (partCount === 1) return { name: `listalma-backup-${today}.zip` };
  const firstDate = getKeyDate(historyKeys.at(-1));
  const lastDate = getKeyDate(historyKeys[0]);
  const name = `listalma-backup-${firstDate}-to-${lastDate}-part-${partIndex + 1}.zip`;
  return { name, firstDate, lastDate };
}

export function createBackupOperations({ services, getState, enqueueOperation }) {
  const { storage, photoFiles, backupFiles } = services;

  /** Averages an even sample, because reading every record would take as long as the backup. */
  async function estimateRunSize(activeRuns, historyKeys) {
    const stride = Math.ceil(historyKeys.length / SIZE_SAMPLE_COUNT);
    const sampleKeys = historyKeys.filter((_, index) => index % stride === 0);
    const runs = [...activeRuns, ...(await readValues(storage, sampleKeys))];
    return Math.ceil(sumBy(runs, measureJson) / Math.max(1, runs.length));
  }

  async function planBackup(shouldIncludePhotos) {
    // Waiting for the queue gives a snapshot in which no operation is half applied.
    const state = await enqueueOperation(getState);
    const { scenarios, actions, reminders, historyKeys } = state;
    const activeRuns = Object.values(state.activeRuns);
    const parts = planBackupParts({
      activeRuns,
      historyKeys,
      photoUsageByRun: shouldIncludePhotos ? await measurePhotosByRun(photoFiles) : new Map(),
      baseSize: measureJson({ scenarios, actions, reminders }),
      runSize: await estimateRunSize(activeRuns, historyKeys),
    });
    return { state, parts, byteCount: sumBy(parts, (part) => part.byteCount) };
  }

  /** Resolves to `{ byteCount, fileCount }`. */
  async function estimateBackup({ shouldIncludePhotos }) {
    const { parts, byteCount } = await planBackup(shouldIncludePhotos);
    return { byteCount, fileCount: parts.length };
  }

  /** Resolves to the number of history records that were unreadable and left out. */
  async function writePart(file, part, state, { shouldIncludePhotos, signal, onRunWritten }) {
    const writer = createBackupWriter(file);

    async function writeRuns(runs) {
      await writer.addRuns(runs);
      for (const run of runs) {
        const photoPaths = shouldIncludePhotos ? listPhotoPaths(run) : [];
        for (const filePath of photoPaths.flatMap(listFilePaths).filter(photoFiles.hasFile)) {
          await writer.addPhotoFile(filePath, await photoFiles.readFile(filePath));
          await yieldToEventLoop(signal);
        }
        onRunWritten();
      }
      await yieldToEventLoop(signal);
    }

    let unreadableCount = 0;
    for (const runs of splitIntoBatches(part.activeRuns, RUNS_PER_FILE)) await writeRuns(runs);
    for (const historyKeys of splitIntoBatches(part.historyKeys, RUNS_PER_FILE)) {
      const runs = (await readCompletedRuns(storage, historyKeys)).filter(Boolean);
      unreadableCount += historyKeys.length - runs.length;
      await writeRuns(runs);
    }
    await writer.finishBackup(state);
    return unreadableCount;
  }

  async function writeBackup({ shouldIncludePhotos, signal, onProgress }) {
    await backupFiles.clearCache();
    const { state, parts, byteCount } = await planBackup(shouldIncludePhotos);
    if (byteCount > backupFiles.getFreeSpace()) throw new AppError('backupNoSpace');

    const runCount = sumBy(parts, (part) => part.activeRuns.length + part.historyKeys.length);
    let writtenCount = 0;
    function onRunWritten() {
      writtenCount += 1;
      onProgress(writtenCount / runCount);
    }

    const result = { files: [], unreadableCount: state.unreadableRunScenarioIds.length };
    for (const [partIndex, part] of parts.entries()) {
      const description = describePart(part, partIndex, parts.length, state.today);
      const file = await backupFiles.createFile(description.name);
      try {
        const options = { shouldIncludePhotos, signal, onRunWritten };
        result.unreadableCount += await writePart(file, part, state, options);
      } finally {
        await file.close();
      }
      result.files.push({ ...description, uri: file.uri });
    }
    return result;
  }

  /**
   * Writes the backup to the cache. Resolves to `{ files, unreadableCount }`.
   * The files stay until the next backup or launch: the share sheet's receiver may read them late.
   */
  async function createBackup(options) {
    try {
      return await writeBackup(options);
    } catch (error) {
      await backupFiles.clearCache().catch(logError);
      throw toAppError(error, 'backupFailed');
    }
  }

  return { createBackup, estimateBackup };
}
