import { MAX_REQUESTS_PER_REMINDER } from '../constants/limits';
import { ALL_WEEKDAYS, HOUR_MS } from '../constants/time';
import { getWeekday, parseTimeOfDay, toLocalDate } from './dates';
import { listNextOccurrences, listOccurrences } from './reminderOccurrences';

/** The identifier is deterministic, so scheduling the same request again replaces it. */
function createRequest(reminder, trigger) {
  return {
    id: [reminder.id, ...Object.values(trigger)].join('-'),
    reminderId: reminder.id,
    trigger,
  };
}

function createDatedRequest({ reminder, fireAt }) {
  return createRequest(reminder, { type: 'date', fireAt });
}

function createRepeatingRequests(reminder) {
  const { hour, minute } = parseTimeOfDay(reminder.timeOfDay);
  if (reminder.weekdays.length === ALL_WEEKDAYS.length) {
    return [createRequest(reminder, { type: 'daily', hour, minute })];
  }
  return reminder.weekdays.map((weekday) =>
    createRequest(reminder, { type: 'weekly', weekday, hour, minute }),
  );
}

function isWeekly({ reminder }) {
  return reminder.kind === 'weekly';
}

/** Reserves each of `nextOccurrences`, then fills `requestLimit` with later ones, soonest first. */
function planDatedRequests(nextOccurrences, requestLimit) {
  const reservations = nextOccurrences.slice(0, requestLimit);
  const remainingCount = requestLimit - reservations.length;
  if (remainingCount === 0) return reservations.map(createDatedRequest);

  const maxLaterCount = Math.min(MAX_REQUESTS_PER_REMINDER - 1, remainingCount);
  const laterOccurrences = reservations
    .flatMap(({ reminder, fireAt: nextFireAt }) =>
      listOccurrences(reminder, nextFireAt, maxLaterCount).map((fireAt) => ({ reminder, fireAt })),
    )
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, remainingCount);
  return [...reservations, ...laterOccurrences].map(createDatedRequest);
}

/**
 * Plans the notification requests of all scenarios together, at most `requestLimit` of them.
 * Returns `[{ id, reminderId, trigger }]`.
 */
export function planNotifications({ reminders, currentTimeMs, requestLimit }) {
  const availableCount = Math.max(0, requestLimit);
  const nextOccurrences = listNextOccurrences(reminders, currentTimeMs);
  const repeatingRequests = nextOccurrences
    .filter(isWeekly)
    .flatMap(({ reminder }) => createRepeatingRequests(reminder));
  const otherOccurrences = nextOccurrences.filter((occurrence) => !isWeekly(occurrence));

  if (repeatingRequests.length + otherOccurrences.length > availableCount) {
    return planDatedRequests(nextOccurrences, availableCount);
  }
  return [
    ...repeatingRequests,
    ...planDatedRequests(otherOccurrences, availableCount - repeatingRequests.length),
  ];
}

/**
 * Returns each request that may stand for an occurrence of the past hour.
 * Without the exact-alarm permission, Android may deliver a request that late.
 */
export function listRecentlyDueRequests(reminders, currentTimeMs) {
  return listNextOccurrences(reminders, currentTimeMs - HOUR_MS)
    .filter(({ fireAt }) => fireAt <= currentTimeMs)
    .flatMap((occurrence) => {
      const weekday = getWeekday(toLocalDate(occurrence.fireAt));
      const repeatingRequests = isWeekly(occurrence)
        ? createRepeatingRequests(occurrence.reminder).filter(
            ({ trigger }) => trigger.type === 'daily' || trigger.weekday === weekday,
          )
        : [];
      return [createDatedRequest(occurrence), ...repeatingRequests];
    });
}

/** Returns the time of the last of one reminder's `requests`: Infinity if they repeat, 0 if none. */
export function getCoverageEnd(requests) {
  return Math.max(0, ...requests.map(({ trigger }) => trigger.fireAt ?? Infinity));
}
