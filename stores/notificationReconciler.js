import { SNOOZE_MINUTES } from '../constants/limits';
import { HOUR_MS } from '../constants/time';
import { findById, groupBy } from '../utils/collections';
import { getKeyTime } from '../utils/historyKeys';
import { getTranslator } from '../utils/i18n';
import { logError } from '../utils/logError';
import {
  getCoverageEnd,
  listRecentlyDueRequests,
  planNotifications,
} from '../utils/notificationPlan';
import { parseSnoozeRequests, SNOOZE_MS } from '../utils/snoozeRequests';
import { selectLanguage, selectScenario } from './selectors';

function createContent(state, scenarioId) {
  const t = getTranslator(selectLanguage(state));
  return { title: selectScenario(state, scenarioId).name, body: t('notification.body') };
}

export function scheduleRequest(notifier, state, { id, scenarioId, trigger }) {
  return notifier.schedule(trigger, { scenarioId }, { id, ...createContent(state, scenarioId) });
}

/** Names the Android channel and the snooze button in the current language. */
export function applyLabels(notifier, state) {
  const t = getTranslator(selectLanguage(state));
  return notifier.setLabels({
    channelName: t('notification.channelName'),
    snoozeLabel: t('notification.snooze', { minutes: SNOOZE_MINUTES }),
  });
}

function hasFinishedSince(state, scenarioId, timeMs) {
  const latestKey = state.latestHistoryKeys.get(scenarioId);
  return latestKey !== undefined && getKeyTime(latestKey) > timeMs;
}

/** Returns the latest snooze of each scenario that exists and has not been finished since. */
function listValidSnoozes(state, scheduledIds, currentTimeMs) {
  const snoozes = parseSnoozeRequests(scheduledIds).filter(
    ({ scenarioId, trigger: { fireAt } }) =>
      selectScenario(state, scenarioId) &&
      fireAt > currentTimeMs - HOUR_MS &&
      !hasFinishedSince(state, scenarioId, fireAt - SNOOZE_MS),
  );
  return [...new Map(snoozes.map((snooze) => [snooze.scenarioId, snooze])).values()];
}

/**
 * Makes the system's scheduled requests match the reminders in `state`.
 * Resolves to `{ hasFailed, coverageEnd, scheduledIds }` by reminder id.
 */
export async function reconcileRequests(notifier, state) {
  const { reminders } = state;
  const scheduledRequests = await notifier.getScheduled();
  const currentTimeMs = Date.now();
  const scheduledIds = scheduledRequests.map(({ id }) => id);
  const snoozes = listValidSnoozes(state, scheduledIds, currentTimeMs);
  const requestLimit = notifier.requestLimit - snoozes.length;
  const plannedRequests = planNotifications({ reminders, currentTimeMs, requestLimit });
  const recentlyDueIds = new Set(
    listRecentlyDueRequests(reminders, currentTimeMs).map(({ id }) => id),
  );

  const keptIds = new Set([...plannedRequests, ...snoozes].map(({ id }) => id));
  for (const id of scheduledIds) {
    if (!keptIds.has(id) && !recentlyDueIds.has(id)) await notifier.cancel(id).catch(logError);
  }

  /** Scheduling a request that is due but undelivered would skip that occurrence. */
  function isAwaitingDelivery({ id, scenarioId, trigger }) {
    if (trigger.type === 'date') return trigger.fireAt <= Date.now();
    const scheduledRequest = recentlyDueIds.has(id) && findById(scheduledRequests, id);
    const { title, body } = createContent(state, scenarioId);
    return scheduledRequest?.title === title && scheduledRequest.body === body;
  }

  // Every request is scheduled again, because Android still lists requests whose alarms were
  // dropped by a force stop, and nothing else moves them after a time zone change.
  async function scheduleAll(requests) {
    const ids = [];
    for (const request of requests) {
      ids.push(
        isAwaitingDelivery(request) ? request.id : await scheduleRequest(notifier, state, request),
      );
    }
    return ids;
  }

  await scheduleAll(snoozes).catch(logError);
  const requestsByReminder = groupBy(plannedRequests, (request) => request.reminderId);
  const deliveries = {};
  for (const { id, scenarioId } of reminders) {
    const requests = (requestsByReminder.get(id) ?? []).map((request) => ({
      ...request,
      scenarioId,
    }));
    const ids = await scheduleAll(requests).catch(logError);
    deliveries[id] = {
      hasFailed: ids === undefined,
      coverageEnd: getCoverageEnd(requests),
      scheduledIds: ids ?? [],
    };
  }
  return deliveries;
}
