import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createDevice } from '../fakes/createDevice';
import { addBulkHistory } from '../support/bulkHistory';
import { advanceClock, parseLocalTime, setTimeZone } from '../support/clock';
import { createPhotoAction, launchSession, readUserData } from '../support/session';

const CORRUPT_VALUES = ['{"truncated', '[{"id":5}]', 'null'];
const createTitles = (count) => Array.from({ length: count }, (_, index) => `Action ${index}`);

let session;
let device;

beforeEach(async () => {
  session = await launchSession();
  device = session.device;
});

describe('a long history', () => {
  let scenarioId;

  beforeEach(async () => {
    scenarioId = await session.addScenario(
      'Leaving home',
      createTitles(10).map((title) => title.padEnd(80, 'x')),
    );
    addBulkHistory(device, session.getState(), { runCount: 2000 });
    device.calls = [];
    session = await session.restart();
  });

  test('opens every one of 2,000 runs on storage that cannot read 2 MB', async () => {
    expect((await session.readHistory()).filter(Boolean)).toHaveLength(2000);
  });

  test('is not read at launch', () => {
    const readKeys = device.listCalls('storage.read').flat(2);

    expect(readKeys.sort()).toEqual(['actions', 'reminders', 'scenarios', 'settings']);
  });

  test('leaves a toggle at one write of at most 4 kB', async () => {
    const run = await session.startRun(scenarioId, { doneCount: 9 });
    device.calls = [];

    await session.operations.toggleRunItem(scenarioId, run.items[9].id);

    expect(device.calls.map(({ name }) => name)).toEqual(['storage.write']);
    expect(device.listCalls('storage.write')[0][1].length).toBeLessThanOrEqual(4000);
  });
});

test('pads every value past the size that iOS keeps inline', async () => {
  await session.completeRun(
    await session.addScenario('Leaving home', [createPhotoAction('Stove')]),
  );

  const lengths = device.listCalls('storage.write').map(([, value]) => value.length);
  expect(Math.min(...lengths)).toBe(1025);
});

test('reorders with one write of consecutive sort indexes', async () => {
  const scenarioId = await session.addScenario('Leaving home', ['A', 'B', 'C']);
  const [a, b, c] = session.listActions(scenarioId);
  device.calls = [];

  await session.operations.reorderActions(scenarioId, [c.id, a.id, b.id]);

  const writes = device.listCalls('storage.write').map(([, value]) => JSON.parse(value));
  expect(writes).toMatchObject([
    [
      { title: 'C', sortIndex: 0 },
      { title: 'A', sortIndex: 1 },
      { title: 'B', sortIndex: 2 },
    ],
  ]);
});

test.each([
  [HOUR_MS, '2027-01-10T09:12'],
  [HOUR_MS + MINUTE_MS, '2027-01-10T08:12'],
])('files a run finished %d ms after its last item at %s', async (delayMs, expectedTime) => {
  const scenarioId = await session.addScenario();
  await session.startRun(scenarioId);
  advanceClock(delayMs);

  await session.operations.finishRun(scenarioId);

  expect(await session.readHistory()).toMatchObject([
    { completedAt: parseLocalTime(expectedTime) },
  ]);
});

test('files a late run in the time zone of its last remaining check mark', async () => {
  setTimeZone('Asia/Singapore');
  const scenarioId = await session.addScenario('Travel', ['Passport', 'Taxi']);
  const [, taxi] = (await session.startRun(scenarioId, { doneCount: 1 })).items;
  advanceClock(20 * HOUR_MS);
  setTimeZone('America/Los_Angeles');
  await session.operations.toggleRunItem(scenarioId, taxi.id);
  await session.operations.toggleRunItem(scenarioId, taxi.id);
  await session.operations.removeRunItem(scenarioId, taxi.id);

  await session.operations.finishRun(scenarioId);

  expect(await session.readHistory()).toMatchObject([{ utcOffsetMinutes: 8 * 60 }]);
});

test('refuses to finish a run with an item that is not done', async () => {
  const scenarioId = await session.addScenario('Leaving home', ['A', 'B']);
  await session.startRun(scenarioId, { doneCount: 1 });

  await expect(session.operations.finishRun(scenarioId)).rejects.toMatchObject({
    code: 'runIncomplete',
  });
});

test('does not bring back a finished run after its entry is deleted', async () => {
  const scenarioId = await session.addScenario();
  device.failCalls('storage.remove');
  const historyKey = await session.completeRun(scenarioId);
  device.clearFaults();

  await session.operations.deleteHistoryEntry(historyKey);

  expect((await session.restart()).getState().activeRuns).toEqual({});
});

