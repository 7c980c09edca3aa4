import {
  MAX_ACTION_COUNT,
  MAX_ACTIONS_PER_SCENARIO,
  MAX_REMINDERS_PER_SCENARIO,
  MAX_SCENARIO_COUNT,
} from '../constants/limits';
import { AppError } from './AppError';
import { assignSortIndexes, groupBy } from './collections';

function appendMissing(deviceRecords, backupRecords) {
  const deviceIds = new Set(deviceRecords.map((record) => record.id));
  return [...deviceRecords, ...backupRecords.filter((record) => !deviceIds.has(record.id))];
}

function listScenarioGroups(records) {
  return [...groupBy(records, (record) => record.scenarioId).values()];
}

/**
 * Returns the device's collections followed by the records of `backup` that the device lacks.
 * Throws if the result would exceed a limit.
 */
export function mergeCollections(device, backup) {
  const scenarios = assignSortIndexes(appendMissing(device.scenarios, backup.scenarios));
  const actionGroups = listScenarioGroups(appendMissing(device.actions, backup.actions));
  const actions = actionGroups.flatMap(assignSortIndexes);
  const reminders = appendMissing(device.reminders, backup.reminders);

  if (scenarios.length > MAX_SCENARIO_COUNT) {
    throw new AppError('restoreScenarioLimit', { limit: MAX_SCENARIO_COUNT });
  }
  if (
    actions.length > MAX_ACTION_COUNT ||
    actionGroups.some((group) => group.length > MAX_ACTIONS_PER_SCENARIO)
  ) {
    const limits = { limit: MAX_ACTIONS_PER_SCENARIO, totalLimit: MAX_ACTION_COUNT };
    throw new AppError('restoreActionLimit', limits);
  }
  if (listScenarioGroups(reminders).some((group) => group.length > MAX_REMINDERS_PER_SCENARIO)) {
    throw new AppError('restoreReminderLimit', { limit: MAX_REMINDERS_PER_SCENARIO });
  }
  return { scenarios, actions, reminders };
}
