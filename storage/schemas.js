import * as v from 'valibot';

import { ICON_NAMES } from '../constants/icons';
import { MAX_ACTIONS_PER_SCENARIO, MAX_INTERVAL_DAYS } from '../constants/limits';
import {
  APPEARANCE_OPTIONS,
  LANGUAGE_OPTIONS,
  PHOTO_RETENTION_OPTIONS,
  SCHEMA_VERSION,
} from '../constants/settings';
import { ALL_WEEKDAYS } from '../constants/time';
import { ID_PATTERN } from '../utils/identifiers';
import { getPhotoRunId, PHOTO_PATH_PATTERN } from '../utils/photoPaths';
import { areAllItemsDone, isItemDone, listPhotoPaths } from '../utils/runs';
import { validateActionTitle, validateNotes, validateScenarioName } from '../utils/validation';

// A history key has 13 digits for the time.
const MAX_TIME_MS = 9_999_999_999_999;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

function createIntegerSchema(minimum, maximum) {
  return v.custom((value) => Number.isInteger(value) && value >= minimum && value <= maximum);
}

function createPatternSchema(pattern) {
  return v.custom((value) => typeof value === 'string' && pattern.test(value));
}

function createTextSchema(validateText) {
  return v.custom((value) => typeof value === 'string' && validateText(value) === null);
}

function hasUniqueIds(records) {
  return new Set(records.map((record) => record.id)).size === records.length;
}

function createCollectionSchema(recordSchema) {
  return v.pipe(v.array(recordSchema), v.check(hasUniqueIds));
}

const idSchema = createPatternSchema(new RegExp(`^${ID_PATTERN}$`));
const colorSchema = createPatternSchema(/^#[0-9A-Fa-f]{6}$/);
const iconSchema = v.picklist(ICON_NAMES);
const nameSchema = createTextSchema(validateScenarioName);
const titleSchema = createTextSchema(validateActionTitle);
const indexSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const utcOffsetSchema = createIntegerSchema(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES);
export const timeSchema = createIntegerSchema(0, MAX_TIME_MS);

export const settingsSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  language: v.picklist(LANGUAGE_OPTIONS),
  appearance: v.picklist(APPEARANCE_OPTIONS),
  onboardingSeen: v.boolean(),
  photoRetentionDays: v.picklist(PHOTO_RETENTION_OPTIONS),
  photoRetentionCheckedAt: v.nullable(timeSchema),
});

const scenarioSchema = v.object({
  id: idSchema,
  name: nameSchema,
  color: colorSchema,
  icon: iconSchema,
  sortIndex: indexSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

const actionSchema = v.object({
  id: idSchema,
  scenarioId: idSchema,
  title: titleSchema,
  color: v.nullable(colorSchema),
  icon: v.nullable(iconSchema),
  requiresPhoto: v.boolean(),
  sortIndex: indexSchema,
});

function hasScheduleFields({ kind, fireAt, weekdays, intervalDays, startDate }) {
  if (kind === 'once') return fireAt !== null;
  if (kind === 'weekly') return weekdays.length > 0 && new Set(weekdays).size === weekdays.length;
  return intervalDays !== null && startDate !== null;
}

const reminderSchema = v.pipe(
  v.object({
    id: idSchema,
    scenarioId: idSchema,
    kind: v.picklist(['once', 'weekly', 'interval']),
    fireAt: v.nullable(timeSchema),
    timeOfDay: createPatternSchema(/^([01]\d|2[0-3]):[0-5]\d$/),
    weekdays: v.array(v.picklist(ALL_WEEKDAYS)),
    intervalDays: v.nullable(createIntegerSchema(1, MAX_INTERVAL_DAYS)),
    startDate: v.nullable(createPatternSchema(/^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/)),
    enabled: v.boolean(),
    scheduledIds: v.array(v.string()),
  }),
  v.check(hasScheduleFields),
);

const runItemSchema = v.object({
  id: idSchema,
  runId: idSchema,
  actionTitleSnapshot: titleSchema,
  actionColorSnapshot: v.nullable(colorSchema),
  actionIconSnapshot: v.nullable(iconSchema),
  requiresPhoto: v.boolean(),
  sortIndex: indexSchema,
  doneAt: v.nullable(timeSchema),
  doneUtcOffsetMinutes: v.nullable(utcOffsetSchema),
  photoUri: v.nullable(createPatternSchema(PHOTO_PATH_PATTERN)),
});

function isConsistentItem(item) {
  const isDone = isItemDone(item);
  return (
    (item.doneUtcOffsetMinutes !== null) === isDone &&
    (item.photoUri !== null) === (isDone && item.requiresPhoto)
  );
}

function isConsistentRun(run) {
  const hasValidStatus =
    run.status === 'completed'
      ? run.completedAt !== null && run.utcOffsetMinutes !== null && areAllItemsDone(run)
      : run.completedAt === null && run.utcOffsetMinutes === null;
  const ownsItsPhotos = listPhotoPaths(run).every((path) => getPhotoRunId(path) === run.id);
  return hasValidStatus && run.items.every(isConsistentItem) && ownsItsPhotos;
}

export const runSchema = v.pipe(
  v.object({
    id: idSchema,
    scenarioId: idSchema,
    scenarioNameSnapshot: nameSchema,
    scenarioColorSnapshot: colorSchema,
    scenarioIconSnapshot: iconSchema,
    status: v.picklist(['in_progress', 'completed']),
    startedAt: timeSchema,
    completedAt: v.nullable(timeSchema),
    utcOffsetMinutes: v.nullable(utcOffsetSchema),
    notes: createTextSchema(validateNotes),
    items: v.pipe(
      createCollectionSchema(runItemSchema),
      v.minLength(1),
      v.maxLength(MAX_ACTIONS_PER_SCENARIO),
    ),
  }),
  v.check(isConsistentRun),
);

export const COLLECTION_SCHEMAS = {
  scenarios: createCollectionSchema(scenarioSchema),
  actions: createCollectionSchema(actionSchema),
  reminders: createCollectionSchema(reminderSchema),
};

/** Returns the validated copy of `value`, or null if it does not match `schema`. */
export function parseRecord(schema, value) {
  const result = v.safeParse(schema, value, { abortEarly: true });
  return result.success ? result.output : null;
}
