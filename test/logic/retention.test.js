import { DAY_MS } from '../../constants/time';
import { getPhotoRunId } from '../../utils/photoPaths';
import { advanceClock } from '../support/clock';
import { createPhotoAction, launchSession } from '../support/session';

const acceptDeletion = async () => true;
const declineDeletion = async () => false;

let session;
let scenarioId;

/** Returns the notes of each run that still has its photo, newest first. */
async function listRunsWithPhotos() {
  const runIds = new Set([...session.device.photos.keys()].map(getPhotoRunId));
  const runs = [...Object.values(session.getState().activeRuns), ...(await session.readHistory())];
  return runs.filter(({ id }) => runIds.has(id)).map(({ notes }) => notes);
}

// The runs are 40, 20 and 0 days old.
beforeEach(async () => {
  session = await launchSession();
  scenarioId = await session.addScenario('Leaving home', [createPhotoAction('Stove')]);
  await session.completeRun(scenarioId, { notes: 'oldest' });
  advanceClock(20 * DAY_MS);
  await session.completeRun(scenarioId, { notes: 'middle' });
  advanceClock(20 * DAY_MS);
  await session.completeRun(scenarioId, { notes: 'latest' });
});

test('keeps every photo by default', async () => {
  advanceClock(4000 * DAY_MS);

  await session.operations.applyPhotoRetention(acceptDeletion);

  expect(await listRunsWithPhotos()).toEqual(['latest', 'middle', 'oldest']);
});

test('deletes the photos that are older than a new period', async () => {
  await session.operations.setPhotoRetention(30, acceptDeletion);

  expect(await listRunsWithPhotos()).toEqual(['latest', 'middle']);
});

test('keeps the entries whose photos it deletes', async () => {
  const expectedHistory = await session.readHistory();

  await session.operations.setPhotoRetention(7, acceptDeletion);

  expect(await session.readHistory()).toEqual(expectedHistory);
});

test('changes nothing if the user declines', async () => {
  await session.operations.setPhotoRetention(7, declineDeletion);

  expect(session.getState().settings.photoRetentionDays).toBeNull();
  expect(await listRunsWithPhotos()).toHaveLength(3);
});

test('keeps the photos of the latest entry and of a run in progress', async () => {
  await session.startRun(scenarioId, { notes: 'in progress' });
  advanceClock(100 * DAY_MS);

  await session.operations.setPhotoRetention(7, acceptDeletion);

  expect(await listRunsWithPhotos()).toEqual(['in progress', 'latest']);
});

test('deletes an expired photo once its entry is no longer the latest', async () => {
  advanceClock(100 * DAY_MS);
  await session.operations.setPhotoRetention(7, acceptDeletion);
  await session.completeRun(scenarioId, { notes: 'new' });

  await session.operations.applyPhotoRetention(declineDeletion);

  expect(await listRunsWithPhotos()).toEqual(['new']);
});

test('deletes without asking after a gap within the period', async () => {
  await session.operations.setPhotoRetention(30, acceptDeletion);
  advanceClock(15 * DAY_MS);

  await session.operations.applyPhotoRetention(declineDeletion);

  expect(await listRunsWithPhotos()).toEqual(['latest']);
});

test('keeps asking after a gap longer than the period', async () => {
  await session.operations.setPhotoRetention(30, acceptDeletion);
  advanceClock(31 * DAY_MS);
  const confirmDeletion = jest.fn(declineDeletion);

  await session.operations.applyPhotoRetention(confirmDeletion);
  await session.operations.applyPhotoRetention(confirmDeletion);

  expect(confirmDeletion.mock.calls).toEqual([[1], [1]]);
  expect(await listRunsWithPhotos()).toEqual(['latest', 'middle']);
});

test('reads no history record', async () => {
  session.device.calls = [];

  await session.operations.setPhotoRetention(7, acceptDeletion);

  expect(session.device.listCalls('storage.read')).toEqual([]);
});
