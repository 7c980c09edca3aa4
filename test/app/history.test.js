import { screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import {
  advanceTime,
  countThumbnails,
  enterText,
  expectNoText,
  expectText,
  getControl,
  launchWithScenario,
  listControlNames,
  openDetail,
  openRun,
  openTab,
  pressControl,
  sendEvent,
  settleApp,
} from '../support/app';
import { addBulkHistory } from '../support/bulkHistory';
import { advanceClock, setClock, setTimeZone } from '../support/clock';
import { createPhotoAction } from '../support/session';

const listEntryNames = () =>
  listControlNames(/, \d+:\d\d\s[AP]M, /).map((label) => label.split(',')[0]);

/** "Leaving home" on 3 December and yesterday; "Bedtime", with a note, in between. */
async function addThreeEntries(session, scenarioId) {
  const bedtimeId = await session.addScenario('Bedtime');
  setClock('2026-12-03T08:00');
  await session.completeRun(scenarioId);
  setClock('2027-01-05T22:00');
  await session.completeRun(bedtimeId, { notes: 'Café was closed' });
  setClock('2027-01-09T08:00');
  await session.completeRun(scenarioId);
  setClock('2027-01-10T08:12');
  return bedtimeId;
}

const openHistory = () => openTab('History', { prepare: addThreeEntries });

async function searchFor(query) {
  await pressControl('Search History');
  await enterText('Search History', query);
}

describe('list', () => {
  test('groups entries by day, newest first', async () => {
    await openHistory();

    expect(
      screen.getAllByText(/day, /).map(({ props }) => props.children.replace('\u00A0', ' ')),
    ).toEqual([
      'Yesterday · Saturday, January 9',
      'Tuesday, January 5',
      'Thursday, December 3, 2026',
    ]);
  });

  test('shows a thumbnail for each photo', async () => {
    await openTab('History', {
      actions: ['Stove', 'Door'].map(createPhotoAction),
      prepare: (session, id) => session.completeRun(id),
    });

    expect(countThumbnails()).toBe(2);
  });

  test('files a run across midnight under its finish day, which then becomes Yesterday', async () => {
    setClock('2027-01-10T23:58');
    await openRun();
    await advanceTime(5 * MINUTE_MS);
    await pressControl('Keys', 'checkbox');
    await pressControl('Finish');
    await pressControl('Back');
    await pressControl('History', 'tab');
    expectText('Today · Monday, January 11');

    advanceClock(DAY_MS);
    await advanceTime(MINUTE_MS);

    expectText('Yesterday · Monday, January 11');
    expect(listEntryNames()).toHaveLength(1);
  });

  test('keeps the local day and time of an entry after travel', async () => {
    await openTab('History', {
      async prepare(session, scenarioId) {
        setTimeZone('Asia/Singapore');
        setClock('2027-04-12T07:00');
        await session.completeRun(scenarioId);
        setTimeZone('America/Los_Angeles');
        setClock('2027-04-20T12:00');
      },
    });

    expectText('Monday, April 12');
    expectText('7:00 AM');
  });

  test('shows an unreadable record as one row among the others', async () => {
    await openTab('History', {
      async prepare(session, scenarioId) {
        await addThreeEntries(session, scenarioId);
        session.device.values.set(session.getState().historyKeys[0], '{');
      },
    });

    expectText(/^This entry could not be read/);
    expect(listEntryNames()).toEqual(['Bedtime', 'Leaving home']);
  });

  test('drops a deleted entry', async () => {
    await openHistory();
    await pressControl(/^Bedtime, /);

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(listEntryNames()).toEqual(['Leaving home', 'Leaving home']);
  });
});

describe('filter', () => {
  test('narrows the list to one scenario', async () => {
    await openHistory();

    await pressControl('Bedtime', 'radio');

    expect(listEntryNames()).toEqual(['Bedtime']);
  });

  test('includes a deleted scenario', async () => {
    await openTab('History', {
      prepare: async (session, id) =>
        session.operations.deleteScenario(await addThreeEntries(session, id)),
    });

    await pressControl('Bedtime (deleted)', 'radio');

    expect(listEntryNames()).toEqual(['Bedtime']);
  });

  test('is preset by the link in Scenario detail', async () => {
    await openDetail({ prepare: addThreeEntries });

    await pressControl('History');

    expect(listEntryNames()).toEqual(['Leaving home', 'Leaving home']);
  });
});

describe('search', () => {
  test('finds notes without their accents', async () => {
    await openHistory();

    await searchFor('cafe');

    expect(listEntryNames()).toEqual(['Bedtime']);
  });

  test('combines with the filter', async () => {
    await openHistory();
    await pressControl('Leaving home', 'radio');

    await searchFor('cafe');

    expectText('No matches');
  });

  test('says that it is searching until it ends', async () => {
    const { device } = await openHistory();
    device.onCall = (name) =>
      name === 'storage.read' && new Promise((resolve) => setTimeout(resolve, 1000));

    await searchFor('zebra');
    expectText('Searching…');
    expectNoText('No matches');

    await advanceTime(1000);
    await settleApp();
    expectText('No matches');
  });
});

describe('calendar', () => {
  test('marks only the days that have entries', async () => {
    await openHistory();

    await pressControl('Calendar');

    expect(listControlNames(/entr(y|ies)$/)).toEqual([
      'Tuesday, January\u00A05, 1 entry',
      'Saturday, January\u00A09, 1 entry',
    ]);
  });

  test('jumps to a day, and back to the newest', async () => {
    await openHistory();
    await pressControl('Calendar');
    await pressControl('Previous month');

    await pressControl(/^Thursday, December 3/);
    expect(listEntryNames()).toEqual(['Leaving home']);

    await pressControl('Back to the newest');
    expect(listEntryNames()).toHaveLength(3);
  });
});

describe('with 20,000 runs', () => {
  let device;
  const countReadEntries = () =>
    device
      .listCalls('storage.read')
      .flat(2)
      .filter((key) => key.startsWith('history:')).length;

  beforeEach(async () => {
    ({ device } = await openTab('History', {
      prepare: (session) =>
        addBulkHistory(session.device, session.getState(), {
          runCount: 20_000,
          intervalMs: 4 * HOUR_MS,
        }),
    }));
  });

  test('reads one page, and the next at the end of the list', async () => {
    expect(countReadEntries()).toBe(30);

    await sendEvent(screen.getByTestId('historyList'), 'endReached');

    expect(countReadEntries()).toBe(60);
  });

  test('jumps back eight years by reading one more page', async () => {
    await pressControl('Calendar');
    await pressControl('2018', 'radio');

    await pressControl(/December 24, 2018/);

    expectText('Monday, December 24, 2018');
    expect(countReadEntries()).toBe(60);
  });
});

test('the photos of a routine finished today are two taps from launch', async () => {
  await launchWithScenario({
    actions: [createPhotoAction('Stove off')],
    async prepare(session, scenarioId) {
      await session.completeRun(scenarioId);
      advanceClock(MINUTE_MS);
      await session.completeRun(await session.addScenario('Bedtime'));
    },
  });

  await pressControl(/^Leaving home, 1 action/);
  await pressControl(/^Done today/);

  expect(getControl('Open the photo of Stove off')).toBeOnTheScreen();
});
