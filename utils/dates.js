import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, MINUTE_MS } from '../constants/time';

dayjs.extend(utc);

// A `localDate` is "YYYY-MM-DD", a `month` is "YYYY-MM" and a `timeOfDay` is "HH:mm".

export function getUtcOffsetMinutes(timeMs) {
  // Subtracting from 0 avoids -0, which JSON does not preserve.
  return 0 - new Date(timeMs).getTimezoneOffset();
}

/** Returns a dayjs object whose fields are the local time at `utcOffsetMinutes`. */
export function toLocalTime(timeMs, utcOffsetMinutes = getUtcOffsetMinutes(timeMs)) {
  return dayjs.utc(timeMs + utcOffsetMinutes * MINUTE_MS);
}

export function toLocalDate(timeMs, utcOffsetMinutes = getUtcOffsetMinutes(timeMs)) {
  return new Date(timeMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
}

export function toMonth(localDate) {
  return localDate.slice(0, 7);
}

export function toTimeOfDay(timeMs) {
  return dayjs(timeMs).format('HH:mm');
}

export function parseTimeOfDay(timeOfDay) {
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return { hour, minute };
}

/** Returns the instant of `timeOfDay`, `dayOffset` days after `localDate`, in the device's zone. */
export function toTimeMs(localDate, timeOfDay, dayOffset = 0) {
  const [year, month, day] = localDate.split('-').map(Number);
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  return new Date(year, month - 1, day + dayOffset, hour, minute).getTime();
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getWeekday(localDate, dayOffset = 0) {
  return new Date(Date.parse(localDate) + dayOffset * DAY_MS).getUTCDay() + 1;
}

export function addMonths(month, monthCount) {
  return dayjs.utc(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

export function listWeekdays(firstWeekday) {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

/** Returns the cells of a month grid in whole weeks: local dates, and null for padding. */
export function listMonthCells(month, firstWeekday) {
  const firstDay = dayjs.utc(`${month}-01`);
  const dayCount = firstDay.daysInMonth();
  const leadingCount = listWeekdays(firstWeekday).indexOf(firstDay.day() + 1);
  const cellCount = Math.ceil((leadingCount + dayCount) / 7) * 7;
  return Array.from({ length: cellCount }, (_, index) => {
    const day = index - leadingCount + 1;
    return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
  });
}
