import * as fc from 'fast-check';
import { zipSync } from 'fflate';

import { DAY_MS, HOUR_MS } from '../../constants/time';
import { addBulkHistory } from '../support/bulkHistory';
import { advanceClock } from '../support/clock';
import { expectConsistentDevice } from '../support/invariants';
import {
  createPhotoAction,
  createTaskOptions,
  launchSession,
  readUserData,
} from '../support/session';
import { editZip, editZipJson, withBackupOnDisk, zipAgain } from '../support/zipTools';

const DATA_DESCRIPTOR_SIGNATURE = [0x50, 0x4b, 0x07, 0x08];
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];
const PHOTO_BYTES = Buffer.from('the first photo');
const RUN_FILE_NAME = 'runs/00001.json';

let source;
let scenarioId;
let sourceData;
let backupBytes;
let target;

// Three runs and two photos.
beforeEach(async () => {
  source = await launchSession();
  scenarioId = await source.addScenario('Leaving home', [createPhotoAction('Stove'), 'Keys']);
  await source.addReminder(scenarioId, { kind: 'weekly', weekdays: [2] });
  await source.operations.setLanguage('es');
  await source.completeRun(scenarioId, { photoBytes: PHOTO_BYTES });
  advanceClock(10 * DAY_MS);
  await source.completeRun(scenarioId, { notes: 'all good' });
  await source.completeRun(await source.addScenario('Bedtime'));
  sourceData = await readUserData(source);
  [backupBytes] = await source.createBackupFiles();
  target = await launchSession();
});

test('backup, Delete all data and restore reproduce every record and photo byte', async () => {
  const textArbitrary = fc.string({ unit: 'binary', maxLength: 20 });
  const titleArbitrary = textArbitrary.map((text) => `a${text}z`);
  const runArbitrary = fc.record({
    notes: textArbitrary,
    photoBytes: fc
      .tuple(fc.uint8Array({ maxLength: 300 }), fc.uint8Array({ maxLength: 300 }))
      .map(([head, tail]) => [
        ...head,
        ...DATA_DESCRIPTOR_SIGNATURE,
        ...tail,
        ...END_RECORD_SIGNATURE,
      ]),
  });
  const scenarioArbitrary = fc.record({
    name: titleArbitrary,
    actions: fc.array(fc.record({ title: titleArbitrary, requiresPhoto: fc.boolean() }), {
      minLength: 1,
      maxLength: 4,
    }),
    runs: fc.array(runArbitrary, { maxLength: 25, size: 'max' }),
    ending: fc.constantFrom('none', 'runInProgress', 'reminder', 'deleted'),
  });

  const property = fc.asyncProperty(
    fc.array(scenarioArbitrary, { maxLength: 5 }),
    async (scenarios) => {
      const session = await launchSession();
      for (const { name, actions, runs, ending } of scenarios) {
        const id = await session.addScenario(name, actions);
        for (const run of runs) {
          advanceClock(HOUR_MS);
          await session.completeRun(id, run);
        }
        if (ending === 'runInProgress') await session.startRun(id, { doneCount: 1 });
        if (ending === 'reminder') await session.addReminder(id, { kind: 'weekly', weekdays: [3] });
        if (ending === 'deleted') await session.operations.deleteScenario(id);
      }
      const expectedData = await readUserData(session);

      const [bytes] = await session.createBackupFiles();
      await session.operations.deleteAllData();
      await session.restoreBytes(bytes);

      expect(await readUserData(await session.restart())).toEqual(expectedData);
    },
  );
  await fc.assert(property, { seed: 20270110, numRuns: 30 });
});

