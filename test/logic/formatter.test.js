import { listMonthCells } from '../../utils/dates';
import { createFormatter } from '../../utils/formatter';
import { getTranslator, resolveLanguage } from '../../utils/i18n';
import { parseLocalTime } from '../support/clock';

/** Calls the formatter's `functionName`, and replaces no-break spaces for readable expectations. */
function formatValue(language, functionName, ...values) {
  const options = {
    t: getTranslator(language),
    language,
    uses24HourClock: language === 'es',
    today: '2027-01-10',
  };
  return createFormatter(options)
    [functionName](...values)
    .replaceAll('\u00A0', ' ');
}

test.each([
  ['en', '2027-01-10T08:05', '8:05 AM'],
  ['en', '2027-01-09T20:05', 'Jan 9, 8:05 PM'],
  ['en', '2026-01-10T00:05', 'Jan 10, 2026, 12:05 AM'],
  ['es', '2027-01-09T20:05', '9 ene, 20:05'],
])('%s: formats the timestamp %s as %s', (language, localTime, expectedText) => {
  expect(formatValue(language, 'formatTimestamp', parseLocalTime(localTime))).toBe(expectedText);
});

test.each([
  ['en', '2027-01-11T08:00', 'tomorrow at 8:00 AM'],
  ['es', '2027-01-09T01:30', 'ayer a la 1:30'],
  ['es', '2027-01-03T13:30', 'el 3 ene a las 13:30'],
])('%s: formats the day and time %s as %s', (language, localTime, expectedText) => {
  expect(formatValue(language, 'formatDayAndTime', parseLocalTime(localTime))).toBe(expectedText);
});

test.each([
  ['en', [1, 2], 1, 'Sun, Mon'],
  ['en', [1, 2], 2, 'Mon, Sun'],
  ['es', [2, 3, 4, 5, 6], 2, 'Lun–vie'],
])(
  '%s: formats the weekdays %j from first weekday %d as %s',
  (language, weekdays, firstWeekday, expectedText) => {
    expect(formatValue(language, 'formatWeekdays', weekdays, firstWeekday)).toBe(expectedText);
  },
);

test.each([
  ['en', 1_540_000_000, '1.5 GB'],
  ['es', 1_540_000, '1,5 MB'],
  ['en', 90, '1 kB'],
])('%s: formats %d bytes as %s', (language, byteCount, expectedText) => {
  expect(formatValue(language, 'formatByteCount', byteCount)).toBe(expectedText);
});

test.each([
  [1, 5],
  [2, 4],
])('with first weekday %d, puts 1 January 2027 at index %d', (firstWeekday, expectedIndex) => {
  expect(listMonthCells('2027-01', firstWeekday).indexOf('2027-01-01')).toBe(expectedIndex);
});

test.each([
  [['ca', 'es', 'en'], 'es'],
  [['ko'], 'en'],
])('resolves the device languages %j to %s', (languageCodes, expectedLanguage) => {
  expect(resolveLanguage('system', languageCodes)).toBe(expectedLanguage);
});

test.each(['<b>&</b>', '{{name}}', '$t(common.back)', "$& $'"])(
  'inserts the user text %s literally',
  (title) => {
    expect(getTranslator('en')('summary.next', { title })).toBe(`Next: ${title}`);
  },
);
