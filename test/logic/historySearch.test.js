import { addBulkHistory } from '../support/bulkHistory';
import { launchSession } from '../support/session';

async function searchKeys(session, query, controller = new AbortController(), onBatch = () => {}) {
  const matchingKeys = [];
  await session.operations.searchHistory({
    historyKeys: session.getState().historyKeys,
    query,
    signal: controller.signal,
    onMatches(keys) {
      matchingKeys.push(...keys);
      onBatch();
    },
  });
  return matchingKeys;
}

test.each([
  ['MANANA', 1],
  ['cafe', 1],
  ['café', 1],
  ["baker's", 1],
  ['cafe closed', 1],
  ['cafe open', 0],
  ['.*', 0],
  ['completed', 0],
])('finds %j in %d entries', async (query, expectedCount) => {
  const session = await launchSession();
  await session.completeRun(await session.addScenario('Mañana', ['Café']), {
    notes: 'The baker’s was closed',
  });

  expect(await searchKeys(session, query)).toHaveLength(expectedCount);
});

describe('with 20,000 runs', () => {
  let session;

  beforeEach(async () => {
    session = await launchSession();
    await session.addScenario();
    const getNotes = (index) => (index % 5000 === 0 || index === 19_999 ? 'rare' : '');
    addBulkHistory(session.device, session.getState(), { runCount: 20_000, getNotes });
    session = await session.restart();
    session.device.calls = [];
  });

  test('finds every match, newest first', async () => {
    const { historyKeys } = session.getState();

    expect(await searchKeys(session, 'rare')).toEqual(
      [0, 5000, 10_000, 15_000, 19_999].map((index) => historyKeys[index]),
    );
  });

  test('reads at most 50 records at a time', async () => {
    await searchKeys(session, 'rare');

    expect(Math.max(...session.device.listCalls('storage.read').map(([keys]) => keys.length))).toBe(
      50,
    );
  });

  test('stops reading when it is aborted', async () => {
    const controller = new AbortController();

    await searchKeys(session, 'rare', controller, () => controller.abort());

    expect(session.device.listCalls('storage.read').length).toBeLessThanOrEqual(2);
  });

  test('skips an unreadable record', async () => {
    session.device.values.set(session.getState().historyKeys[0], '{"items":5}');

    expect(await searchKeys(session, 'rare')).toHaveLength(4);
  });
});
