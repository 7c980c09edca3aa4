import * as v from 'valibot';

import { AppError, rethrowAs } from '../utils/AppError';
import { sumBy } from '../utils/collections';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTIONS_NAME,
  getPhotoFileName,
  getRunFileName,
  MANIFEST_NAME,
  MAX_CONTENT_SIZE,
  MAX_JSON_SIZE,
  MAX_PHOTO_SIZE,
  RUNS_PER_FILE,
} from './backupFormat';
import { parseJson } from './jsonValues';
import { COLLECTION_SCHEMAS, runSchema, settingsSchema, timeSchema } from './schemas';
import { listZipEntries, readZipEntry } from './zipReader';

const UNSAFE_NAME = /^\/|^[A-Za-z]:|(^|\/)\.\.(\/|$)/;

const manifestSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: timeSchema,
  runFileCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

function hasNoOrphans({ scenarios, actions, reminders }) {
  const scenarioIds = new Set(scenarios.map((scenario) => scenario.id));
  return [...actions, ...reminders].every((record) => scenarioIds.has(record.scenarioId));
}

const collectionsSchema = v.pipe(
  v.object({
    preferences: v.pick(settingsSchema, ['language', 'appearance']),
    ...COLLECTION_SCHEMAS,
  }),
  v.check(hasNoOrphans),
);

const runFileSchema = v.pipe(v.array(runSchema), v.maxLength(RUNS_PER_FILE));

function parseFileContent(name, schema, value) {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const location = [name, v.getDotPath(result.issues[0])].filter(Boolean).join(': ');
  throw new AppError('backupInvalidRecord', { location });
}

/** A desktop that zips an unzipped backup again may put it in an enclosing directory. */
function findRootDirectory(names) {
  const [manifestName] = names
    .filter((name) => name === MANIFEST_NAME || name.endsWith(`/${MANIFEST_NAME}`))
    .filter((name) => !name.startsWith('__MACOSX/'))
    .sort((first, second) => first.length - second.length);
  if (!manifestName) throw new AppError('backupUnrelated');
  return manifestName.slice(0, -MANIFEST_NAME.length);
}

/** Validates the container, manifest and collections of `file`. Run files are read on demand. */
export async function openBackup(file) {
  const entries = await listZipEntries(file).catch(rethrowAs('backupDamaged'));
  const names = [...entries.keys()];
  const rootDirectory = findRootDirectory(names);
  if (names.some((name) => UNSAFE_NAME.test(name))) throw new AppError('backupUnsafePath');
  if (sumBy([...entries.values()], (entry) => entry.size) > MAX_CONTENT_SIZE) {
    throw new AppError('backupTooLarge');
  }

  async function readJson(name) {
    const entry = entries.get(rootDirectory + name);
    if (!entry) throw new AppError('backupMissingFile', { name });
    return parseJson(new TextDecoder().decode(await readZipEntry(file, entry, MAX_JSON_SIZE)));
  }

  async function readRecords(name, schema) {
    return parseFileContent(name, schema, await readJson(name));
  }

  function findPhotoEntry(filePath) {
    return entries.get(rootDirectory + getPhotoFileName(filePath));
  }

  const manifest = await readJson(MANIFEST_NAME);
  if (manifest?.format !== BACKUP_FORMAT) throw new AppError('backupUnrelated');
  if (manifest.version > BACKUP_VERSION) throw new AppError('backupNewer');

  return {
    ...parseFileContent(MANIFEST_NAME, manifestSchema, manifest),
    collections: await readRecords(COLLECTIONS_NAME, collectionsSchema),
    readRuns: (fileIndex) => readRecords(getRunFileName(fileIndex), runFileSchema),
    hasPhotoFile: (filePath) => findPhotoEntry(filePath) !== undefined,
    readPhotoFile: (filePath) => readZipEntry(file, findPhotoEntry(filePath), MAX_PHOTO_SIZE),
  };
}
