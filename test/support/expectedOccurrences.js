import { DAY_MS } from '../../constants/time';

/** A slow reference that shares no code with the app: it examines one calendar day after another. */
export function listExpectedOccurrences(reminder, afterMs, count) {
  if (reminder.kind === 'once') return reminder.fireAt > afterMs ? [reminder.fireAt] : [];

  const occurrences = [];
  for (
    let dayNumber = Math.floor(afterMs / DAY_MS) - 2;
    occurrences.length < count;
    dayNumber += 1
  ) {
    const day = new Date(dayNumber * DAY_MS);
    const daysSinceStart = dayNumber - Date.parse(reminder.startDate) / DAY_MS;
    const isReminderDay =
      reminder.kind === 'weekly'
        ? reminder.weekdays.includes(day.getUTCDay() + 1)
        : daysSinceStart >= 0 && daysSinceStart % reminder.intervalDays === 0;
    if (!isReminderDay) continue;
    const timeMs = new Date(`${day.toISOString().slice(0, 10)}T${reminder.timeOfDay}`).getTime();
    if (timeMs > afterMs) occurrences.push(timeMs);
  }
  return occurrences;
}
