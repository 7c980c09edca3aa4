export const DEFAULT_TIME_ZONE = 'Europe/Madrid';
// A Sunday.
export const START_TIME = '2027-01-10T08:12';

export function setTimeZone(timeZone) {
  global.setTimeZone(timeZone);
}

/** Returns the instant of "YYYY-MM-DDTHH:mm" in the current time zone. */
export function parseLocalTime(localTime) {
  return new Date(localTime).getTime();
}

export function setClock(localTime) {
  jest.setSystemTime(parseLocalTime(localTime));
}

export function advanceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}
