import dayjs from 'dayjs';
import 'dayjs/locale/es';

import { WEEKDAY_PRESETS } from '../constants/time';
import { countDaysBetween, listWeekdays, toLocalDate, toLocalTime } from './dates';

const RELATIVE_DAY_KEYS = { '-1': 'dates.yesterday', 0: 'dates.today', 1: 'dates.tomorrow' };
const BYTE_UNITS = [
  { unit: 'GB', byteCount: 1e9 },
  { unit: 'MB', byteCount: 1e6 },
  { unit: 'kB', byteCount: 1e3 },
];

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Returns the functions that format dates, times and sizes for one language and one `today`.
 * Where a function takes `utcOffsetMinutes`, the default is the device's current time zone.
 */
export function createFormatter({ t, language, uses24HourClock, today }) {
  function formatDate(localDate, pattern) {
    return dayjs.utc(localDate).locale(language).format(pattern);
  }

  function isInCurrentYear(localDate) {
    return localDate.slice(0, 4) === today.slice(0, 4);
  }

  function formatFullDate(localDate) {
    return formatDate(localDate, t('dates.longWithYear'));
  }

  function formatLongDate(localDate) {
    return isInCurrentYear(localDate)
      ? formatDate(localDate, t('dates.long'))
      : formatFullDate(localDate);
  }

  function formatShortDate(localDate) {
    const patternKey = isInCurrentYear(localDate) ? 'dates.short' : 'dates.shortWithYear';
    return formatDate(localDate, t(patternKey));
  }

  function getRelativeDay(localDate) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, localDate)];
    return key && t(key);
  }

  /** "yesterday" or "Jan 3", for use inside a sentence. */
  function formatDay(localDate) {
    return getRelativeDay(localDate) ?? t('dates.onDate', { date: formatShortDate(localDate) });
  }

  /** "tomorrow" or "Tuesday, January 12", for use inside a sentence. */
  function formatLongDay(localDate) {
    return getRelativeDay(localDate) ?? formatLongDate(localDate);
  }

  /** "Today · Sunday, January 10" or "Friday, January 8". */
  function formatDayHeading(localDate) {
    return [getRelativeDay(localDate), formatLongDate(localDate)]
      .filter(Boolean)
      .map(capitalizeText)
      .join(' · ');
  }

  function formatClock(localTime) {
    if (uses24HourClock) return localTime.format('H:mm');
    return `${localTime.format('h:mm')}\u00A0${t(localTime.hour() < 12 ? 'dates.am' : 'dates.pm')}`;
  }

  function formatTime(timeMs, utcOffsetMinutes) {
    return formatClock(toLocalTime(timeMs, utcOffsetMinutes));
  }

  function formatTimeOfDay(timeOfDay) {
    return formatClock(dayjs.utc(`${today}T${timeOfDay}`));
  }

  /** "at 8:10 AM". Spanish uses the singular "a la" for one o'clock. */
  function formatAtTime(timeMs, utcOffsetMinutes) {
    const time = formatTime(timeMs, utcOffsetMinutes);
    return t(time.startsWith('1:') ? 'dates.atOneOClock' : 'dates.atTime', { time });
  }

  /** "today at 8:10 AM" or "Jan 3 at 8:10 AM". */
  function formatDayAndTime(timeMs, utcOffsetMinutes) {
    const day = formatDay(toLocalDate(timeMs, utcOffsetMinutes));
    return `${day} ${formatAtTime(timeMs, utcOffsetMinutes)}`;
  }

  /** "at 8:10 AM" today, otherwise "yesterday at 8:10 AM". */
  function formatTimePhrase(timeMs) {
    return toLocalDate(timeMs) === today ? formatAtTime(timeMs) : formatDayAndTime(timeMs);
  }

  /** "8:10 AM" today, otherwise "Jan 3, 8:10 AM", so that an old time cannot pass for today's. */
  function formatTimestamp(timeMs, utcOffsetMinutes) {
    const localDate = toLocalDate(timeMs, utcOffsetMinutes);
    const time = formatTime(timeMs, utcOffsetMinutes);
    return localDate === today ? time : `${formatShortDate(localDate)}, ${time}`;
  }

  function formatMonth(month) {
    return capitalizeText(formatDate(`${month}-01`, t('dates.month')));
  }

  function formatWeekday(weekday, pattern = 'dddd') {
    return dayjs
      .utc(today)
      .day(weekday - 1)
      .locale(language)
      .format(pattern);
  }

  function formatWeekdayInitial(weekday) {
    return t('dates.weekdayInitials').charAt(weekday - 1);
  }

  function formatWeekdays(weekdays, firstWeekday) {
    const presetName = findWeekdayPreset(weekdays);
    if (presetName) return t(`weekdayPresets.${presetName}`);
    const pattern = weekdays.length === 1 ? 'dddd' : 'ddd';
    const names = listWeekdays(firstWeekday)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formatWeekday(weekday, pattern));
    return capitalizeText(names.join(', '));
  }

  function formatByteCount(totalByteCount) {
    const { unit, byteCount } =
      BYTE_UNITS.find((candidate) => totalByteCount >= candidate.byteCount) ?? BYTE_UNITS[2];
    const amount = Math.max(1, totalByteCount / byteCount).toLocaleString(language, {
      maximumFractionDigits: unit === 'kB' ? 0 : 1,
    });
    return `${amount}\u00A0${unit}`;
  }

  return {
    formatAtTime,
    formatByteCount,
    formatDay,
    formatDayAndTime,
    formatDayHeading,
    formatFullDate,
    formatLongDate,
    formatLongDay,
    formatMonth,
    formatShortDate,
    formatTime,
    formatTimeOfDay,
    formatTimePhrase,
    formatTimestamp,
    formatWeekday,
    formatWeekdayInitial,
    formatWeekdays,
  };
}

export function findWeekdayPreset(weekdays) {
  const sortedWeekdays = [...weekdays].sort().join();
  return Object.keys(WEEKDAY_PRESETS).find(
    (presetName) => WEEKDAY_PRESETS[presetName].join() === sortedWeekdays,
  );
}
