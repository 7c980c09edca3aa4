import { createContext, useContext } from 'react';

/** Holds `{ t, formatter, language, today, uses24HourClock, firstWeekday, timeZone }`. */
export const LocaleContext = createContext(null);

export function useLocale() {
  return useContext(LocaleContext);
}
