import { openBackup } from '../storage/backupReader';
import { writeCompletedRuns } from '../storage/historyRecords';
import { COLLECTION_KEYS } from '../storage/keys';
import { AppError, rethrowAs, toAppError } from '../utils/AppError';
import { mergeCollections } from '../utils/backupMerge';
import { listFilePaths } from '../utils/photoPaths';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { addHistoryKeys } from './historyState';
import { createRunComparer, planRestore } from './restorePlanner';
import { selectIsEmptyInstall } from './selectors';

// Bounds how long one step of a restore occupies the operation queue.
const PHOTOS_PER_STEP = 10;

/** A restore only adds, one consistent step at a time, so running it again completes it. */
export function createRestoreOperations(context) {
  const { services, getState, setState, commitValue, commitActiveRun } = context;
  const { enqueueOperation, cleanup, notifications } = context;
  const { storage, photoFiles, backupFiles } = services;

  /** Validates `file` and changes nothing. Resolves to the plan that `restoreBackup` takes. */
  async function inspectBackup(file, { signal, onProgress }) {
    const backup = await openBackup(file).catch(rethrowAs('backupUnreadable'));
    return planRestore({ backup, photoFiles, state: getState(), signal, onProgress }).catch(
      rethrowAs('backupUnreadable'),
    );
  }

  async function restoreCollections(collections) {
    // A leftover of a deleted scenario must be gone before that scenario's id returns.
    await cleanup.removeLeftoverRecords();
    const merged = mergeCollections(getState(), collections);
    if (selectIsEmptyInstall(getState())) {
      await commitValue('settings', { ...getState().settings, ...collections.preferences });
    }
    for (const key of COLLECTION_KEYS) {
      if (merged[key].length > getState()[key].length) await commitValue(key, merged[key]);
    }
  }

  async function restoreRuns({ backup, damagedPaths, expiredRunIds }, { signal, onProgress }) {
    const { compareRun, isFileRestorable } = createRunComparer(backup, photoFiles, getState());

    /** Takes runs from the front of `runs` until the step has enough photos. */
    function takeStep(runs) {
      const step = { newRuns: [], photoPaths: [] };
      while (runs.length > 0 && step.photoPaths.length < PHOTOS_PER_STEP) {
        const { run, isNew, photoPaths } = compareRun(getState(), runs.shift());
        if (isNew) step.newRuns.push(run);
        if (expiredRunIds.has(run.id)) continue;
        step.photoPaths.push(...photoPaths.filter((photoPath) => !damagedPaths.has(photoPath)));
      }
      return step;
    }

    function commitStep({ newRuns, photoPaths }) {
      return cleanup.commitPhotoChange(photoPaths, async () => {
        for (const filePath of photoPaths.flatMap(listFilePaths).filter(isFileRestorable)) {
          await photoFiles.writeFile(filePath, await backup.readPhotoFile(filePath));
          await yieldToEventLoop(signal);
        }
        for (const run of newRuns.filter(({ status }) => status === 'in_progress')) {
          await commitActiveRun(run);
        }
        const completedRuns = newRuns.filter(({ status }) => status === 'completed');
        const historyKeys = await writeCompletedRuns(storage, completedRuns);
        setState((state) => addHistoryKeys(state, historyKeys));
        await cleanup.unmarkPhotos(photoPaths);
      });
    }

    for (let fileIndex = 0; fileIndex < backup.runFileCount; fileIndex += 1) {
      const runs = await backup.readRuns(fileIndex);
      const runCount = runs.length;
      while (runs.length > 0) {
        await enqueueOperation(() => commitStep(takeStep(runs)));
        onProgress((fileIndex + 1 - runs.length / runCount) / backup.runFileCount);
        await yieldToEventLoop(signal);
      }
    }
  }

  async function restoreBackup(plan, options) {
    if (plan.photoByteCount > backupFiles.getFreeSpace()) throw new AppError('restoreNoSpace');
    try {
      await enqueueOperation(() => restoreCollections(plan.backup.collections));
      await restoreRuns(plan, options);
    } catch (error) {
      throw toAppError(error, 'restoreFailed');
    } finally {
      setState((state) => ({ photoRevision: state.photoRevision + 1 }));
      notifications.reconcileNotifications();
    }
  }

  return { inspectBackup, restoreBackup };
}
