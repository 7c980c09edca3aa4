import { DEFAULT_TIME_ZONE, parseLocalTime, setTimeZone, START_TIME } from './clock';

const REAL_TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

// `logError` warns about the failures that tests inject.
console.warn = () => {};

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useFakeTimers({ now: parseLocalTime(START_TIME), doNotFake: REAL_TIMER_APIS });
});
