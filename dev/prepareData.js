import { DEFAULT_SETTINGS } from '../constants/settings';
import { MINUTE_MS } from '../constants/time';
import { writeCompletedRuns } from '../storage/historyRecords';
import { writeValues } from '../storage/jsonValues';
import { getActiveRunKey } from '../storage/keys';
import { appendActions } from '../utils/actions';
import { toLocalDate, toTimeMs } from '../utils/dates';
import { createId } from '../utils/identifiers';
import { createPhotoPath, listFilePaths } from '../utils/photoPaths';
import { createCompletedRun, createDoneFields, createRun } from '../utils/runs';
import { drawScene } from './drawScene';
import { LONG_SCENARIOS, SAMPLE_SCENARIOS } from './sampleScenarios';

const HISTORY_DAY_COUNT = 45;
// Older entries have no photo files, as after retention.
const PHOTO_DAY_COUNT = 12;

function createReminder(scenarioId, { dayOffset, ...fields }, today) {
  return {
    id: createId(),
    scenarioId,
    fireAt: fields.kind === 'once' ? toTimeMs(today, fields.timeOfDay, dayOffset) : null,
    weekdays: [],
    intervalDays: null,
    startDate: fields.kind === 'interval' ? today : null,
    enabled: true,
    scheduledIds: [],
    ...fields,
  };
}

/** Returns a run whose first `doneCount` items were done a minute apart. */
function createSampleRun(scenario, actions, startedAt, doneCount) {
  const run = createRun(scenario, actions, startedAt);
  run.items.slice(0, doneCount).forEach((item, index) => {
    const doneAt = startedAt + (index + 1) * MINUTE_MS;
    Object.assign(
      item,
      createDoneFields(doneAt, item.requiresPhoto ? createPhotoPath(run.id, doneAt) : null),
    );
  });
  return run;
}

function createHistory(sample, scenario, actions, today) {
  const runs = [];
  for (let age = 1; age <= HISTORY_DAY_COUNT; age += sample.runIntervalDays) {
    const startedAt = toTimeMs(today, sample.runTime, -age);
    const run = createSampleRun(scenario, actions, startedAt, actions.length);
    run.notes = sample.notes?.[runs.length % sample.notes.length] ?? '';
    runs.push(createCompletedRun(run, run.items.at(-1).doneAt));
  }
  return runs;
}

/** Returns `writePhotos(run, sample)`. Each scene is encoded once and then copied. */
function createPhotoWriter(photoFiles) {
  const firstPathByScene = new Map();

  async function writePhoto(photoPath, sceneName) {
    if (!firstPathByScene.has(sceneName)) {
      firstPathByScene.set(sceneName, photoPath);
      await photoFiles.savePhoto(await drawScene(sceneName), photoPath);
      return;
    }
    const sourcePaths = listFilePaths(firstPathByScene.get(sceneName));
    for (const [index, filePath] of listFilePaths(photoPath).entries()) {
      await photoFiles.writeFile(filePath, await photoFiles.readFile(sourcePaths[index]));
    }
  }

  return async function writePhotos(run, sample) {
    for (const { photoUri, sortIndex } of run.items) {
      if (photoUri) await writePhoto(photoUri, sample.actions[sortIndex].scene);
    }
  };
}

async function writeSamples(samples, storage, photoFiles) {
  const createdAt = Date.now();
  const today = toLocalDate(createdAt);
  const writePhotos = createPhotoWriter(photoFiles);
  const settings = { ...DEFAULT_SETTINGS, onboardingSeen: true };
  const values = { settings, scenarios: [], actions: [], reminders: [] };

  for (const [sortIndex, sample] of samples.entries()) {
    const { name, color, icon, reminders = [], doneCountInProgress } = sample;
    const id = createId();
    const scenario = { id, name, color, icon, sortIndex, createdAt, updatedAt: createdAt };
    const drafts = sample.actions.map((action) => ({
      ...action,
      requiresPhoto: 'scene' in action,
    }));
    const actions = appendActions([], id, drafts);
    values.scenarios.push(scenario);
    values.actions.push(...actions);
    values.reminders.push(...reminders.map((fields) => createReminder(id, fields, today)));

    const runs = sample.runTime ? createHistory(sample, scenario, actions, today) : [];
    await writeCompletedRuns(storage, runs);
    for (const run of runs.slice(0, PHOTO_DAY_COUNT)) await writePhotos(run, sample);

    if (doneCountInProgress) {
      const startedAt = createdAt - (doneCountInProgress + 1) * MINUTE_MS;
      const run = createSampleRun(scenario, actions, startedAt, doneCountInProgress);
      await writePhotos(run, sample);
      values[getActiveRunKey(id)] = run;
    }
  }
  await writeValues(storage, Object.entries(values));
}

async function corruptValue(storage, prefix) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await storage.setItem(keys.sort().at(-1), '{"truncated');
}

/** Replaces the preview's data with the data set `name`; docs/testing.md lists the names. */
export async function prepareData(name, storage, photoFiles) {
  await storage.multiRemove(await storage.getAllKeys());
  await photoFiles.deleteAll();
  if (name === 'empty') return;

  await writeSamples(name === 'long' ? LONG_SCENARIOS : SAMPLE_SCENARIOS, storage, photoFiles);
  if (name === 'corruptCollection') await corruptValue(storage, 'actions');
  if (name === 'corruptRuns') {
    await corruptValue(storage, 'history:');
    await corruptValue(storage, 'activeRun:');
  }
}