describe('saving', () => {
  test('writes a file that unzip accepts', () => {
    const output = withBackupOnDisk(backupBytes, (_, runCommand) =>
      runCommand('unzip', '-t', 'backup.zip'),
    );

    expect(output).toContain('No errors detected');
  });

  test('is refused before it starts if it exceeds the free space', async () => {
    Object.assign(source.device, { freeSpace: 1000, calls: [] });

    await expect(source.createBackupFiles()).rejects.toMatchObject({ code: 'backupNoSpace' });
    expect(source.device.listCalls('backupFiles.create')).toEqual([]);
  });

  test('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();
    const options = {
      shouldIncludePhotos: true,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    };

    await expect(source.operations.createBackup(options)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(source.device.backupCache.size).toBe(0);
  });

  test('counts an unreadable entry instead of dropping it silently', async () => {
    source.device.values.set(source.getState().historyKeys[0], '{');

    const result = await source.operations.createBackup(createTaskOptions());

    expect(result.unreadableCount).toBe(1);
  });

  test('estimates its size within 10%', async () => {
    addBulkHistory(source.device, source.getState(), { runCount: 500 });
    const session = await source.restart();

    const { byteCount } = await session.operations.estimateBackup({ shouldIncludePhotos: true });

    const [bytes] = await session.createBackupFiles();
    expect(Math.abs(byteCount / bytes.length - 1)).toBeLessThan(0.1);
  });

  test('splits above 2 GB into files that each restore by themselves', async () => {
    const { photoFiles } = source.services;
    const { listFiles } = photoFiles;
    photoFiles.listFiles = async (month) =>
      (await listFiles(month)).map((file) => ({ ...file, size: 6e8 }));

    const [, olderPart] = await source.createBackupFiles();
    await target.restoreBytes(olderPart);

    expect([...source.device.backupCache.keys()]).toEqual([
      'listalma-backup-2027-01-20-to-2027-01-20-part-1.zip',
      'listalma-backup-2027-01-10-to-2027-01-10-part-2.zip',
    ]);
    expect(await target.readHistory()).toEqual(sourceData.history.slice(2));
  });
});

