import { AndroidImportance } from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createNotifier } from '../../services/notifier';
import { describeOnPlatform, nativeModules } from '../support/nativeModules';
import { waitForBackgroundWork } from '../support/session';

const scheduler = nativeModules.ExpoNotificationScheduler;
const presenter = nativeModules.ExpoNotificationPresenter;
const emitter = nativeModules.ExpoNotificationsEmitter;
const channelManager = nativeModules.ExpoNotificationChannelManager;
const permissions = nativeModules.ExpoNotificationPermissionsModule;

const PAYLOAD = { scenarioId: 'Scenario0001' };
const CONTENT = {
  id: 'request-1',
  title: 'Leaving home',
  body: 'Time to go through your routine.',
};
const LABELS = { channelName: 'Recordatorios', snoozeLabel: 'En 15 minutos' };
// Android serializes the payload.
const NATIVE_PAYLOAD =
  Platform.OS === 'android' ? { dataString: JSON.stringify(PAYLOAD) } : { data: PAYLOAD };
const NOTIFICATION = {
  request: {
    identifier: CONTENT.id,
    content: { title: CONTENT.title, body: CONTENT.body, ...NATIVE_PAYLOAD },
  },
};
const TAP_RESPONSE = {
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: NOTIFICATION,
};

const notifier = createNotifier();

test.each([
  [
    { type: 'date', fireAt: 1_800_000_000_000 },
    { type: 'date', timestamp: 1_800_000_000_000 },
  ],
  [
    { type: 'daily', hour: 0, minute: 0 },
    { type: 'daily', hour: 0, minute: 0 },
  ],
  [
    { type: 'weekly', weekday: 1, hour: 8, minute: 0 },
    { type: 'weekly', weekday: 1, hour: 8, minute: 0 },
  ],
  [
    { type: 'weekly', weekday: 2, hour: 8, minute: 0 },
    { type: 'weekly', weekday: 2, hour: 8, minute: 0 },
  ],
  [
    { type: 'weekly', weekday: 7, hour: 23, minute: 59 },
    { type: 'weekly', weekday: 7, hour: 23, minute: 59 },
  ],
])('the library’s parser accepts the trigger %j', async (trigger, expectedTrigger) => {
  await notifier.schedule(trigger, PAYLOAD, CONTENT);

  expect(scheduler.scheduleNotificationAsync.mock.lastCall[2]).toEqual({
    ...expectedTrigger,
    channelId: 'reminders',
  });
});

test('schedules under the given identifier, with the text and payload', async () => {
  const id = await notifier.schedule({ type: 'daily', hour: 8, minute: 0 }, PAYLOAD, CONTENT);

  expect(id).toBe(CONTENT.id);
  expect(scheduler.scheduleNotificationAsync.mock.lastCall[1]).toEqual({
    title: CONTENT.title,
    body: CONTENT.body,
    data: PAYLOAD,
    sound: true,
    categoryIdentifier: 'reminder',
  });
});

test('refuses an unknown trigger type, which the library would deliver at once', async () => {
  await expect(notifier.schedule({ type: 'monthly' }, PAYLOAD, CONTENT)).rejects.toThrow('monthly');
});

test.each([
  ['cancel', ['request-1'], scheduler.cancelScheduledNotificationAsync],
  ['cancelAll', [], scheduler.cancelAllScheduledNotificationsAsync],
  ['dismiss', ['request-1'], presenter.dismissNotificationAsync],
  ['dismissAll', [], presenter.dismissAllNotificationsAsync],
])('%s reaches the native module', async (methodName, methodArguments, nativeMethod) => {
  await notifier[methodName](...methodArguments);

  expect(nativeMethod).toHaveBeenCalledWith(...methodArguments);
});

test('lists the scheduled requests', async () => {
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([NOTIFICATION.request]);

  expect(await notifier.getScheduled()).toEqual([CONTENT]);
});

test('lists the delivered notifications with their scenario', async () => {
  presenter.getPresentedNotificationsAsync.mockResolvedValueOnce([NOTIFICATION]);

  expect(await notifier.getDelivered()).toEqual([{ id: CONTENT.id, ...PAYLOAD }]);
});

test('can request a permission that is reported as denied before any prompt', async () => {
  permissions.getPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  expect(await notifier.getPermission()).toEqual({ isGranted: false, canRequest: true });
});

test('registers a snooze button that opens the app', async () => {
  await notifier.setLabels(LABELS);

  expect(
    nativeModules.ExpoNotificationCategoriesModule.setNotificationCategoryAsync.mock.lastCall.slice(
      0,
      2,
    ),
  ).toEqual([
    'reminder',
    [
      {
        identifier: 'snooze',
        buttonTitle: LABELS.snoozeLabel,
        options: { opensAppToForeground: true },
      },
    ],
  ]);
});

test('shows a notification that is due while the app is open', async () => {
  DeviceEventEmitter.emit('onHandleNotification', { id: 'event-1', notification: NOTIFICATION });
  await waitForBackgroundWork();

  expect(nativeModules.ExpoNotificationsHandlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    'event-1',
    expect.objectContaining({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    }),
  );
});

describe('onTap', () => {
  function collectTaps(responses) {
    const taps = [];
    const unsubscribe = notifier.onTap((tap) => taps.push(tap));
    responses.forEach((response) =>
      DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response),
    );
    unsubscribe();
    return taps;
  }

  test('reports the tap that launched the app, and clears it', () => {
    emitter.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    expect(collectTaps([])).toEqual([{ ...PAYLOAD, isSnooze: false }]);
    expect(emitter.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('reports a second tap on the same repeating request', () => {
    expect(collectTaps([TAP_RESPONSE, TAP_RESPONSE])).toHaveLength(2);
  });

  test('reports the snooze button', () => {
    expect(collectTaps([{ ...TAP_RESPONSE, actionIdentifier: 'snooze' }])).toEqual([
      { ...PAYLOAD, isSnooze: true },
    ]);
  });
});

test('stays below the platform’s request limit', () => {
  expect(notifier.requestLimit).toBe({ ios: 60, android: 400 }[Platform.OS]);
});

describeOnPlatform('android', () => {
  test('names the channel', async () => {
    await notifier.setLabels(LABELS);

    expect(channelManager.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: LABELS.channelName,
      importance: AndroidImportance.HIGH,
    });
  });

  test('reports a blocked channel as not granted', async () => {
    channelManager.getNotificationChannelAsync.mockResolvedValueOnce({
      importance: AndroidImportance.NONE,
    });

    expect(await notifier.getPermission()).toEqual({ isGranted: false, canRequest: false });
  });
});
