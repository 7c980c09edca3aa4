import { ALL_WEEKDAYS, DAY_MS, MINUTE_MS } from '../../constants/time';
import { groupBy } from '../../utils/collections';
import { createDevice } from '../fakes/createDevice';
import { advanceClock, parseLocalTime, setClock, setTimeZone } from '../support/clock';
import { launchSession, waitForBackgroundWork } from '../support/session';

const DAILY = { kind: 'interval', intervalDays: 1, startDate: '2027-01-10' };
const MONDAY = { kind: 'weekly', weekdays: [2] };

let session;
let center;
let scenarioId;

async function setUp(platform) {
  session = await launchSession(createDevice({ platform }));
  center = session.device.notifications;
  scenarioId = await session.addScenario();
}

const listTriggers = () => center.listScheduled().map(({ trigger }) => trigger);
const listSnoozes = () => center.listScheduled().filter(({ id }) => id.startsWith('snooze'));

beforeEach(() => setUp('ios'));

test('stores the identifiers of the scheduled requests', async () => {
  await session.addReminder(scenarioId, { kind: 'weekly', weekdays: [2, 3] });

  const [reminder] = JSON.parse(session.device.values.get('reminders'));
  expect(reminder.scheduledIds).toEqual([...center.scheduled.keys()]);
  expect(reminder.scheduledIds).toHaveLength(2);
});

test('shares the iOS limit among three daily reminders without a gap', async () => {
  for (const timeOfDay of ['09:00', '13:00', '21:00'])
    await session.addReminder(scenarioId, { ...DAILY, timeOfDay });

  const timesByHour = groupBy(
    listTriggers().map(({ fireAt }) => fireAt),
    (timeMs) => new Date(timeMs).getHours(),
  );
  expect(center.scheduled.size).toBe(60);
  for (const hour of [9, 13, 21]) {
    const firstTimeMs = new Date(2027, 0, 10, hour).getTime();
    expect(timesByHour.get(hour).sort()).toEqual(
      Array.from({ length: 20 }, (_, day) => firstTimeMs + day * DAY_MS),
    );
  }
});

test('tops an interval reminder up to 30 occurrences at launch', async () => {
  await session.addReminder(scenarioId, DAILY);
  setClock('2027-01-25T12:00');

  await session.restart();

  expect(listTriggers()).toHaveLength(30);
  expect(listTriggers().at(-1).fireAt).toBe(parseLocalTime('2027-02-24T08:00'));
});

test('moves an interval reminder to the local time of a new time zone', async () => {
  await session.addReminder(scenarioId, { ...DAILY, timeOfDay: '15:00' });
  setTimeZone('America/Mexico_City');

  await session.restart();

  const hours = listTriggers().map(({ fireAt }) => new Date(fireAt).getHours());
  expect(hours).toEqual(Array(30).fill(15));
});

test('changes only the requests of an edited reminder', async () => {
  const firstSchedule = { kind: 'weekly', weekdays: [2, 3], timeOfDay: '09:00' };
  const reminderId = await session.addReminder(scenarioId, firstSchedule);
  await session.addReminder(scenarioId, { kind: 'weekly', weekdays: [6, 7], timeOfDay: '10:00' });

  await session.addReminder(scenarioId, { ...firstSchedule, timeOfDay: '08:00' }, reminderId);

  const labels = listTriggers().map(({ weekday, hour }) => `${weekday}@${hour}`);
  expect(labels.sort()).toEqual(['2@8', '3@8', '6@10', '7@10']);
});

test('refuses an eleventh reminder', async () => {
  for (let index = 0; index < 10; index += 1) await session.addReminder(scenarioId, MONDAY);

  await expect(session.addReminder(scenarioId, MONDAY)).rejects.toMatchObject({
    code: 'reminderLimit',
  });
});

test('retitles the requests of a renamed scenario', async () => {
  await session.addReminder(scenarioId, MONDAY);

  await session.operations.updateScenario(scenarioId, {
    ...session.getState().scenarios[0],
    name: 'Going out',
  });
  await waitForBackgroundWork();

  expect(center.listScheduled()).toMatchObject([{ title: 'Going out' }]);
});

