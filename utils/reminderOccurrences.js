import { countDaysBetween, getWeekday, toLocalDate, toTimeMs } from './dates';

// Each occurrence is built from a date plus a day offset. Adding to the previous occurrence would
// drift across a daylight saving change.

function* generateWeeklyTimes({ weekdays, timeOfDay }, firstDate) {
  for (let dayOffset = 0; weekdays.length > 0; dayOffset += 1) {
    if (weekdays.includes(getWeekday(firstDate, dayOffset))) {
      yield toTimeMs(firstDate, timeOfDay, dayOffset);
    }
  }
}

function* generateIntervalTimes({ startDate, intervalDays, timeOfDay }, firstDate) {
  const firstIndex = Math.max(0, Math.ceil(countDaysBetween(startDate, firstDate) / intervalDays));
  for (let index = firstIndex; ; index += 1) {
    yield toTimeMs(startDate, timeOfDay, index * intervalDays);
  }
}

function generateTimes(reminder, firstDate) {
  if (reminder.kind === 'weekly') return generateWeeklyTimes(reminder, firstDate);
  if (reminder.kind === 'interval') return generateIntervalTimes(reminder, firstDate);
  return [reminder.fireAt];
}

/** Returns up to `maxCount` occurrences later than `afterMs`, soonest first. Ignores `enabled`. */
export function listOccurrences(reminder, afterMs, maxCount) {
  const occurrences = [];
  for (const timeMs of generateTimes(reminder, toLocalDate(afterMs))) {
    if (timeMs > afterMs) occurrences.push(timeMs);
    if (occurrences.length === maxCount) break;
  }
  return occurrences;
}

export function getNextOccurrence(reminder, afterMs) {
  return listOccurrences(reminder, afterMs, 1)[0] ?? null;
}

/** Returns `{ reminder, fireAt }` for each enabled reminder that will occur again, soonest first. */
export function listNextOccurrences(reminders, afterMs) {
  return reminders
    .filter((reminder) => reminder.enabled)
    .map((reminder) => ({ reminder, fireAt: getNextOccurrence(reminder, afterMs) }))
    .filter(({ fireAt }) => fireAt !== null)
    .sort((first, second) => first.fireAt - second.fireAt);
}
