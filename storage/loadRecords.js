import { DEFAULT_SETTINGS, SCHEMA_VERSION } from '../constants/settings';
import { AppError } from '../utils/AppError';
import { findKeyByRunId, isHistoryKey, sortHistoryKeys } from '../utils/historyKeys';
import { readValues, writeValue } from './jsonValues';
import {
  ACTIVE_RUN_PREFIX,
  COLLECTION_KEYS,
  getActiveRunKey,
  listKeySuffixes,
  PENDING_PHOTO_PREFIX,
  QUARANTINE_PREFIX,
  SETTINGS_KEY,
} from './keys';
import { COLLECTION_SCHEMAS, parseRecord, runSchema, settingsSchema } from './schemas';

/** `settings` is written last: once it exists, a missing collection counts as unreadable. */
export async function writeInitialRecords(storage, settings) {
  for (const key of COLLECTION_KEYS) {
    await writeValue(storage, key, []);
  }
  await writeValue(storage, SETTINGS_KEY, settings);
}

/** True for empty storage, and for the empty collections of an interrupted first launch. */
async function isFreshInstall(storage, keys) {
  if (!keys.every((key) => COLLECTION_KEYS.includes(key))) return false;
  const values = await readValues(storage, keys);
  return values.every((value) => Array.isArray(value) && value.length === 0);
}

function parseRequiredRecord(key, schema, value) {
  const record = parseRecord(schema, value);
  if (record === null) throw new AppError('unreadableData', { key });
  return record;
}

async function readSettings(storage) {
  const [value] = await readValues(storage, [SETTINGS_KEY]);
  if (value?.schemaVersion > SCHEMA_VERSION) throw new AppError('newerData');
  return parseRequiredRecord(SETTINGS_KEY, settingsSchema, value);
}

async function readCollections(storage) {
  const values = await readValues(storage, COLLECTION_KEYS);
  return COLLECTION_KEYS.map((key, index) =>
    parseRequiredRecord(key, COLLECTION_SCHEMAS[key], values[index]),
  );
}

/** Sorts the stored runs in progress into usable ones, unreadable ones and leftovers. */
async function readActiveRuns(storage, storedScenarioIds, scenarioIds, historyKeys) {
  const values = await readValues(storage, storedScenarioIds.map(getActiveRunKey));
  const result = { activeRuns: {}, unreadableRunScenarioIds: [], leftoverRunScenarioIds: [] };
  storedScenarioIds.forEach((scenarioId, index) => {
    const run = parseRecord(runSchema, values[index]);
    const isReadable = run?.status === 'in_progress' && run.scenarioId === scenarioId;
    if (!scenarioIds.has(scenarioId) || (isReadable && findKeyByRunId(historyKeys, run.id))) {
      result.leftoverRunScenarioIds.push(scenarioId);
    } else if (isReadable) {
      result.activeRuns[scenarioId] = run;
    } else {
      result.unreadableRunScenarioIds.push(scenarioId);
    }
  });
  return result;
}

/**
 * Reads everything except the history records, which `keys` only indexes. `onSettingsRead` is
 * called early so that a recovery screen can use the language and appearance.
 * Throws an AppError, and writes nothing, if the settings or a collection are unreadable.
 */
export async function loadRecords(storage, keys, onSettingsRead) {
  if (await isFreshInstall(storage, keys)) await writeInitialRecords(storage, DEFAULT_SETTINGS);
  onSettingsRead(await readSettings(storage));
  const [scenarios, actions, reminders] = await readCollections(storage);

  const unsortedHistoryKeys = [];
  const otherKeys = [];
  for (const key of keys) {
    (isHistoryKey(key) ? unsortedHistoryKeys : otherKeys).push(key);
  }
  const historyKeys = sortHistoryKeys(unsortedHistoryKeys);
  const scenarioIds = new Set(scenarios.map((scenario) => scenario.id));
  const storedScenarioIds = listKeySuffixes(otherKeys, ACTIVE_RUN_PREFIX);
  const hasScenario = (record) => scenarioIds.has(record.scenarioId);

  return {
    scenarios,
    actions: actions.filter(hasScenario),
    reminders: reminders.filter(hasScenario),
    hasOrphanRecords: !actions.every(hasScenario) || !reminders.every(hasScenario),
    historyKeys,
    pendingPhotoPaths: listKeySuffixes(otherKeys, PENDING_PHOTO_PREFIX),
    ...(await readActiveRuns(storage, storedScenarioIds, scenarioIds, historyKeys)),
  };
}

/** Copies the unreadable value of `key`, if there is one, to a key that nothing else writes. */
export async function quarantineValue(storage, key) {
  const text = await storage.getItem(key);
  if (text !== null) await writeValue(storage, `${QUARANTINE_PREFIX}${key}:${Date.now()}`, text);
}