test('keeps photos when the storage library starts empty', async () => {
  await session.completeRun(
    await session.addScenario('Leaving home', [createPhotoAction('Stove')]),
  );
  device.values.clear();

  await session.restart();

  expect(device.photos.size).toBe(2);
});

test('completes a first launch that was interrupted', async () => {
  const newDevice = createDevice({ values: new Map([['scenarios', '[]']]) });

  expect((await launchSession(newDevice)).getState().status).toBe('ready');
});

describe('limits', () => {
  test('refuses a 201st scenario', async () => {
    for (const name of createTitles(200)) await session.addScenario(name, []);

    await expect(session.addScenario()).rejects.toMatchObject({ code: 'scenarioLimit' });
  });

  test('refuses a 201st action in a scenario', async () => {
    await expect(session.addScenario('Long', createTitles(201))).rejects.toMatchObject({
      code: 'actionLimit',
    });
  });

  test('refuses a 3,001st action in total', async () => {
    for (const name of createTitles(15)) await session.addScenario(name, createTitles(200));

    await expect(session.addScenario()).rejects.toMatchObject({ code: 'totalActionLimit' });
  });

  test('keeps the largest actions collection readable', async () => {
    for (const name of createTitles(15))
      await session.addScenario(name, Array(200).fill('🔑'.repeat(80)));

    expect(Buffer.byteLength(device.values.get('actions'))).toBeLessThan(2_000_000);
  });
});

describe('unreadable values', () => {
  let scenarioId;
  let historyKey;
  let originalData;

  beforeEach(async () => {
    scenarioId = await session.addScenario('Leaving home', [createPhotoAction('Stove')]);
    await session.addReminder(scenarioId, { kind: 'weekly', weekdays: [2] });
    await session.completeRun(scenarioId);
    advanceClock(HOUR_MS);
    historyKey = await session.completeRun(scenarioId);
    await session.startRun(scenarioId);
    originalData = await readUserData(session);
  });

  /** Replaces the value of `key`, restarts, and asserts that the launch changed no value or photo. */
  async function restartWithValue(key, value) {
    if (value === undefined) device.values.delete(key);
    else device.values.set(key, value);
    const expectedContent = [new Map(device.values), new Map(device.photos)];
    session = await session.restart();
    expect([device.values, device.photos]).toEqual(expectedContent);
    return session.getState();
  }

  describe.each(['settings', 'scenarios', 'actions', 'reminders'])('under %s', (key) => {
    test.each([...CORRUPT_VALUES, undefined])(
      'the value %s stops the load and changes nothing',
      async (value) => {
        const { loadError } = await restartWithValue(key, value);

        expect(loadError).toMatchObject({ code: 'unreadableData', values: { key } });
      },
    );

    test('continuing without the value keeps a copy of it and the history', async () => {
      await restartWithValue(key, CORRUPT_VALUES[0]);

      await session.operations.replaceUnreadableValue();

      expect(JSON.parse(device.values.get(`unreadable:${key}:${Date.now()}`))).toBe(
        CORRUPT_VALUES[0],
      );
      expect((await session.readHistory()).filter(Boolean)).toHaveLength(2);
    });
  });

  test('a newer schema version stops the load and changes nothing', async () => {
    const { loadError } = await restartWithValue('settings', '{"schemaVersion":2}');

    expect(loadError.code).toBe('newerData');
  });

  test.each([...CORRUPT_VALUES, ' '.repeat(2_000_001)])(
    'history value %# loses only its entry',
    async (value) => {
      await restartWithValue(historyKey, value);

      expect(await readUserData(session)).toEqual({
        ...originalData,
        history: [null, originalData.history[1]],
      });
    },
  );

  test.each(CORRUPT_VALUES)('the run value %s loses only that run', async (value) => {
    await restartWithValue(`activeRun:${scenarioId}`, value);

    expect(await readUserData(session)).toEqual({ ...originalData, activeRuns: {} });
  });

  test('starting a run does not overwrite an unreadable one', async () => {
    await restartWithValue(`activeRun:${scenarioId}`, CORRUPT_VALUES[0]);

    await expect(session.operations.startRun(scenarioId)).rejects.toMatchObject({
      code: 'unreadableRun',
    });
  });

  test('a marked photo of an unreadable run is kept', async () => {
    device.values.set(
      `pendingPhoto:${originalData.activeRuns[scenarioId].items[0].photoUri}`,
      'true',
    );

    await restartWithValue(`activeRun:${scenarioId}`, CORRUPT_VALUES[0]);

    expect(device.photos.size).toBe(6);
  });

  test('the value of a photo marker is irrelevant', async () => {
    device.values.set(
      `pendingPhoto:${originalData.history[0].items[0].photoUri}`,
      CORRUPT_VALUES[0],
    );

    expect(await readUserData(await session.restart())).toEqual(originalData);
  });
});
