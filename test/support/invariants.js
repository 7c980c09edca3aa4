import { planNotifications } from '../../utils/notificationPlan';
import { listFilePaths } from '../../utils/photoPaths';
import { listPhotoPaths } from '../../utils/runs';

const FIXED_KEYS = ['settings', 'scenarios', 'actions', 'reminders'];

/** Asserts that no photo file is an orphan and, unless `areMissingPhotosAllowed`, none is missing. */
async function expectConsistentPhotos(session, areMissingPhotosAllowed) {
  const runs = [...Object.values(session.getState().activeRuns), ...(await session.readHistory())];
  const referencedPaths = runs.flatMap(listPhotoPaths).flatMap(listFilePaths);
  const storedPaths = [...session.device.photos.keys()];
  const expectedPaths = areMissingPhotosAllowed
    ? referencedPaths.filter((path) => storedPaths.includes(path))
    : referencedPaths;
  expect(storedPaths.sort()).toEqual(expectedPaths.sort());
}

function expectNoLeftovers({ device, getState }) {
  const { activeRuns, historyKeys, actions } = getState();
  const activeRunKeys = Object.keys(activeRuns).map((scenarioId) => `activeRun:${scenarioId}`);
  expect([...device.values.keys()].sort()).toEqual(
    [...FIXED_KEYS, ...activeRunKeys, ...historyKeys].sort(),
  );
  expect(JSON.parse(device.values.get('actions'))).toEqual(actions);
  expect(device.captures.size + device.backupCache.size).toBe(0);
}

function expectNoStrayNotifications({ device, services, getState }) {
  const { reminders, scenarios } = getState();
  const { requestLimit } = services.notifier;
  const plannedIds = planNotifications({ reminders, currentTimeMs: Date.now(), requestLimit }).map(
    ({ id }) => id,
  );
  const isOverdue = ({ trigger }) => trigger.fireAt <= Date.now();
  const pendingIds = device.notifications
    .listScheduled()
    .filter((request) => !isOverdue(request))
    .map(({ id }) => id);
  expect(pendingIds.sort()).toEqual(plannedIds.sort());
  for (const { payload } of device.notifications.delivered.values()) {
    expect(scenarios.map(({ id }) => id)).toContain(payload.scenarioId);
  }
}

/** Asserts what must hold after every launch, whatever happened before it. */
export async function expectConsistentDevice(session, { areMissingPhotosAllowed = false } = {}) {
  expect(session.getState().status).toBe('ready');
  await expectConsistentPhotos(session, areMissingPhotosAllowed);
  expectNoLeftovers(session);
  expectNoStrayNotifications(session);
}
