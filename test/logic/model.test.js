// Runs random operations against the real store and against a plain model, and compares them.
// MODEL_OPERATION_COUNT and MODEL_SEED choose a longer or a different run.
import * as fc from 'fast-check';

import { expectConsistentDevice } from '../support/invariants';
import { MODEL_COMMANDS } from '../support/modelCommands';
import { DEFAULT_TIME_ZONE, setClock, setTimeZone, START_TIME } from '../support/clock';
import { launchSession, waitForBackgroundWork } from '../support/session';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 3000);
const SEED = Number(process.env.MODEL_SEED ?? 20270110);
const SEQUENCE_LENGTH = 100;
const TIMEOUT_MS = 3_600_000;

function describeRun(run, photos) {
  return {
    name: run.scenarioNameSnapshot,
    notes: run.notes,
    items: run.items.map((item) => ({
      title: item.actionTitleSnapshot,
      requiresPhoto: item.requiresPhoto,
      doneAt: item.doneAt,
      photoByte: item.photoUri && photos.get(item.photoUri)[0],
    })),
  };
}

/** Returns the store's data in the shape of the model. */
async function describeSession({ device, getState, listActions, readHistory }) {
  const { scenarios, reminders, activeRuns, historyKeys } = getState();
  return {
    scenarios: scenarios.map(({ id, name }) => ({
      id,
      name,
      actions: listActions(id).map(({ title, requiresPhoto }) => ({ title, requiresPhoto })),
      reminders: reminders
        .filter(({ scenarioId }) => scenarioId === id)
        .map(({ id: reminderId, enabled }) => ({ id: reminderId, enabled })),
      run: activeRuns[id] ? describeRun(activeRuns[id], device.photos) : null,
    })),
    history: Object.fromEntries(
      (await readHistory()).map((run, index) => [
        historyKeys[index],
        {
          ...describeRun(run, device.photos),
          completedAt: run.completedAt,
          date: historyKeys[index].split(':')[1],
        },
      ]),
    ),
  };
}

function expectNewestFirst({ history }) {
  const positions = Object.values(history).map(({ date, completedAt }) => `${date} ${completedAt}`);
  expect(positions).toEqual([...positions].sort().reverse());
}

const stepArbitrary = fc.record({
  command: fc.oneof(
    ...Object.entries(MODEL_COMMANDS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  choices: fc.tuple(fc.nat(999), fc.nat(999), fc.nat(999)),
  text: fc.constantFrom('Keys', 'Café ☕', '"quoted" \\ {{name}}', '👨‍👩‍👧', 'x'.repeat(60)),
});

test(
  'the store agrees with the model',
  async () => {
    let executedCount = 0;

    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: SEQUENCE_LENGTH, maxLength: SEQUENCE_LENGTH }),
      async (steps) => {
        setTimeZone(DEFAULT_TIME_ZONE);
        setClock(START_TIME);
        const context = { session: await launchSession(), model: { scenarios: [], history: {} } };

        for (const { command, ...step } of steps) {
          const isSkipped = (await MODEL_COMMANDS[command].execute(context, step)) === false;
          if (isSkipped) continue;
          executedCount += 1;
          await waitForBackgroundWork();
          const actualData = await describeSession(context.session);
          expect(actualData).toEqual(context.model);
          expectNewestFirst(actualData);
        }
        await expectConsistentDevice(await context.session.restart());
      },
    );

    // A command whose precondition fails is skipped and does not count.
    for (let round = 0; executedCount < OPERATION_COUNT; round += 1) {
      await fc.assert(property, { seed: SEED + round, numRuns: 10 });
    }
  },
  TIMEOUT_MS,
);
