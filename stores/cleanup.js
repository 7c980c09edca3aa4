import { readCompletedRuns } from '../storage/historyRecords';
import { removeValues, writeValue, writeValues } from '../storage/jsonValues';
import { getActiveRunKey, getPendingPhotoKey } from '../storage/keys';
import { groupBy } from '../utils/collections';
import { findKeyByRunId } from '../utils/historyKeys';
import { logError } from '../utils/logError';
import { getPhotoRunId, listFilePaths } from '../utils/photoPaths';
import { listPhotoPaths } from '../utils/runs';

/**
 * Removes what an operation leaves behind after its committing write. The same code runs at launch,
 * so a failure or a kill only delays it. Call these functions from inside the operation queue.
 */
export function createCleanup({ services: { storage, photoFiles }, getState, setState }) {
  async function markPhotosPending(photoPaths) {
    setState(({ pendingPhotoPaths }) => ({
      pendingPhotoPaths: [...new Set([...pendingPhotoPaths, ...photoPaths])],
    }));
    await writeValues(
      storage,
      photoPaths.map((photoPath) => [getPendingPhotoKey(photoPath), true]),
    );
  }

  /** Call this after a record that references `photoPaths` is stored, or their files are deleted. */
  async function unmarkPhotos(photoPaths) {
    await removeValues(storage, photoPaths.map(getPendingPhotoKey));
    const unmarkedPaths = new Set(photoPaths);
    setState(({ pendingPhotoPaths }) => ({
      pendingPhotoPaths: pendingPhotoPaths.filter((photoPath) => !unmarkedPaths.has(photoPath)),
    }));
  }

  async function removeOrphanRecords() {
    const { hasOrphanRecords, actions, reminders } = getState();
    if (!hasOrphanRecords) return;
    await writeValue(storage, 'actions', actions);
    await writeValue(storage, 'reminders', reminders);
    setState({ hasOrphanRecords: false });
  }

  async function removeLeftoverRuns() {
    const { leftoverRunScenarioIds, activeRuns } = getState();
    if (leftoverRunScenarioIds.length === 0) return;
    // A new run has overwritten the leftover of a scenario that is in `activeRuns`.
    const scenarioIds = leftoverRunScenarioIds.filter((scenarioId) => !activeRuns[scenarioId]);
    await removeValues(storage, scenarioIds.map(getActiveRunKey));
    setState({ leftoverRunScenarioIds: [] });
  }

  /** Returns the photo paths of run `runId`, or null if an unreadable record may hold them. */
  async function findReferencedPaths(runId) {
    const { activeRuns, historyKeys, unreadableRunScenarioIds } = getState();
    const activeRun = Object.values(activeRuns).find((run) => run.id === runId);
    if (activeRun) return listPhotoPaths(activeRun);

    const historyKey = findKeyByRunId(historyKeys, runId);
    if (!historyKey) return unreadableRunScenarioIds.length > 0 ? null : [];
    const [completedRun] = await readCompletedRuns(storage, [historyKey]);
    return completedRun && listPhotoPaths(completedRun);
  }

  // Only marked paths are deleted. A sweep of the directory would delete every photo after a
  // storage fault.
  async function resolvePendingPhotos() {
    for (const [runId, photoPaths] of groupBy(getState().pendingPhotoPaths, getPhotoRunId)) {
      const referencedPaths = await findReferencedPaths(runId);
      if (referencedPaths === null) continue;
      const unreferencedPaths = photoPaths.filter((path) => !referencedPaths.includes(path));
      for (const filePath of unreferencedPaths.flatMap(listFilePaths)) {
        await photoFiles.deleteFile(filePath);
      }
      await unmarkPhotos(photoPaths);
    }
  }

  async function removeLeftoverRecords() {
    await removeOrphanRecords();
    await removeLeftoverRuns();
  }

  /** Never rejects. Records go first, so that no stored record references a deleted photo. */
  async function removeLeftovers() {
    try {
      await removeLeftoverRecords();
      await resolvePendingPhotos();
    } catch (error) {
      logError(error);
    }
  }

  /**
   * Runs `commit`, which writes `photoPaths` or drops the references to them. Whether it succeeds
   * or fails, each of them that no record references is then deleted.
   */
  async function commitPhotoChange(photoPaths, commit) {
    try {
      await markPhotosPending(photoPaths);
      await commit();
    } finally {
      await removeLeftovers();
    }
  }

  return { commitPhotoChange, unmarkPhotos, removeLeftoverRecords, removeLeftovers };
}
