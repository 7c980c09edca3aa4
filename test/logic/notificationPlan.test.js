import * as fc from 'fast-check';

import { ALL_WEEKDAYS, DAY_MS } from '../../constants/time';
import { groupBy } from '../../utils/collections';
import { toLocalDate } from '../../utils/dates';
import { planNotifications } from '../../utils/notificationPlan';
import { parseLocalTime, setTimeZone } from '../support/clock';
import { listExpectedOccurrences } from '../support/expectedOccurrences';
import { createReminder } from '../support/session';

const createDaily = () =>
  createReminder({ kind: 'interval', intervalDays: 1, startDate: '2027-01-01' });
const createWeekly = (weekdays) => createReminder({ kind: 'weekly', weekdays });

function planTriggers(reminders, requestLimit = 60) {
  return planNotifications({ reminders, currentTimeMs: Date.now(), requestLimit }).map(
    ({ trigger }) => trigger,
  );
}

test('plans one date trigger for a one-time reminder', () => {
  const fireAt = parseLocalTime('2027-01-22T06:15');

  expect(planTriggers([createReminder({ kind: 'once', fireAt })])).toEqual([
    { type: 'date', fireAt },
  ]);
});

test('plans one weekly trigger for each weekday', () => {
  expect(planTriggers([createWeekly([2, 6])])).toEqual([
    { type: 'weekly', weekday: 2, hour: 8, minute: 0 },
    { type: 'weekly', weekday: 6, hour: 8, minute: 0 },
  ]);
});

test('plans one daily trigger for all seven weekdays', () => {
  expect(planTriggers([createWeekly(ALL_WEEKDAYS)])).toEqual([
    { type: 'daily', hour: 8, minute: 0 },
  ]);
});

test('plans 30 occurrences of an interval reminder', () => {
  expect(planTriggers([createDaily()])).toHaveLength(30);
});

test('keeps the local time across a daylight saving change', () => {
  const reminder = createReminder({ kind: 'interval', intervalDays: 2, startDate: '2027-03-27' });

  const times = planTriggers([reminder]).map(({ fireAt }) => new Date(fireAt).toISOString());

  expect(times.slice(0, 2)).toEqual(['2027-03-27T07:00:00.000Z', '2027-03-29T06:00:00.000Z']);
});

test('dates every weekly reminder when their repeating triggers do not fit', () => {
  const triggers = planTriggers([createWeekly([2, 3, 4]), createWeekly([5, 6])], 4);

  expect(triggers.map(({ type }) => type)).toEqual(['date', 'date', 'date', 'date']);
});

test('reserves a distant next occurrence before filling with sooner ones', () => {
  const fireAt = parseLocalTime('2027-12-24T08:00');

  const triggers = planTriggers([createDaily(), createReminder({ kind: 'once', fireAt })], 5);

  expect(triggers).toContainEqual({ type: 'date', fireAt });
});

