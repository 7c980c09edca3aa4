import { mergeCollections } from '../utils/backupMerge';
import { sumBy } from '../utils/collections';
import {
  createHistoryKey,
  getKeyRunId,
  hasHistoryKey,
  sortHistoryKeys,
} from '../utils/historyKeys';
import { listFilePaths } from '../utils/photoPaths';
import { findExpiredRunIds, getRetentionCutoff } from '../utils/photoRetention';
import { listPhotoPaths } from '../utils/runs';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';

/**
 * Returns `compareRun(state, run)`, which says what the device lacks of a run in `backup`:
 * `{ run, isNew, photoPaths }`. It remembers new runs, so a run that appears twice is new once.
 */
export function createRunComparer(backup, photoFiles, initialState) {
  const scenarioIds = new Set(backup.collections.scenarios.map((scenario) => scenario.id));
  const knownRunIds = new Set([
    ...initialState.historyKeys.map(getKeyRunId),
    ...Object.values(initialState.activeRuns).map((run) => run.id),
  ]);
  const claimedScenarioIds = new Set(initialState.unreadableRunScenarioIds);

  function canAddRun(state, run) {
    if (knownRunIds.has(run.id)) return false;
    if (run.status === 'completed') return true;
    const { scenarioId } = run;
    return (
      scenarioIds.has(scenarioId) &&
      !claimedScenarioIds.has(scenarioId) &&
      !state.activeRuns[scenarioId]
    );
  }

  /** Returns the photo paths that the device's own record of `run` references. */
  function listDevicePhotoPaths(state, run) {
    const activeRun = state.activeRuns[run.scenarioId];
    if (activeRun?.id === run.id) return listPhotoPaths(activeRun);
    const isSameEntry =
      run.status === 'completed' && hasHistoryKey(state.historyKeys, createHistoryKey(run));
    return isSameEntry ? listPhotoPaths(run) : [];
  }

  function isFileRestorable(filePath) {
    return backup.hasPhotoFile(filePath) && !photoFiles.hasFile(filePath);
  }

  function compareRun(state, run) {
    const isNew = canAddRun(state, run);
    if (isNew) knownRunIds.add(run.id);
    if (isNew && run.status === 'in_progress') claimedScenarioIds.add(run.scenarioId);
    const photoPaths = (isNew ? listPhotoPaths(run) : listDevicePhotoPaths(state, run)).filter(
      (photoPath) => listFilePaths(photoPath).some(isFileRestorable),
    );
    return { run, isNew, photoPaths };
  }

  return { compareRun, isFileRestorable };
}

/** Resolves to the size of the photo's files, or null if one of them fails its CRC-32. */
async function verifyPhoto(backup, photoPath) {
  try {
    let byteCount = 0;
    for (const filePath of listFilePaths(photoPath).filter(backup.hasPhotoFile)) {
      byteCount += (await backup.readPhotoFile(filePath)).length;
    }
    return byteCount;
  } catch (error) {
    if (error.code === 'backupDamaged') return null;
    throw error;
  }
}

/**
 * Reads and validates everything that a restore of `backup` would add, and writes nothing.
 * Damaged photos, and photos that retention would delete at once, are counted and left out.
 */
export async function planRestore({ backup, photoFiles, state, signal, onProgress }) {
  const merged = mergeCollections(state, backup.collections);
  const { compareRun } = createRunComparer(backup, photoFiles, state);
  const counts = {};
  for (const name of Object.keys(merged)) {
    const addedCount = merged[name].length - state[name].length;
    counts[name] = { totalCount: backup.collections[name].length, addedCount };
  }
  counts.runs = { totalCount: 0, addedCount: 0 };
  counts.photos = { totalCount: 0, addedCount: 0 };
  const addedHistoryKeys = [];
  const verifiedPhotos = [];
  const damagedPaths = new Set();

  for (let fileIndex = 0; fileIndex < backup.runFileCount; fileIndex += 1) {
    const runs = await backup.readRuns(fileIndex);
    for (const [runIndex, run] of runs.entries()) {
      const { isNew, photoPaths } = compareRun(state, run);
      counts.runs.totalCount += 1;
      counts.photos.totalCount += listPhotoPaths(run).filter(backup.hasPhotoFile).length;
      if (isNew) counts.runs.addedCount += 1;
      if (isNew && run.status === 'completed') addedHistoryKeys.push(createHistoryKey(run));
      for (const photoPath of photoPaths) {
        const byteCount = await verifyPhoto(backup, photoPath);
        if (byteCount === null) damagedPaths.add(photoPath);
        else verifiedPhotos.push({ runId: run.id, byteCount });
        await yieldToEventLoop(signal);
      }
      onProgress((fileIndex + (runIndex + 1) / runs.length) / backup.runFileCount);
    }
    await yieldToEventLoop(signal);
  }

  const expiredRunIds = findExpiredRunIds(
    sortHistoryKeys([...state.historyKeys, ...addedHistoryKeys]),
    getRetentionCutoff(state.settings.photoRetentionDays, Date.now()),
  );
  const addedPhotos = verifiedPhotos.filter(({ runId }) => !expiredRunIds.has(runId));
  counts.photos.addedCount = addedPhotos.length;

  return {
    backup,
    counts,
    damagedPaths,
    expiredRunIds,
    expiredPhotoCount: verifiedPhotos.length - addedPhotos.length,
    photoByteCount: sumBy(addedPhotos, (photo) => photo.byteCount),
  };
}
