import { toLocalDate } from '../../utils/dates';

// `locale` is the value of useLocale().

export function getTimeText(reminder, { formatter }) {
  return reminder.kind === 'once'
    ? formatter.formatTime(reminder.fireAt)
    : formatter.formatTimeOfDay(reminder.timeOfDay);
}

export function getScheduleText(reminder, { t, formatter, firstWeekday }) {
  if (reminder.kind === 'weekly') return formatter.formatWeekdays(reminder.weekdays, firstWeekday);
  if (reminder.kind === 'interval')
    return t('reminders.everyDays', { count: reminder.intervalDays });
  return t('reminders.once', { day: formatter.formatLongDate(toLocalDate(reminder.fireAt)) });
}

export function getNextText({ reminder, nextFireAt }, { t, formatter }) {
  if (nextFireAt === null) return t('reminders.passed');
  if (!reminder.enabled) return t('reminders.off');
  return t('reminders.next', { when: formatter.formatLongDay(toLocalDate(nextFireAt)) });
}

export function getWarningText({ warning, coverageEnd }, { t, formatter }) {
  if (warning === 'notDelivered') return t('reminders.notDelivered');
  if (warning === 'notScheduled') return t('reminders.notScheduled');
  return t('reminders.runsOut', { day: formatter.formatShortDate(toLocalDate(coverageEnd)) });
}
