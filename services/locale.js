import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  getDeviceLocale() {
    const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
    return {
      languageCodes: getLocales().map(({ languageCode }) => languageCode),
      uses24HourClock: uses24hourClock,
      firstWeekday,
      timeZone,
    };
  },

  restartRuntime: () => reloadAppAsync('The time zone changed.'),
};
