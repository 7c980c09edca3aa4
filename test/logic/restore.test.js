import { zipSync } from 'fflate';

import { createBackupSource, PHOTO_BYTES } from '../support/backupSource';
import { expectConsistentDevice } from '../support/invariants';
import { readUserData } from '../support/session';
import { editZip, editZipJson, zipAgain } from '../support/zipTools';

const RUN_FILE_NAME = 'runs/00001.json';

let source;
let scenarioId;
let sourceData;
let backupBytes;
let target;

beforeEach(async () => {
  ({ source, scenarioId, sourceData, backupBytes, target } = await createBackupSource());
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
