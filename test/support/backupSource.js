import { DAY_MS } from '../../constants/time';
import { advanceClock } from './clock';
import { createPhotoAction, launchSession, readUserData } from './session';

export const PHOTO_BYTES = Buffer.from('the first photo');

/** Returns a session with three runs and two photos, its data and backup, and an empty session. */
export async function createBackupSource() {
  const source = await launchSession();
  const scenarioId = await source.addScenario('Leaving home', [createPhotoAction('Stove'), 'Keys']);
  await source.addReminder(scenarioId, { kind: 'weekly', weekdays: [2] });
  await source.operations.setLanguage('es');
  await source.completeRun(scenarioId, { photoBytes: PHOTO_BYTES });
  advanceClock(10 * DAY_MS);
  await source.completeRun(scenarioId, { notes: 'all good' });
  await source.completeRun(await source.addScenario('Bedtime'));
  const sourceData = await readUserData(source);
  const [backupBytes] = await source.createBackupFiles();
  const target = await launchSession();
  return { source, scenarioId, sourceData, backupBytes, target };
}
