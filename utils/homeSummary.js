import { findById } from './collections';
import { getKeyDate, getKeyTime } from './historyKeys';
import { listNextOccurrences } from './reminderOccurrences';
import { countDoneItems, getLastActivityTime, getStartDate, isItemDone } from './runs';

function listActivities({ scenarios, activeRuns, latestHistoryKeys, today }) {
  return scenarios.flatMap((scenario) => {
    const activities = [];
    const run = activeRuns[scenario.id];
    if (run) {
      activities.push({
        kind: 'inProgress',
        scenario,
        timeMs: getLastActivityTime(run),
        startDate: getStartDate(run),
        doneCount: countDoneItems(run),
        itemCount: run.items.length,
        nextTitle: run.items.find((item) => !isItemDone(item))?.actionTitleSnapshot,
      });
    }
    const historyKey = latestHistoryKeys.get(scenario.id);
    if (historyKey && getKeyDate(historyKey) === today) {
      activities.push({ kind: 'done', scenario, historyKey, timeMs: getKeyTime(historyKey) });
    }
    return activities;
  });
}

/**
 * Chooses what the summary card shows: the latest of the runs in progress and the runs finished
 * today, else the scenario with the next reminder, else the first scenario that has actions.
 * Returns `{ kind, scenario, ... }`, or null if no scenario can start.
 */
export function getHomeSummary(state) {
  const [latestActivity] = listActivities(state).sort(
    (first, second) => second.timeMs - first.timeMs,
  );
  if (latestActivity) return latestActivity;

  const startableIds = new Set(state.actions.map((action) => action.scenarioId));
  const [nextOccurrence] = listNextOccurrences(
    state.reminders.filter((reminder) => startableIds.has(reminder.scenarioId)),
    state.currentTimeMs,
  );
  if (nextOccurrence) {
    const scenario = findById(state.scenarios, nextOccurrence.reminder.scenarioId);
    return { kind: 'ready', scenario, nextFireAt: nextOccurrence.fireAt };
  }

  const scenario = state.scenarios.find(({ id }) => startableIds.has(id));
  return scenario ? { kind: 'ready', scenario, nextFireAt: null } : null;
}
