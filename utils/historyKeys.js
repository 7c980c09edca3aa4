import { ID_LENGTH } from './identifiers';
import { getCompletionDate } from './runs';

// history:<localDate>:<completedAt>:<scenarioId>:<runId>
// Every field has a fixed width, so keys sort chronologically as strings and a field is a slice.
// The app keeps `historyKeys` sorted newest first; it is the only index of the history.

const PREFIX = 'history:';
const DATE_LENGTH = 10;
const TIME_LENGTH = 13;
const DATE_INDEX = PREFIX.length;
const TIME_INDEX = DATE_INDEX + DATE_LENGTH + 1;
const SCENARIO_ID_INDEX = TIME_INDEX + TIME_LENGTH + 1;
const RUN_ID_INDEX = SCENARIO_ID_INDEX + ID_LENGTH + 1;
const KEY_LENGTH = RUN_ID_INDEX + ID_LENGTH;

export function createHistoryKey(run) {
  const time = String(run.completedAt).padStart(TIME_LENGTH, '0');
  return `${PREFIX}${getCompletionDate(run)}:${time}:${run.scenarioId}:${run.id}`;
}

export function isHistoryKey(key) {
  return key.length === KEY_LENGTH && key.startsWith(PREFIX);
}

export function getKeyDate(key) {
  return key.slice(DATE_INDEX, DATE_INDEX + DATE_LENGTH);
}

export function getKeyTime(key) {
  return Number(key.slice(TIME_INDEX, TIME_INDEX + TIME_LENGTH));
}

export function getKeyScenarioId(key) {
  return key.slice(SCENARIO_ID_INDEX, SCENARIO_ID_INDEX + ID_LENGTH);
}

export function getKeyRunId(key) {
  return key.slice(RUN_ID_INDEX);
}

export function sortHistoryKeys(keys) {
  return [...keys].sort().reverse();
}

/** Returns the index of the first key that is not greater than `boundary`, by binary search. */
function findBoundaryIndex(historyKeys, boundary) {
  let lowIndex = 0;
  let highIndex = historyKeys.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (historyKeys[middleIndex] > boundary) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function insertHistoryKeys(historyKeys, addedKeys) {
  const updatedKeys = historyKeys.slice();
  for (const key of addedKeys) updatedKeys.splice(findBoundaryIndex(updatedKeys, key), 0, key);
  return updatedKeys;
}

export function hasHistoryKey(historyKeys, key) {
  return historyKeys[findBoundaryIndex(historyKeys, key)] === key;
}

/** Returns the index of the newest key on or before `period`, a local date or a month. */
export function findPeriodIndex(historyKeys, period) {
  // "~" sorts after every character of a key.
  return findBoundaryIndex(historyKeys, `${PREFIX}${period}~`);
}

export function listKeysInPeriod(historyKeys, period) {
  const endIndex = findBoundaryIndex(historyKeys, `${PREFIX}${period}`);
  return historyKeys.slice(findPeriodIndex(historyKeys, period), endIndex);
}

export function filterKeysByScenario(historyKeys, scenarioId) {
  return historyKeys.filter((key) => key.startsWith(scenarioId, SCENARIO_ID_INDEX));
}

export function findKeyByRunId(historyKeys, runId) {
  return historyKeys.find((key) => key.endsWith(runId));
}

/** Returns a Map from each scenario id, deleted scenarios included, to its newest key. */
export function indexLatestKeys(historyKeys) {
  const latestKeys = new Map();
  for (const key of historyKeys) {
    const scenarioId = getKeyScenarioId(key);
    if (!latestKeys.has(scenarioId)) latestKeys.set(scenarioId, key);
  }
  return latestKeys;
}
