// For each operation, every storage, file and notifier call fails in turn; separately, the process
// is killed at each one. The next launch must find the complete old state or the complete new one.
import { DAY_MS } from '../../constants/time';
import { getRecordId } from '../../utils/collections';
import { createDevice } from '../fakes/createDevice';
import { advanceClock } from '../support/clock';
import { expectConsistentDevice } from '../support/invariants';
import {
  createPhotoAction,
  launchSession,
  readUserData,
  waitForBackgroundWork,
} from '../support/session';

// Sequential identifiers make every attempt at an operation produce the same records.
const mockIdSequence = { next: 0 };
jest.mock('nanoid/non-secure', () => ({
  customAlphabet: () => () => String((mockIdSequence.next += 1)).padStart(12, '0'),
}));

const START_MS = Date.UTC(2027, 0, 10, 12);
const ACTIONS = [createPhotoAction('Stove'), 'Keys', createPhotoAction('Door'), 'Wallet'];
const confirmDeletion = async () => true;

/** `home` has history, reminders and a half-done run; `bed` has a run that can be finished. */
async function createFixture() {
  mockIdSequence.next = 0;
  jest.setSystemTime(START_MS);
  const session = await launchSession(createDevice());
  const home = await session.addScenario('Leaving home', ACTIONS);
  const bed = await session.addScenario('Bedtime', ACTIONS);
  const idle = await session.addScenario('Travel');
  const historyKey = await session.completeRun(home);
  advanceClock(DAY_MS);
  await session.completeRun(home);
  advanceClock(20 * DAY_MS);
  await session.completeRun(home);
  const run = await session.startRun(home, { doneCount: 2, notes: 'notes' });
  await session.startRun(bed);
  const reminderId = await session.addReminder(home, { kind: 'weekly', weekdays: [2, 3] });
  await session.addReminder(bed, { kind: 'weekly', weekdays: [4] });
  session.device.notifications.listScheduled().forEach(session.device.notifications.deliverRequest);
  const actions = session.listActions(home);
  return {
    ...session,
    ...session.operations,
    session,
    home,
    bed,
    idle,
    historyKey,
    run,
    reminderId,
    actions,
  };
}

const ATOMIC_OPERATIONS = {
  'create a scenario from a template': (fixture) =>
    fixture.addScenario('Morning', ['Water', 'Bed']),
  'edit a scenario': (fixture) =>
    fixture.updateScenario(fixture.home, { name: 'Going out', color: '#0F766E', icon: 'door' }),
  'reorder scenarios': (fixture) =>
    fixture.reorderScenarios([fixture.idle, fixture.home, fixture.bed]),
  'duplicate a scenario': (fixture) => fixture.duplicateScenario(fixture.home, 'Copy'),
  'delete a scenario': (fixture) => fixture.deleteScenario(fixture.home),
  'paste actions': (fixture) =>
    fixture.addActions(fixture.home, [{ title: 'Iron' }, { title: 'Lights' }]),
  'edit an action': (fixture) =>
    fixture.updateAction(fixture.actions[1].id, { title: 'House keys' }),
  'reorder actions': (fixture) =>
    fixture.reorderActions(fixture.home, fixture.actions.map(getRecordId).reverse()),
  'delete an action': (fixture) => fixture.deleteAction(fixture.actions[0].id),
  'start a run': (fixture) => fixture.startRun(fixture.idle),
  'discard a run and start again': (fixture) =>
    fixture.startRun(fixture.home, { shouldDiscardExisting: true }),
  'toggle an item': (fixture) => fixture.toggleRunItem(fixture.home, fixture.run.items[3].id),
  'attach a photo': (fixture) =>
    fixture.attachPhoto(fixture.home, fixture.run.items[2].id, fixture.device.takePicture()),
  'uncheck a photo item': (fixture) => fixture.toggleRunItem(fixture.home, fixture.run.items[0].id),
  'save notes': (fixture) => fixture.saveNotes(fixture.home, fixture.run.id, 'new notes'),
  'add a run item': (fixture) => fixture.addRunItem(fixture.home, 'Umbrella'),
  'remove a run item': (fixture) => fixture.removeRunItem(fixture.home, fixture.run.items[3].id),
  'finish a run': (fixture) => fixture.finishRun(fixture.bed),
  'abandon a run': (fixture) => fixture.abandonRun(fixture.bed),
  'delete a history entry': (fixture) => fixture.deleteHistoryEntry(fixture.historyKey),
  'add a reminder': (fixture) =>
    fixture.addReminder(fixture.idle, { kind: 'weekly', weekdays: [1, 7] }),
  'edit a reminder': (fixture) =>
    fixture.addReminder(fixture.home, { kind: 'weekly', weekdays: [5] }, fixture.reminderId),
  'turn a reminder off': (fixture) => fixture.setReminderEnabled(fixture.reminderId, false),
  'delete a reminder': (fixture) => fixture.deleteReminder(fixture.reminderId),
  'change the language': (fixture) => fixture.setLanguage('es'),
  'delete all data': (fixture) => fixture.deleteAllData(),
};

