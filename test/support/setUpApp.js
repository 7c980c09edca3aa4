import { format } from 'node:util';

import { Image } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { DEFAULT_TIME_ZONE, parseLocalTime, setTimeZone, START_TIME } from './clock';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
setUpTests();

// `logError` warns about the failures that tests inject.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const MAX_ERROR_LENGTH = 600;

let consoleErrors;

beforeEach(() => {
  jest.clearAllMocks();
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useFakeTimers({
    now: parseLocalTime(START_TIME),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  // The preset's mock of the native image loader has an outdated signature.
  jest.spyOn(Image, 'getSize').mockImplementation((_, onSuccess) => onSuccess(1200, 1600));
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) =>
      consoleErrors.push(format(...parts).slice(0, MAX_ERROR_LENGTH)),
    );
});

// React reports missing keys, invalid props and unhandled navigation only through console.error.
afterEach(() => {
  jest.clearAllTimers();
  expect(consoleErrors).toEqual([]);
});
