import { createStore } from 'zustand/vanilla';
import { persist } from 'zustand/middleware';

import { ALL_WEEKDAYS } from '../../constants/time';
import { removeById } from '../../utils/collections';
import { getNextOccurrence } from '../../utils/reminderOccurrences';

const POLL_INTERVAL_MS = 1000;

function getNextFireTime({ type, fireAt, weekday, hour, minute }, afterMs) {
  if (type === 'date') return fireAt > afterMs ? fireAt : null;
  const weekdays = type === 'daily' ? ALL_WEEKDAYS : [weekday];
  return getNextOccurrence({ kind: 'weekly', weekdays, timeOfDay: `${hour}:${minute}` }, afterMs);
}

/**
 * A scheduler that outlives a reload, as the system's does. NotificationBanners shows its delivered
 * requests. `fault` is 'denied' or undefined.
 */
export function createNotifier(fault) {
  const store = createStore(
    persist(() => ({ scheduled: [], delivered: [], labels: {} }), { name: 'notifications' }),
  );
  const { getState, setState } = store;
  let tapHandler = null;

  function deliverDueRequests() {
    for (const request of getState().scheduled.filter(({ fireAt }) => fireAt <= Date.now())) {
      const fireAt = getNextFireTime(request.trigger, Date.now());
      setState(({ scheduled, delivered }) => ({
        scheduled: removeById(scheduled, request.id).concat(fireAt ? { ...request, fireAt } : []),
        delivered: fault === 'denied' ? [] : [...removeById(delivered, request.id), request],
      }));
    }
  }
  setInterval(deliverDueRequests, POLL_INTERVAL_MS);

  async function dismissNotification(id) {
    setState(({ delivered }) => ({ delivered: removeById(delivered, id) }));
  }

  return {
    requestLimit: 60,
    async schedule(trigger, { scenarioId }, content) {
      const request = {
        ...content,
        scenarioId,
        trigger,
        fireAt: getNextFireTime(trigger, Date.now()),
      };
      setState(({ scheduled }) => ({ scheduled: [...removeById(scheduled, request.id), request] }));
      return request.id;
    },
    cancel: async (id) => setState(({ scheduled }) => ({ scheduled: removeById(scheduled, id) })),
    cancelAll: async () => setState({ scheduled: [] }),
    getScheduled: async () => getState().scheduled,
    getDelivered: async () => getState().delivered,
    dismiss: dismissNotification,
    dismissAll: async () => setState({ delivered: [] }),
    getPermission: async () => ({ isGranted: fault !== 'denied', canRequest: false }),
    async requestPermission() {},
    setLabels: async (labels) => setState({ labels }),
    onTap(handleTap) {
      tapHandler = handleTap;
      return () => {
        tapHandler = null;
      };
    },

    // For NotificationBanners.
    store,
    tapNotification({ id, scenarioId }, isSnooze) {
      dismissNotification(id);
      tapHandler?.({ scenarioId, isSnooze });
    },
  };
}
