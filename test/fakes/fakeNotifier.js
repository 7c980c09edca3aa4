// What the system really keeps, and what the app plans for.
const PLATFORM_LIMITS = {
  ios: { systemLimit: 64, requestLimit: 60 },
  android: { systemLimit: 500, requestLimit: 400 },
};

/** The system's scheduler. It outlives the app's process, and a test delivers and taps by hand. */
export function createNotificationCenter() {
  const center = {
    // `{ id, trigger, payload, title, body }`, by id.
    scheduled: new Map(),
    delivered: new Map(),
    permission: { isGranted: true, canRequest: false },
    isPromptAccepted: true,
    labels: null,
    launchTap: null,
    tapHandler: null,

    listScheduled: () => [...center.scheduled.values()],

    deliverRequest(request) {
      center.delivered.set(request.id, request);
      if (request.trigger.type === 'date') center.scheduled.delete(request.id);
    },

    /** Without a running app, the tap launches it. */
    tapNotification(scenarioId, { isSnooze = false } = {}) {
      if (center.tapHandler) center.tapHandler({ scenarioId, isSnooze });
      else center.launchTap = { scenarioId, isSnooze };
    },
  };
  return center;
}

export function createFakeNotifier({ notifications: center, platform }, interceptCall) {
  const { systemLimit, requestLimit } = PLATFORM_LIMITS[platform];

  const methods = {
    schedule(trigger, payload, { id, title, body }) {
      if (trigger.type === 'date' && trigger.fireAt <= Date.now()) {
        throw new Error(`fireAt ${trigger.fireAt} is in the past.`);
      }
      // Past its limit, the system drops a request without an error.
      if (center.scheduled.has(id) || center.scheduled.size < systemLimit) {
        center.scheduled.set(id, { id, trigger, payload, title, body });
      }
      return id;
    },
    cancel: (id) => center.scheduled.delete(id),
    cancelAll: () => center.scheduled.clear(),
    getScheduled: () => center.listScheduled().map(({ id, title, body }) => ({ id, title, body })),
    getDelivered: () =>
      [...center.delivered.values()].map(({ id, payload }) => ({ id, ...payload })),
    dismiss: (id) => center.delivered.delete(id),
    dismissAll: () => center.delivered.clear(),
    getPermission: () => center.permission,
    requestPermission() {
      center.permission = { isGranted: center.isPromptAccepted, canRequest: false };
    },
    setLabels(labels) {
      center.labels = labels;
    },
  };

  const notifier = {
    requestLimit,
    onTap(handleTap) {
      const { launchTap } = center;
      Object.assign(center, { tapHandler: handleTap, launchTap: null });
      if (launchTap) handleTap(launchTap);
      return () => Object.assign(center, { tapHandler: null });
    },
  };
  for (const [name, method] of Object.entries(methods)) {
    notifier[name] = async (...methodArguments) => {
      await interceptCall(`notifier.${name}`, ...methodArguments);
      return method(...methodArguments);
    };
  }
  return notifier;
}
