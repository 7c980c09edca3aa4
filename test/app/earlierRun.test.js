import {
  changeAppState,
  expectText,
  getControl,
  launchWithScenario,
  openRun,
  openTab,
  pressControl,
  queryControl,
} from '../support/app';
import { setClock } from '../support/clock';

describe('a run checked on Monday and left until Wednesday', () => {
  const MONDAY_TITLE = 'This run is from Monday, January 11';
  const withMondayRun = {
    async prepare(session, scenarioId) {
      setClock('2027-01-11T08:00');
      await session.startRun(scenarioId);
      setClock('2027-01-13T08:00');
    },
  };

  test.each([
    ['the summary card', ['Resume run']],
    ['the Resume chip', ['Resume Leaving home']],
    ['Start run', [/^Leaving home, 1 action/, 'Start run']],
    ['the link in Scenario detail', [/^Leaving home, 1 action/, /^Resume run/]],
  ])('is named before %s opens it', async (_, controlNames) => {
    await launchWithScenario(withMondayRun);

    for (const name of controlNames) await pressControl(name);

    expectText(MONDAY_TITLE);
    expect(queryControl('Keys', 'checkbox')).toBeNull();
  });

  test('is named before the link in History opens it', async () => {
    await openTab('History', withMondayRun);

    await pressControl(/^Leaving home, 1 of 1 done/);

    expect(getControl('Save it and start a new run')).toBeOnTheScreen();
  });

  test('is named when the app returns to it from the background', async () => {
    setClock('2027-01-11T08:00');
    await openRun({ prepare: (session, id) => session.startRun(id) });
    setClock('2027-01-13T08:00');

    await changeAppState('active');

    expectText(MONDAY_TITLE);
    expect(getControl('Save it and start a new run')).toBeOnTheScreen();
  });

  test('is filed under Monday when saved, and the new run starts unchecked', async () => {
    await openRun(withMondayRun);

    await pressControl('Save it and start a new run');
    expect(getControl('Keys', 'checkbox')).not.toBeChecked();

    await pressControl('Back');
    await pressControl('History', 'tab');
    expect(getControl(/^Leaving home, Monday, January\s11, 8:00/)).toBeOnTheScreen();
  });

  test('shows the date of its check marks when resumed', async () => {
    await openRun(withMondayRun);

    await pressControl('Resume');

    expectText('Done Jan 11 at 8:00 AM');
  });
});
