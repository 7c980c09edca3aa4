import {
  MAX_ACTION_COUNT,
  MAX_ACTION_TITLE_LENGTH,
  MAX_ACTIONS_PER_SCENARIO,
  MAX_INTERVAL_DAYS,
  MAX_NOTES_LENGTH,
  MAX_SCENARIO_NAME_LENGTH,
} from '../constants/limits';
import { AppError } from './AppError';
import { filterByScenario } from './collections';

// Each validate function returns an AppError or null. Forms show the error; operations throw it.

const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060]/;

export function countCodePoints(text) {
  return Array.from(text).length;
}

export function assertValid(validationError) {
  if (validationError) throw validationError;
}

function validateLength(text, limit) {
  const length = countCodePoints(text);
  return length > limit ? new AppError('textTooLong', { limit, length }) : null;
}

export function validateScenarioName(name) {
  if (!VISIBLE_CHARACTER.test(name)) return new AppError('nameRequired');
  return validateLength(name.trim(), MAX_SCENARIO_NAME_LENGTH);
}

export function validateActionTitle(title) {
  if (!VISIBLE_CHARACTER.test(title)) return new AppError('titleRequired');
  return validateLength(title.trim(), MAX_ACTION_TITLE_LENGTH);
}

export function validateNotes(notes) {
  return validateLength(notes, MAX_NOTES_LENGTH);
}

/** Returns how many more actions fit in the scenario. */
export function getActionCapacity(actions, scenarioId) {
  return Math.min(
    MAX_ACTIONS_PER_SCENARIO - filterByScenario(actions, scenarioId).length,
    MAX_ACTION_COUNT - actions.length,
  );
}

export function validateActionCapacity(actions, scenarioId, addedCount) {
  if (addedCount <= getActionCapacity(actions, scenarioId)) return null;
  return actions.length + addedCount > MAX_ACTION_COUNT
    ? new AppError('totalActionLimit', { limit: MAX_ACTION_COUNT })
    : new AppError('actionLimit', { limit: MAX_ACTIONS_PER_SCENARIO });
}

export function validateReminderSchedule({ kind, fireAt, weekdays, intervalDays }, currentTimeMs) {
  if (kind === 'once') {
    return fireAt > currentTimeMs ? null : new AppError('reminderInPast');
  }
  if (kind === 'weekly') {
    return weekdays.length > 0 ? null : new AppError('weekdayRequired');
  }
  const isValidInterval =
    Number.isInteger(intervalDays) && intervalDays >= 1 && intervalDays <= MAX_INTERVAL_DAYS;
  return isValidInterval ? null : new AppError('intervalRange', { limit: MAX_INTERVAL_DAYS });
}
