import { toLocalDate } from '../utils/dates';
import { getKeyDate, getKeyTime } from '../utils/historyKeys';
import { useAppState } from './useAppContext';
import { useLocale } from './useLocale';

/** Describes the scenario's latest completed run, from its history key alone. */
export function useLastCompletion(scenarioId) {
  const historyKey = useAppState((state) => state.latestHistoryKeys.get(scenarioId));
  const { t, formatter, today } = useLocale();
  if (!historyKey) {
    const label = t('completion.none');
    return { historyKey, isToday: false, shortLabel: label, longLabel: label };
  }

  const localDate = getKeyDate(historyKey);
  const timeMs = getKeyTime(historyKey);
  const isToday = localDate === today;
  const dayLabel = t('completion.done', { when: formatter.formatDay(localDate) });
  // After travel, the time in this zone can fall on another day than the entry's own.
  if (toLocalDate(timeMs) !== localDate) {
    return { historyKey, isToday, shortLabel: dayLabel, longLabel: dayLabel };
  }
  return {
    historyKey,
    isToday,
    shortLabel: isToday ? t('completion.done', { when: formatter.formatAtTime(timeMs) }) : dayLabel,
    longLabel: t('completion.done', { when: formatter.formatDayAndTime(timeMs) }),
  };
}