test('translates pending requests and the channel after a language change', async () => {
  await session.addReminder(scenarioId, MONDAY);

  await session.operations.setLanguage('es');
  await waitForBackgroundWork();

  expect(center.listScheduled()).toMatchObject([{ body: 'Es hora de hacer tu rutina.' }]);
  expect(center.labels).toEqual({ channelName: 'Recordatorios', snoozeLabel: 'En 15 minutos' });
});

test('removes at launch the request of a deleted scenario whose cancel call threw', async () => {
  await session.addReminder(scenarioId, { kind: 'weekly', weekdays: [2, 3] });
  await session.completeRun(scenarioId);
  const [stuckId] = center.scheduled.keys();
  session.device.failCalls('notifier.cancel', (id) => id === stuckId);
  await session.operations.deleteScenario(scenarioId);
  await waitForBackgroundWork();
  session.device.clearFaults();

  const restartedSession = await session.restart();

  expect(center.listScheduled()).toEqual([]);
  expect(await restartedSession.readHistory()).toMatchObject([{ scenarioId: null }]);
});

test('schedules again a request that the system still lists', async () => {
  await session.addReminder(scenarioId, MONDAY);
  session.device.calls = [];

  await session.restart();

  expect(session.device.listCalls('notifier.schedule')).toHaveLength(1);
});

test('cancels nothing when the reminders cannot be read', async () => {
  await session.addReminder(scenarioId, MONDAY);
  session.device.values.set('reminders', '{');

  await (await session.restart()).operations.refreshDeviceState();

  expect(center.scheduled.size).toBe(1);
});

describe.each([
  ['one-time', () => ({ kind: 'once', fireAt: parseLocalTime('2027-01-11T08:00') })],
  ['weekly', () => MONDAY],
  ['daily', () => ({ kind: 'weekly', weekdays: ALL_WEEKDAYS })],
  ['interval', () => DAILY],
])('an undelivered %s request of 08:00 on Android', (_, createSchedule) => {
  test('is neither cancelled nor moved at 08:10', async () => {
    await setUp('android');
    setClock('2027-01-10T20:00');
    await session.addReminder(scenarioId, createSchedule());
    const [dueRequest] = center.listScheduled();
    setClock('2027-01-11T08:10');

    await session.restart();

    expect(center.scheduled.get(dueRequest.id)).toBe(dueRequest);
  });
});

describe('snooze', () => {
  test('replaces the scenario’s earlier snooze', async () => {
    await session.operations.snoozeScenario(scenarioId);
    advanceClock(MINUTE_MS);

    await session.operations.snoozeScenario(scenarioId);

    expect(listTriggers()).toEqual([{ type: 'date', fireAt: parseLocalTime('2027-01-10T08:28') }]);
  });

  test('survives reconciliation and counts against the limit', async () => {
    for (let index = 0; index < 3; index += 1) await session.addReminder(scenarioId, DAILY);
    await session.operations.snoozeScenario(scenarioId);

    await session.restart();

    expect(listSnoozes()).toHaveLength(1);
    expect(center.scheduled.size).toBe(60);
  });

  test('is not repeated after its delivery', async () => {
    await session.operations.snoozeScenario(scenarioId);
    await waitForBackgroundWork();
    advanceClock(15 * MINUTE_MS);
    center.deliverRequest(listSnoozes()[0]);

    await session.restart();

    expect(listSnoozes()).toEqual([]);
  });

  test('is cancelled when the run is finished', async () => {
    await session.operations.snoozeScenario(scenarioId);

    await session.completeRun(scenarioId);

    expect(listSnoozes()).toEqual([]);
  });

  test('is cancelled when the scenario is deleted', async () => {
    await session.operations.snoozeScenario(scenarioId);

    await session.operations.deleteScenario(scenarioId);
    await waitForBackgroundWork();

    expect(listSnoozes()).toEqual([]);
  });
});

test('dismisses only the finished scenario’s delivered notifications', async () => {
  const otherId = await session.addScenario('Bedtime');
  await session.addReminder(scenarioId, MONDAY);
  await session.addReminder(otherId, MONDAY);
  center.listScheduled().forEach(center.deliverRequest);

  await session.completeRun(scenarioId);

  expect([...center.delivered.values()]).toMatchObject([{ title: 'Bedtime' }]);
});
