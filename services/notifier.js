import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const SNOOZE_ACTION_ID = 'snooze';

const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

// CALENDAR triggers would be the obvious choice for weekdays, but Android rejects them.
function toExpoTrigger({ type, fireAt, weekday, hour, minute }) {
  switch (type) {
    case 'date':
      return { type: DATE, date: fireAt, channelId: CHANNEL_ID };
    case 'daily':
      return { type: DAILY, hour, minute, channelId: CHANNEL_ID };
    case 'weekly':
      return { type: WEEKLY, weekday, hour, minute, channelId: CHANNEL_ID };
    default:
      // expo-notifications would deliver such a request immediately.
      throw new TypeError(`Unknown trigger type: ${type}`);
  }
}

function toTap({ actionIdentifier, notification }) {
  return {
    scenarioId: notification.request.content.data?.scenarioId,
    isSnooze: actionIdentifier === SNOOZE_ACTION_ID,
  };
}

/** The permission result does not reflect a channel that the user has turned off. */
async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

/** Returns the Notifier: local notifications on expo-notifications. */
export function createNotifier() {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    // iOS silently drops pending requests past 64. Android throws past about 500 alarms.
    requestLimit: Platform.OS === 'ios' ? 60 : 400,

    /** Resolves to `id`. Scheduling an existing `id` replaces that request. */
    schedule: async (trigger, payload, { id, title, body }) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: payload, sound: true, categoryIdentifier: CATEGORY_ID },
        trigger: toExpoTrigger(trigger),
      }),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

    async getScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { title, body } }) => ({
        id: identifier,
        title,
        body,
      }));
    },

    async getDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => ({
        id: request.identifier,
        scenarioId: request.content.data?.scenarioId,
      }));
    },

    dismiss: (id) => Notifications.dismissNotificationAsync(id),

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    /** Android 13 reports "denied" before it has ever asked, so `canAskAgain` decides. */
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      return {
        isGranted: granted && !(await isChannelBlocked()),
        canRequest: !granted && canAskAgain,
      };
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },

    async setLabels({ channelName, snoozeLabel }) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
        {
          identifier: SNOOZE_ACTION_ID,
          buttonTitle: snoozeLabel,
          // The snooze is scheduled by JavaScript, which does not run if the app stays closed.
          options: { opensAppToForeground: true },
        },
      ]);
    },

    /**
     * Calls `handleTap({ scenarioId, isSnooze })` once for each tap, including the one that
     * launched the app. Returns the function that unsubscribes.
     */
    onTap(handleTap) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        handleTap(toTap(response));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
