import { AppError } from '../utils/AppError';
import { findById } from '../utils/collections';
import { resolveLanguage } from '../utils/i18n';

export function selectLanguage(state) {
  return resolveLanguage(state.settings.language, state.deviceLocale.languageCodes);
}

export function selectIsEmptyInstall(state) {
  return state.scenarios.length === 0 && state.historyKeys.length === 0;
}

export function selectScenario(state, scenarioId) {
  return findById(state.scenarios, scenarioId);
}

/** Returns `record`, or throws if it was deleted while its operation waited in the queue. */
export function requireRecord(record) {
  if (!record) throw new AppError('recordMissing');
  return record;
}
