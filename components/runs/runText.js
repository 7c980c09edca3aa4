import { getRunProgress } from '../../utils/runs';

/** "3 of 5 done · Started at 8:10 AM". `locale` is the value of useLocale(). */
export function getRunStatusText(run, { t, formatter }) {
  const progress = t('run.progress', getRunProgress(run));
  return `${progress} · ${t('run.started', { when: formatter.formatTimePhrase(run.startedAt) })}`;
}
