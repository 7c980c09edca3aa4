import { HOUR_MS } from '../../constants/time';
import { createHistoryKey } from '../../utils/historyKeys';
import { createPhotoPath } from '../../utils/photoPaths';
import { createCompletedRun, createDoneFields, createRun } from '../../utils/runs';

/**
 * Stores `runCount` completed runs directly, `intervalMs` apart and ending before now, taking the
 * scenarios of `state` in turn. A restart loads them. Returns their photo paths; no file is written.
 */
export function addBulkHistory(
  device,
  state,
  { runCount, intervalMs = HOUR_MS, getNotes = () => '' },
) {
  const photoPaths = [];
  const endMs = Date.now();
  for (let index = 0; index < runCount; index += 1) {
    const scenario = state.scenarios[index % state.scenarios.length];
    const actions = state.actions.filter((action) => action.scenarioId === scenario.id);
    const timeMs = endMs - (index + 1) * intervalMs;
    const run = { ...createRun(scenario, actions, timeMs), notes: getNotes(index) };
    for (const item of run.items) {
      Object.assign(
        item,
        createDoneFields(timeMs, item.requiresPhoto ? createPhotoPath(run.id, timeMs) : null),
      );
      if (item.photoUri) photoPaths.push(item.photoUri);
    }
    const completedRun = createCompletedRun(run, timeMs);
    device.values.set(createHistoryKey(completedRun), JSON.stringify(completedRun));
  }
  return photoPaths;
}
