import { DAY_MS } from '../constants/time';
import { getNextOccurrence } from './reminderOccurrences';

const COVERAGE_WARNING_MS = 14 * DAY_MS;

/**
 * Returns `{ nextFireAt, warning, coverageEnd }` for a reminder.
 * `delivery` is its result from the last reconciliation; it is undefined before the first one.
 * `warning` is null, 'notDelivered', 'notScheduled' or 'runsOut'.
 */
export function getReminderStatus({ reminder, delivery, permission, currentTimeMs }) {
  const nextFireAt = getNextOccurrence(reminder, currentTimeMs);
  const coverageEnd = delivery?.coverageEnd;

  function getWarning() {
    if (!reminder.enabled || nextFireAt === null) return null;
    if (permission?.isGranted === false || delivery?.hasFailed) return 'notDelivered';
    if (!delivery) return null;
    if (coverageEnd < nextFireAt) return 'notScheduled';
    const isRecurring = reminder.kind !== 'once';
    return isRecurring && coverageEnd < currentTimeMs + COVERAGE_WARNING_MS ? 'runsOut' : null;
  }

  return { nextFireAt, warning: getWarning(), coverageEnd };
}