describe.each([
  'Europe/Madrid',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('in %s', (timeZone) => {
  const timeArbitrary = fc
    .integer({ min: 0, max: 730 * 24 * 60 })
    .map((minutes) => Date.UTC(2027, 0, 1) + minutes * 60_000);
  const commonFields = {
    enabled: fc.constantFrom(true, true, true, false),
    timeOfDay: fc.constantFrom('00:00', '00:30', '02:15', '02:30', '08:00', '23:30', '23:59'),
  };
  const reminderArbitrary = fc
    .oneof(
      fc.record({ ...commonFields, kind: fc.constant('once'), fireAt: timeArbitrary }),
      fc.record({
        ...commonFields,
        kind: fc.constant('weekly'),
        weekdays: fc.subarray(ALL_WEEKDAYS, { minLength: 1 }),
      }),
      fc.record({
        ...commonFields,
        kind: fc.constant('interval'),
        intervalDays: fc.constantFrom(1, 2, 3, 10, 45),
        startDate: timeArbitrary.map((timeMs) => toLocalDate(timeMs - 300 * DAY_MS, 0)),
      }),
    )
    .map(createReminder);
  const inputArbitrary = fc.record({
    reminders: fc.array(reminderArbitrary, { maxLength: 10 }),
    currentTimeMs: timeArbitrary,
    requestLimit: fc.integer({ min: 0, max: 80 }),
  });

  /** Calls `checkPlan` with each enabled reminder's requests and its next 31 occurrences. */
  function assertForAllPlans(checkPlan) {
    setTimeZone(timeZone);
    const property = fc.property(inputArbitrary, (input) => {
      const requests = planNotifications(input);
      const requestsByReminder = groupBy(requests, (request) => request.reminderId);
      const plans = input.reminders.map((reminder) => ({
        reminder,
        triggers: (requestsByReminder.get(reminder.id) ?? []).map(({ trigger }) => trigger),
        occurrences: reminder.enabled
          ? listExpectedOccurrences(reminder, input.currentTimeMs, 31)
          : [],
      }));
      checkPlan({ ...input, requests, plans });
    });
    fc.assert(property, { seed: 20270110, numRuns: 100 });
  }

  const isDated = ({ triggers }) => triggers.every(({ type }) => type === 'date');

  test('stays within requestLimit', () => {
    assertForAllPlans(({ requests, requestLimit }) =>
      expect(requests.length).toBeLessThanOrEqual(requestLimit),
    );
  });

  test('gives each request a unique identifier', () => {
    assertForAllPlans(({ requests }) =>
      expect(new Set(requests.map(({ id }) => id)).size).toBe(requests.length),
    );
  });

  test('plans the dated requests of a reminder as its first 30 or fewer occurrences', () => {
    assertForAllPlans(({ plans }) => {
      for (const { triggers, occurrences } of plans.filter(isDated)) {
        expect(triggers.map(({ fireAt }) => fireAt)).toEqual(
          occurrences.slice(0, Math.min(triggers.length, 30)),
        );
      }
    });
  });

  test('covers as many reminders as fit, soonest first', () => {
    assertForAllPlans(({ plans, requestLimit }) => {
      const listNextTimes = (somePlans) =>
        somePlans
          .flatMap(({ occurrences }) => occurrences.slice(0, 1))
          .sort((first, second) => first - second);

      const coveredPlans = plans.filter(({ triggers }) => triggers.length > 0);
      expect(listNextTimes(coveredPlans)).toEqual(listNextTimes(plans).slice(0, requestLimit));
    });
  });

  test('leaves out an occurrence only for lack of space, and never for a later one', () => {
    assertForAllPlans(({ plans, requests, requestLimit }) => {
      const datedPlans = plans.filter(isDated);
      const omittedTimes = datedPlans.flatMap(({ triggers, occurrences }) =>
        occurrences.slice(triggers.length, 30),
      );
      const fillTimes = datedPlans.flatMap(({ triggers }) =>
        triggers.slice(1).map(({ fireAt }) => fireAt),
      );

      if (omittedTimes.length > 0) expect(requests).toHaveLength(requestLimit);
      expect(Math.max(...fillTimes)).toBeLessThanOrEqual(Math.min(...omittedTimes));
    });
  });

  test('repeats weekly reminders exactly when all of them fit', () => {
    assertForAllPlans(({ plans, requestLimit }) => {
      const activePlans = plans.filter(({ occurrences }) => occurrences.length > 0);
      const neededCount = activePlans
        .map(({ reminder: { kind, weekdays } }) =>
          kind === 'weekly' && weekdays.length < 7 ? weekdays.length : 1,
        )
        .reduce((sum, count) => sum + count, 0);

      for (const plan of activePlans.filter(({ reminder }) => reminder.kind === 'weekly')) {
        expect(isDated(plan)).toBe(neededCount > requestLimit);
      }
    });
  });
});
