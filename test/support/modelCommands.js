// Each command applies one change to the real session and to the model of logic/model.test.js.
// It returns false, and changes nothing, if the model has nothing that it applies to.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { advanceClock, setTimeZone } from './clock';
import { expectConsistentDevice } from './invariants';

const TIME_ZONES = [
  'Europe/Madrid',
  'Asia/Singapore',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
];
const CLOCK_CHANGES = [MINUTE_MS, 2 * HOUR_MS, DAY_MS, 40 * DAY_MS, -HOUR_MS, -3 * DAY_MS];

const pickItem = (items, choice) => items[choice % items.length];
const formatLocalDate = (timeMs) => new Date(timeMs).toLocaleDateString('sv');
const createItem = (action) => ({ ...action, doneAt: null, photoByte: null });

function moveToFront(items, choice) {
  items.unshift(...items.splice(choice % items.length, 1));
}

// The local date on which each item was done, in the time zone of that moment.
const doneDates = new WeakMap();

/** A command on one of the scenarios for which `isEligible` holds. */
function createScenarioCommand(weight, isEligible, execute) {
  return {
    weight,
    execute({ session, model }, { choices: [scenarioChoice, choice, otherChoice], text }) {
      const scenario = pickItem(model.scenarios.filter(isEligible), scenarioChoice);
      if (!scenario) return false;
      const { operations } = session;
      return execute({ session, operations, model, scenario, choice, otherChoice, text });
    },
  };
}

const isAny = () => true;
const hasActions = ({ actions }) => actions.length > 0;
const hasRun = ({ run }) => run !== null;
const getStoredRun = (session, scenario) => session.getState().activeRuns[scenario.id];

async function toggleItem(session, scenario, index, photoByte) {
  const item = scenario.run.items[index];
  const { id } = getStoredRun(session, scenario).items[index];
  const isChecking = item.doneAt === null;
  if (isChecking && item.requiresPhoto) {
    await session.operations.attachPhoto(scenario.id, id, session.device.takePicture([photoByte]));
  } else {
    await session.operations.toggleRunItem(scenario.id, id);
  }
  item.doneAt = isChecking ? Date.now() : null;
  item.photoByte = isChecking && item.requiresPhoto ? photoByte : null;
  doneDates.set(item, formatLocalDate(Date.now()));
  // No two items are done at the same instant, so "the last item" is unambiguous.
  advanceClock(1);
}

