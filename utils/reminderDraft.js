import { WEEKDAY_PRESETS } from '../constants/time';
import { toLocalDate, toTimeMs, toTimeOfDay } from './dates';

const DEFAULT_TIME_OF_DAY = '08:00';
const DEFAULT_INTERVAL_DAYS = 2;

/** Returns the editor's fields. It keeps those of every kind, so switching kind loses nothing. */
export function createReminderDraft(reminder, today) {
  const isOneTime = reminder?.kind === 'once';
  const tomorrow = toLocalDate(toTimeMs(today, DEFAULT_TIME_OF_DAY, 1));
  return {
    isOneTime,
    recurringKind: reminder?.kind === 'interval' ? 'interval' : 'weekly',
    date: isOneTime ? toLocalDate(reminder.fireAt) : tomorrow,
    timeOfDay: isOneTime
      ? toTimeOfDay(reminder.fireAt)
      : (reminder?.timeOfDay ?? DEFAULT_TIME_OF_DAY),
    weekdays: reminder?.kind === 'weekly' ? reminder.weekdays : WEEKDAY_PRESETS.workdays,
    intervalText: String(reminder?.intervalDays ?? DEFAULT_INTERVAL_DAYS),
    startDate: reminder?.startDate ?? today,
  };
}

/** Returns the Reminder fields for `draft`. They may be invalid; see validateReminderSchedule. */
export function toReminderSchedule(draft) {
  const kind = draft.isOneTime ? 'once' : draft.recurringKind;
  const intervalDays = /^\d+$/.test(draft.intervalText.trim()) ? Number(draft.intervalText) : NaN;
  return {
    kind,
    timeOfDay: draft.timeOfDay,
    fireAt: kind === 'once' ? toTimeMs(draft.date, draft.timeOfDay) : null,
    weekdays: kind === 'weekly' ? [...draft.weekdays].sort() : [],
    intervalDays: kind === 'interval' ? intervalDays : null,
    startDate: kind === 'interval' ? draft.startDate : null,
  };
}
