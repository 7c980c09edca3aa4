import { HOUR_MS } from '../constants/time';
import { getUtcOffsetMinutes, toLocalDate } from './dates';
import { createId } from './identifiers';

export const NOT_DONE_FIELDS = { doneAt: null, doneUtcOffsetMinutes: null, photoUri: null };

export function createRunItem(runId, action, sortIndex) {
  return {
    id: createId(),
    runId,
    actionTitleSnapshot: action.title,
    actionColorSnapshot: action.color,
    actionIconSnapshot: action.icon,
    requiresPhoto: action.requiresPhoto,
    sortIndex,
    ...NOT_DONE_FIELDS,
  };
}

export function createRun(scenario, actions, currentTimeMs) {
  const id = createId();
  return {
    id,
    scenarioId: scenario.id,
    scenarioNameSnapshot: scenario.name,
    scenarioColorSnapshot: scenario.color,
    scenarioIconSnapshot: scenario.icon,
    status: 'in_progress',
    startedAt: currentTimeMs,
    completedAt: null,
    utcOffsetMinutes: null,
    notes: '',
    items: actions.map((action, sortIndex) => createRunItem(id, action, sortIndex)),
  };
}

/** Returns the item fields for a check mark made at `doneAt`. */
export function createDoneFields(doneAt, photoUri) {
  return { doneAt, doneUtcOffsetMinutes: getUtcOffsetMinutes(doneAt), photoUri };
}

export function isItemDone(item) {
  return item.doneAt !== null;
}

export function countDoneItems(run) {
  return run.items.filter(isItemDone).length;
}

export function getRunProgress(run) {
  return { done: countDoneItems(run), total: run.items.length };
}

export function areAllItemsDone(run) {
  return run.items.every(isItemDone);
}

/** A run keeps at least one item, and a check mark or photo requirement is never removed. */
export function canRemoveItem(item, itemCount) {
  return !isItemDone(item) && !item.requiresPhoto && itemCount > 1;
}

export function listPhotoItems(run) {
  return run.items.filter((item) => item.photoUri !== null);
}

export function listPhotoPaths(run) {
  return listPhotoItems(run).map((item) => item.photoUri);
}

/** Returns the time of the last done item, or the start time if no item is done. */
export function getLastActivityTime(run) {
  const doneTimes = run.items.filter(isItemDone).map((item) => item.doneAt);
  return doneTimes.length > 0 ? Math.max(...doneTimes) : run.startedAt;
}

export function getStartDate(run) {
  return toLocalDate(run.startedAt);
}

export function getCompletionDate(run) {
  return toLocalDate(run.completedAt, run.utcOffsetMinutes);
}

/** A run finished more than an hour after its last item is filed at that item's time. */
export function createCompletedRun(run, currentTimeMs) {
  const lastDoneAt = getLastActivityTime(run);
  const lastItem = run.items.find((item) => item.doneAt === lastDoneAt);
  const isLate = currentTimeMs - lastDoneAt > HOUR_MS;
  return {
    ...run,
    status: 'completed',
    completedAt: isLate ? lastDoneAt : currentTimeMs,
    utcOffsetMinutes: isLate ? lastItem.doneUtcOffsetMinutes : getUtcOffsetMinutes(currentTimeMs),
  };
}
