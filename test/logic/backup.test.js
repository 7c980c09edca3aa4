import * as fc from 'fast-check';

import { HOUR_MS } from '../../constants/time';
import { createBackupSource } from '../support/backupSource';
import { addBulkHistory } from '../support/bulkHistory';
import { advanceClock } from '../support/clock';
import { createTaskOptions, launchSession, readUserData } from '../support/session';
import { withBackupOnDisk } from '../support/zipTools';

const DATA_DESCRIPTOR_SIGNATURE = [0x50, 0x4b, 0x07, 0x08];
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

let source;
let sourceData;
let backupBytes;
let target;

beforeEach(async () => {
  ({ source, sourceData, backupBytes, target } = await createBackupSource());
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