/**
 * Runs `operation` with `fault` ('error' or 'kill') at call number `faultIndex`.
 * Resolves to its outcome, and to the number of calls that it made.
 */
async function runWithFault({ device }, operation, fault, faultIndex) {
  let callCount = 0;
  const killed = new Promise((resolve) => {
    device.onCall = (name) => {
      callCount += 1;
      if (callCount - 1 !== faultIndex) return;
      if (fault === 'error') throw new Error(`Injected failure of ${name}.`);
      device.killProcess();
      resolve('killed');
    };
  });
  const outcome = await Promise.race([
    killed,
    operation().then(
      () => 'succeeded',
      () => 'failed',
    ),
  ]);
  await waitForBackgroundWork();
  device.clearFaults();
  return { outcome, callCount };
}

async function measureOperation(createContext, operation) {
  const context = await createContext();
  const oldData = await readUserData(context.session);
  const { callCount } = await runWithFault(context, () => operation(context), null, -1);
  const newData = await readUserData(await context.restart());
  expect(newData).not.toEqual(oldData);
  return { oldData, newData, callCount };
}

describe.each(['error', 'kill'])('with an injected %s at each call', (fault) => {
  test.each(Object.entries(ATOMIC_OPERATIONS))('%s is all or nothing', async (_, operation) => {
    const { oldData, newData, callCount } = await measureOperation(createFixture, operation);
    const allowedData = { succeeded: [newData], failed: [oldData], killed: [oldData, newData] };

    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      const fixture = await createFixture();
      const { outcome } = await runWithFault(fixture, () => operation(fixture), fault, faultIndex);
      if (outcome === 'failed') expect(await readUserData(fixture.session)).toEqual(oldData);

      const session = await fixture.restart();
      expect(allowedData[outcome]).toContainEqual(await readUserData(session));
      await expectConsistentDevice(session);
    }
  });

  async function expectResumable(createContext, operation, invariantOptions) {
    const { newData, callCount } = await measureOperation(createContext, operation);
    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      const context = await createContext();
      await runWithFault(context, () => operation(context), fault, faultIndex);

      const session = await context.restart();
      await expectConsistentDevice(session, invariantOptions);
      await operation({ ...context, ...session, ...session.operations });
      expect(await readUserData(session)).toEqual(newData);
    }
  }

  test('a second run completes photo retention', async () => {
    const setRetention = (fixture) => fixture.setPhotoRetention(7, confirmDeletion);

    await expectResumable(createFixture, setRetention, { areMissingPhotosAllowed: true });
  });

  test('a second run completes a restore', async () => {
    const [backupBytes] = await (await createFixture()).createBackupFiles();
    async function createEmptyDevice() {
      const session = await launchSession();
      return { ...session, session };
    }

    await expectResumable(createEmptyDevice, (fixture) => fixture.restoreBytes(backupBytes));
  });

  test('a backup changes no data', async () => {
    const fixture = await createFixture();
    const expectedData = await readUserData(fixture.session);
    const { callCount } = await runWithFault(fixture, fixture.createBackupFiles, null, -1);

    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      const session = await fixture.restart();
      await runWithFault(session, session.createBackupFiles, fault, faultIndex);
    }

    const session = await fixture.restart();
    expect(await readUserData(session)).toEqual(expectedData);
    await expectConsistentDevice(session);
  });

  test('a launch changes no data', async () => {
    const fixture = await createFixture();
    const expectedData = await readUserData(fixture.session);
    const { callCount } = await runWithFault(fixture, fixture.restart, null, -1);

    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      await runWithFault(fixture, fixture.restart, fault, faultIndex);
      expect(await readUserData(await fixture.restart())).toEqual(expectedData);
    }
  });
});
