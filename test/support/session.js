import { DEFAULT_COLOR } from '../../constants/palette';
import { createAppStore } from '../../stores/createAppStore';
import { filterByScenario } from '../../utils/collections';
import { createId } from '../../utils/identifiers';
import { createDevice } from '../fakes/createDevice';
import { createPickedFile } from '../fakes/fakeBackupFiles';

const EMPTY_SCHEDULE = {
  fireAt: null,
  timeOfDay: '08:00',
  weekdays: [],
  intervalDays: null,
  startDate: null,
};

export const createTaskOptions = () => ({ signal: new AbortController().signal, onProgress() {} });

/** Resolves once work that an operation did not await has ended. The fakes use only microtasks. */
export function waitForBackgroundWork() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createReminder(fields) {
  return {
    id: createId(),
    scenarioId: createId(),
    ...EMPTY_SCHEDULE,
    enabled: true,
    scheduledIds: [],
    ...fields,
  };
}

/** An action draft that requires a photo. A plain string stands for one that does not. */
export function createPhotoAction(title) {
  return { title, requiresPhoto: true };
}

/** Launches the real store, without screens, on `device`. Returns it with shortcuts for set-up. */
export async function launchSession(device = createDevice()) {
  const services = device.startProcess();
  const { store, operations } = createAppStore(services);
  const { getState } = store;
  await operations.loadState();
  if (getState().status === 'ready') await operations.runStartupMaintenance();

  function addScenario(name = 'Leaving home', actions = ['Keys']) {
    const drafts = actions.map((action) =>
      typeof action === 'string' ? { title: action } : action,
    );
    return operations.createScenario({ name, color: DEFAULT_COLOR, icon: 'key', actions: drafts });
  }

  async function addReminder(scenarioId, fields, id = createId()) {
    await operations.saveReminder({ id, scenarioId, schedule: { ...EMPTY_SCHEDULE, ...fields } });
    await waitForBackgroundWork();
    return id;
  }

  /** Starts a run and completes its first `doneCount` items. */
  async function startRun(scenarioId, { doneCount = Infinity, notes = '', photoBytes } = {}) {
    await operations.startRun(scenarioId);
    const run = getState().activeRuns[scenarioId];
    for (const item of run.items.slice(0, doneCount)) {
      await (item.requiresPhoto
        ? operations.attachPhoto(scenarioId, item.id, device.takePicture(photoBytes))
        : operations.toggleRunItem(scenarioId, item.id));
    }
    await operations.saveNotes(scenarioId, run.id, notes);
    await operations.discardCaptures();
    return getState().activeRuns[scenarioId];
  }

  /** Resolves to the history key. */
  async function completeRun(scenarioId, options) {
    await startRun(scenarioId, options);
    const historyKey = await operations.finishRun(scenarioId);
    await waitForBackgroundWork();
    return historyKey;
  }

  /** Resolves to the bytes of each file of a new backup. */
  async function createBackupFiles(shouldIncludePhotos = true) {
    const { files } = await operations.createBackup({
      ...createTaskOptions(),
      shouldIncludePhotos,
    });
    return files.map(({ uri }) => Buffer.concat(device.backupCache.get(uri)));
  }

  function inspectBytes(bytes) {
    return operations.inspectBackup(createPickedFile(bytes), createTaskOptions());
  }

  async function restoreBytes(bytes) {
    await operations.restoreBackup(await inspectBytes(bytes), createTaskOptions());
    await waitForBackgroundWork();
  }

  return {
    device,
    services,
    operations,
    getState,
    addReminder,
    addScenario,
    completeRun,
    createBackupFiles,
    inspectBytes,
    restoreBytes,
    startRun,
    listActions: (scenarioId) => filterByScenario(getState().actions, scenarioId),
    readHistory: () => operations.readHistoryEntries(getState().historyKeys),
    restart: () => launchSession(device),
  };
}

/** Returns the user's data as a launch finds it: every record and every photo byte. */
export async function readUserData(session) {
  const { settings, scenarios, actions, reminders, activeRuns } = session.getState();
  const { language, appearance, photoRetentionDays } = settings;
  return {
    preferences: { language, appearance, photoRetentionDays },
    scenarios,
    actionsByScenario: scenarios.map(({ id }) => filterByScenario(actions, id)),
    reminders: reminders.map((reminder) => ({ ...reminder, scheduledIds: [] })),
    activeRuns,
    history: await session.readHistory(),
    photos: Object.fromEntries(
      [...session.device.photos].map(([path, bytes]) => [path, Buffer.from(bytes).toString('hex')]),
    ),
  };
}
