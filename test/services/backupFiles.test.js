import { File, Paths } from 'expo-file-system';

import { backupFiles } from '../../services/backupFiles';
import { nativeModules } from '../support/nativeModules';

async function createBackupFile() {
  const file = await backupFiles.createFile('backup.zip');
  await file.write(Uint8Array.of(1, 2));
  await file.write(Uint8Array.of(3, 4));
  await file.close();
  return new File(file.uri);
}

async function pickFile(file) {
  nativeModules.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri }],
  });
  return backupFiles.pickFile();
}

test('appends each write to a file in the cache', async () => {
  const file = await createBackupFile();

  expect(file.uri).toBe(`${Paths.cache.uri}Backups/backup.zip`);
  expect(await file.bytes()).toEqual(Uint8Array.of(1, 2, 3, 4));
});

test('reads a picked file at any offset', async () => {
  const pickedFile = await pickFile(await createBackupFile());

  expect([pickedFile.size, await pickedFile.read(2, 2), await pickedFile.read(0, 1)]).toEqual([
    4,
    Uint8Array.of(3, 4),
    Uint8Array.of(1),
  ]);
});

test('deletes the picker’s copy when the file is closed', async () => {
  const file = await createBackupFile();

  await (await pickFile(file)).close();

  expect(file.exists).toBe(false);
});

test('resolves to null when the picker is cancelled', async () => {
  expect(await backupFiles.pickFile()).toBeNull();
});

test('lets the user pick a file of any type', async () => {
  await backupFiles.pickFile();

  expect(nativeModules.ExpoDocumentPicker.getDocumentAsync.mock.lastCall[0].type).toEqual(['*/*']);
});

test('shares a file as a ZIP archive', async () => {
  await backupFiles.shareFile('file:///backup.zip');

  expect(nativeModules.ExpoSharing.shareAsync).toHaveBeenCalledWith('file:///backup.zip', {
    mimeType: 'application/zip',
    UTI: 'public.zip-archive',
  });
});

test('clearCache deletes the backups', async () => {
  const file = await createBackupFile();

  await backupFiles.clearCache();

  expect(file.exists).toBe(false);
});
