import { useMemo } from 'react';

import { useAppState } from '../../hooks/useAppContext';
import { LocaleContext } from '../../hooks/useLocale';
import { selectLanguage } from '../../stores/selectors';
import { createFormatter } from '../../utils/formatter';
import { getTranslator } from '../../utils/i18n';

/** The language comes from the settings; the clock and the first weekday come from the device. */
export function LocaleProvider({ children }) {
  const language = useAppState(selectLanguage);
  const today = useAppState((state) => state.today);
  const uses24HourClock = useAppState((state) => state.deviceLocale.uses24HourClock);
  const firstWeekday = useAppState((state) => state.deviceLocale.firstWeekday);
  const timeZone = useAppState((state) => state.deviceLocale.timeZone);

  const locale = useMemo(() => {
    const t = getTranslator(language);
    const formatter = createFormatter({ t, language, uses24HourClock, today });
    return { t, formatter, language, today, uses24HourClock, firstWeekday, timeZone };
  }, [language, today, uses24HourClock, firstWeekday, timeZone]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
