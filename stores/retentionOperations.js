import { DAY_MS } from '../constants/time';
import { measurePhotosByRun, visitPhotoFiles } from '../storage/photoInventory';
import { sumBy } from '../utils/collections';
import { toLocalDate, toMonth } from '../utils/dates';
import { logError } from '../utils/logError';
import { getPhotoRunId, isThumbnailPath } from '../utils/photoPaths';
import { findExpiredRunIds, getRetentionCutoff } from '../utils/photoRetention';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';

function countPhotos(filePaths) {
  return filePaths.filter((path) => !isThumbnailPath(path)).length;
}

/**
 * Retention deletes files only. A record keeps its `photoUri`, the interface labels an absent file
 * as removed, and a restore can bring it back. No history record is read or written.
 */
export function createRetentionOperations(context) {
  const { services, getState, setState, commitValue, enqueueOperation } = context;
  const { photoFiles } = services;

  async function listExpiredFiles(retentionDays) {
    if (retentionDays === null) return [];
    const cutoffMs = getRetentionCutoff(retentionDays, Date.now());
    const expiredRunIds = findExpiredRunIds(getState().historyKeys, cutoffMs);
    const filePaths = [];
    await visitPhotoFiles(
      photoFiles,
      ({ path }) => expiredRunIds.has(getPhotoRunId(path)) && filePaths.push(path),
      toMonth(toLocalDate(cutoffMs, 0)),
    );
    return filePaths;
  }

  /** Stops if the user changes the period to something other than `retentionDays`. */
  async function deleteFiles(filePaths, retentionDays) {
    if (filePaths.length === 0) return;
    try {
      for (const filePath of filePaths) {
        if (getState().settings.photoRetentionDays !== retentionDays) return;
        await photoFiles.deleteFile(filePath);
        await yieldToEventLoop();
      }
    } finally {
      setState((state) => ({ photoRevision: state.photoRevision + 1 }));
    }
  }

  function commitCheck(changes = {}) {
    return enqueueOperation(() =>
      commitValue('settings', {
        ...getState().settings,
        ...changes,
        photoRetentionCheckedAt: Date.now(),
      }),
    );
  }

  /** Resolves to `{ photoCount, byteCount }` of all photos on the device. */
  async function measurePhotos() {
    const usages = [...(await measurePhotosByRun(photoFiles)).values()];
    return {
      photoCount: sumBy(usages, (usage) => usage.photoCount),
      byteCount: sumBy(usages, (usage) => usage.byteCount),
    };
  }

  /** Changes the period. If that deletes photos, `confirmDeletion(photoCount)` must agree first. */
  async function setPhotoRetention(retentionDays, confirmDeletion) {
    const filePaths = await listExpiredFiles(retentionDays);
    const photoCount = countPhotos(filePaths);
    if (photoCount > 0 && !(await confirmDeletion(photoCount))) return;
    await commitCheck({ photoRetentionDays: retentionDays });
    // Non-fatal: the next launch deletes the rest.
    await deleteFiles(filePaths, retentionDays).catch(logError);
  }

  /**
   * Deletes expired photos. After a gap longer than the period the clock may be wrong, so
   * `confirmDeletion(photoCount)` must agree first; if it does not, the next check asks again.
   */
  async function applyPhotoRetention(confirmDeletion) {
    const { photoRetentionDays: retentionDays, photoRetentionCheckedAt } = getState().settings;
    if (retentionDays === null) return;
    const filePaths = await listExpiredFiles(retentionDays);
    const photoCount = countPhotos(filePaths);
    const isAfterLongGap = Date.now() - photoRetentionCheckedAt > retentionDays * DAY_MS;
    if (isAfterLongGap && photoCount > 0 && !(await confirmDeletion(photoCount))) return;
    await commitCheck();
    await deleteFiles(filePaths, retentionDays);
  }

  return { applyPhotoRetention, measurePhotos, setPhotoRetention };
}
