import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTIONS_NAME,
  getPhotoFileName,
  getRunFileName,
  MANIFEST_NAME,
} from './backupFormat';
import { createZipWriter } from './zipWriter';

/** Writes one backup to `file`. It is a valid ZIP file only after `finishBackup` resolves. */
export function createBackupWriter(file) {
  const zipWriter = createZipWriter(file);
  let runFileCount = 0;

  function addJson(name, value) {
    return zipWriter.addEntry(name, new TextEncoder().encode(JSON.stringify(value)));
  }

  async function addRuns(runs) {
    await addJson(getRunFileName(runFileCount), runs);
    runFileCount += 1;
  }

  function addPhotoFile(filePath, bytes) {
    return zipWriter.addEntry(getPhotoFileName(filePath), bytes);
  }

  async function finishBackup({ settings, scenarios, actions, reminders }) {
    await addJson(COLLECTIONS_NAME, {
      preferences: { language: settings.language, appearance: settings.appearance },
      scenarios,
      actions,
      // Request identifiers mean nothing to another device's scheduler.
      reminders: reminders.map((reminder) => ({ ...reminder, scheduledIds: [] })),
    });
    await addJson(MANIFEST_NAME, {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: Date.now(),
      runFileCount,
    });
    await zipWriter.writeCentralDirectory();
  }

  return { addPhotoFile, addRuns, finishBackup };
}