export const MODEL_COMMANDS = {
  createScenario: {
    weight: 4,
    async execute({ session, model }, { text, choices }) {
      const actions = choices.map((choice, index) => ({
        title: `Action ${index}`,
        requiresPhoto: choice % 3 === 0,
      }));
      const id = await session.addScenario(` ${text} `, actions);
      model.scenarios.push({ id, name: text, actions, reminders: [], run: null });
    },
  },
  renameScenario: createScenarioCommand(1, isAny, async ({ operations, scenario, text }) => {
    await operations.updateScenario(scenario.id, { name: text, color: '#0F766E', icon: 'door' });
    scenario.name = text;
  }),
  reorderScenarios: createScenarioCommand(1, isAny, async ({ operations, model, choice }) => {
    moveToFront(model.scenarios, choice);
    await operations.reorderScenarios(model.scenarios.map(({ id }) => id));
  }),
  duplicateScenario: createScenarioCommand(
    1,
    isAny,
    async ({ operations, model, scenario, text }) => {
      const id = await operations.duplicateScenario(scenario.id, text);
      model.scenarios.push({
        id,
        name: text,
        actions: [...scenario.actions],
        reminders: [],
        run: null,
      });
    },
  ),
  deleteScenario: createScenarioCommand(2, isAny, async ({ operations, model, scenario }) => {
    await operations.deleteScenario(scenario.id);
    model.scenarios.splice(model.scenarios.indexOf(scenario), 1);
  }),
  addAction: createScenarioCommand(2, isAny, async ({ operations, scenario, text, choice }) => {
    const action = { title: text, requiresPhoto: choice % 2 === 0 };
    await operations.addActions(scenario.id, [action]);
    scenario.actions.push(action);
  }),
  reorderActions: createScenarioCommand(
    2,
    hasActions,
    async ({ session, operations, scenario, choice }) => {
      const ids = session.listActions(scenario.id).map(({ id }) => id);
      moveToFront(ids, choice);
      await operations.reorderActions(scenario.id, ids);
      moveToFront(scenario.actions, choice);
    },
  ),
  deleteAction: createScenarioCommand(
    2,
    hasActions,
    async ({ session, operations, scenario, choice, otherChoice }) => {
      const index = choice % scenario.actions.length;
      const action = await operations.deleteAction(session.listActions(scenario.id)[index].id);
      const shouldUndo = otherChoice % 2 === 0;
      if (shouldUndo) await operations.restoreAction(action);
      else scenario.actions.splice(index, 1);
    },
  ),
  startRun: createScenarioCommand(8, hasActions, async ({ operations, scenario, choice }) => {
    const shouldDiscardExisting = choice % 4 === 0;
    await operations.startRun(scenario.id, { shouldDiscardExisting });
    if (scenario.run && !shouldDiscardExisting) return;
    scenario.run = { name: scenario.name, notes: '', items: scenario.actions.map(createItem) };
  }),
  toggleItem: createScenarioCommand(8, hasRun, ({ session, scenario, choice, otherChoice }) =>
    toggleItem(session, scenario, choice % scenario.run.items.length, otherChoice % 256),
  ),
  checkRemainingItems: createScenarioCommand(5, hasRun, async ({ session, scenario, choice }) => {
    for (const [index, { doneAt }] of scenario.run.items.entries()) {
      if (doneAt === null) await toggleItem(session, scenario, index, choice % 256);
    }
  }),
  addRunItem: createScenarioCommand(1, hasRun, async ({ operations, scenario, text }) => {
    await operations.addRunItem(scenario.id, text);
    scenario.run.items.push(createItem({ title: text, requiresPhoto: false }));
  }),
  saveNotes: createScenarioCommand(2, hasRun, async ({ session, operations, scenario, text }) => {
    await operations.saveNotes(scenario.id, getStoredRun(session, scenario).id, text);
    scenario.run.notes = text;
  }),
  finishRun: createScenarioCommand(
    6,
    ({ run }) => run?.items.every(({ doneAt }) => doneAt !== null),
    async ({ operations, model, scenario }) => {
      const lastItem = [...scenario.run.items]
        .sort((first, second) => first.doneAt - second.doneAt)
        .at(-1);
      const filing =
        Date.now() - lastItem.doneAt > HOUR_MS
          ? { completedAt: lastItem.doneAt, date: doneDates.get(lastItem) }
          : { completedAt: Date.now(), date: formatLocalDate(Date.now()) };
      model.history[await operations.finishRun(scenario.id)] = { ...scenario.run, ...filing };
      scenario.run = null;
    },
  ),
  abandonRun: createScenarioCommand(1, hasRun, async ({ operations, scenario }) => {
    await operations.abandonRun(scenario.id);
    scenario.run = null;
  }),
  deleteEntry: {
    weight: 1,
    async execute({ session, model }, { choices: [choice] }) {
      const historyKey = pickItem(Object.keys(model.history), choice);
      if (!historyKey) return false;
      await session.operations.deleteHistoryEntry(historyKey);
      return delete model.history[historyKey];
    },
  },
  addReminder: createScenarioCommand(
    2,
    ({ reminders }) => reminders.length < 10,
    async ({ session, scenario, choice, otherChoice }) => {
      const schedules = [
        { kind: 'weekly', weekdays: [(otherChoice % 7) + 1] },
        { kind: 'interval', intervalDays: (otherChoice % 9) + 1, startDate: '2027-01-01' },
      ];
      const id = await session.addReminder(scenario.id, pickItem(schedules, choice));
      scenario.reminders.push({ id, enabled: true });
    },
  ),
  toggleReminder: createScenarioCommand(
    1,
    ({ reminders }) => reminders.length > 0,
    async ({ operations, scenario, choice }) => {
      const reminder = pickItem(scenario.reminders, choice);
      reminder.enabled = !reminder.enabled;
      await operations.setReminderEnabled(reminder.id, reminder.enabled);
    },
  ),
  changeClock: {
    weight: 5,
    execute: (_, { choices: [choice] }) => advanceClock(pickItem(CLOCK_CHANGES, choice)),
  },
  changeTimeZone: {
    weight: 3,
    execute: (_, { choices: [choice] }) => setTimeZone(pickItem(TIME_ZONES, choice)),
  },
  restart: {
    weight: 4,
    async execute(context) {
      context.session = await context.session.restart();
      await expectConsistentDevice(context.session);
    },
  },
  backUpDeleteAndRestore: {
    weight: 1,
    async execute({ session }) {
      const [backupBytes] = await session.createBackupFiles();
      await session.operations.deleteAllData();
      await session.restoreBytes(backupBytes);
    },
  },
};