describe('restoring', () => {
  test('makes an empty install identical to the source', async () => {
    await target.restoreBytes(backupBytes);

    expect(await readUserData(target)).toEqual(sourceData);
  });

  test('schedules the reminders', async () => {
    await target.restoreBytes(backupBytes);

    expect(target.device.notifications.listScheduled()).toMatchObject([{ title: 'Leaving home' }]);
  });

  test('adds nothing the second time', async () => {
    await target.restoreBytes(backupBytes);
    target.device.calls = [];

    await target.restoreBytes(backupBytes);

    expect([
      ...target.device.listCalls('storage.write'),
      ...target.device.listCalls('photoFiles.write'),
    ]).toEqual([]);
  });

  test('does not overwrite a record that has changed since', async () => {
    await source.operations.updateScenario(scenarioId, {
      ...sourceData.scenarios[0],
      name: 'Going out',
    });

    await source.restoreBytes(backupBytes);

    expect(source.getState().scenarios.map(({ name }) => name)).toEqual(['Going out', 'Bedtime']);
  });

  test('does not replace a run in progress', async () => {
    await source.startRun(scenarioId);
    const [bytes] = await source.createBackupFiles();
    await source.operations.abandonRun(scenarioId);
    const newRun = await source.startRun(scenarioId, { doneCount: 0 });

    await source.restoreBytes(bytes);

    expect(source.getState().activeRuns[scenarioId]).toEqual(newRun);
    await expectConsistentDevice(await source.restart());
  });

  test('keeps the language of an install that has data', async () => {
    await target.addScenario('Mine');

    await target.restoreBytes(backupBytes);

    expect(target.getState().settings.language).toBe('system');
  });

  test('never takes photo retention from the file', async () => {
    await source.operations.setPhotoRetention(365, async () => true);

    await target.restoreBytes((await source.createBackupFiles())[0]);

    expect(target.getState().settings.photoRetentionDays).toBeNull();
  });

  test('adds the photos of entries that a backup without photos brought', async () => {
    await target.restoreBytes((await source.createBackupFiles(false))[0]);
    expect(target.device.photos.size).toBe(0);

    await target.restoreBytes(backupBytes);

    expect(await readUserData(target)).toEqual(sourceData);
  });

  test('counts and leaves out photos that are past the retention period', async () => {
    await target.operations.setPhotoRetention(7, async () => true);

    const { expiredPhotoCount } = await target.inspectBytes(backupBytes);
    await target.restoreBytes(backupBytes);

    expect(expiredPhotoCount).toBe(1);
    expect(target.device.photos.size).toBe(2);
  });

  test('counts and leaves out a photo that fails its CRC-32', async () => {
    backupBytes[backupBytes.indexOf(PHOTO_BYTES) + 6] ^= 1;

    const { damagedPaths } = await target.inspectBytes(backupBytes);
    await target.restoreBytes(backupBytes);

    expect(damagedPaths.size).toBe(1);
    expect(target.device.photos.size).toBe(2);
  });

  test('is refused if the photos exceed the free space', async () => {
    target.device.freeSpace = 10;

    await expect(target.restoreBytes(backupBytes)).rejects.toMatchObject({
      code: 'restoreNoSpace',
    });
  });

  test('is refused if the result would exceed a limit', async () => {
    for (let index = 0; index < 199; index += 1) await target.addScenario(`Scenario ${index}`, []);

    await expect(target.inspectBytes(backupBytes)).rejects.toMatchObject({
      code: 'restoreScenarioLimit',
    });
  });

  test.each([
    ['zipped again by a desktop', (bytes) => zipAgain(bytes, [])],
    ['zipped again as ZIP64', (bytes) => zipAgain(bytes, ['-fz'])],
    ['zipped again with data descriptors', (bytes) => zipAgain(bytes, ['-fd'])],
    [
      'zipped again with backslashes',
      (bytes) =>
        editZip(bytes, (entries) => {
          for (const [name, content] of Object.entries(entries)) {
            delete entries[name];
            entries[`backup/${name}`.replaceAll('/', '\\')] = content;
          }
        }),
    ],
  ])('gives the same result for a file %s', async (_, transformBytes) => {
    await target.restoreBytes(transformBytes(backupBytes));

    expect(await readUserData(target)).toEqual(sourceData);
  });

  const editRun = (editValue) => (bytes) =>
    editZipJson(bytes, RUN_FILE_NAME, (runs) => editValue(runs.at(-1)));
  const setEntry = (name, content) => (bytes) =>
    editZip(bytes, (entries) => Object.assign(entries, { [name]: content }));

  test.each([
    ['a truncated file', 'backupTruncated', (bytes) => bytes.subarray(0, bytes.length - 30)],
    ['an empty file', 'backupUnrelated', () => new Uint8Array(0)],
    ['a text file', 'backupUnrelated', () => Buffer.from('a shopping list that is not a ZIP file')],
    ['another ZIP file', 'backupUnrelated', () => zipSync({ 'notes.txt': new Uint8Array(5) })],
    [
      'another app’s manifest',
      'backupUnrelated',
      setEntry('manifest.json', Buffer.from('{"name":"x"}')),
    ],
    [
      'a newer format',
      'backupNewer',
      (bytes) => editZipJson(bytes, 'manifest.json', (manifest) => (manifest.version = 2)),
    ],
    [
      'a record that fails its CRC-32',
      'backupDamaged',
      (bytes) => Buffer.from(bytes.toString('latin1').replace('all good', 'all gone'), 'latin1'),
    ],
    [
      'a missing run file',
      'backupMissingFile',
      (bytes) => editZip(bytes, (entries) => delete entries[RUN_FILE_NAME]),
    ],
    ['an invalid record', 'backupInvalidRecord', editRun((run) => (run.completedAt = 'yesterday'))],
    [
      'an identifier with a path',
      'backupInvalidRecord',
      editRun((run) => (run.id = '../../../etc')),
    ],
    [
      'a photo path outside the directory',
      'backupInvalidRecord',
      editRun((run) => (run.items[0].photoUri = '../x.jpg')),
    ],
    [
      'an entry path outside the backup',
      'backupUnsafePath',
      setEntry('photos/../../x.jpg', new Uint8Array(1)),
    ],
    [
      'an entry past the size limit',
      'backupTooLarge',
      setEntry(RUN_FILE_NAME, new Uint8Array(16_000_001)),
    ],
    ['a password', 'backupUnsupportedZip', (bytes) => zipAgain(bytes, ['-P', 'secret'])],
  ])('refuses %s as %s and changes nothing', async (_, code, transformBytes) => {
    const expectedValues = new Map(target.device.values);

    await expect(target.restoreBytes(transformBytes(backupBytes))).rejects.toMatchObject({ code });
    expect(target.device.values).toEqual(expectedValues);
    expect(target.device.photos.size).toBe(0);
  });

  test('never accepts changed records, whichever byte is flipped', async () => {
    const { counts } = await target.inspectBytes(backupBytes);

    for (let index = 0; index < backupBytes.length; index += 7) {
      const bytes = Buffer.from(backupBytes);
      bytes[index] ^= 0xff;
      const result = await target.inspectBytes(bytes).catch((error) => error);
      if (result instanceof Error) expect(result.code).toMatch(/^backup/);
      else expect(result.counts.runs).toEqual(counts.runs);
    }
  });
});
