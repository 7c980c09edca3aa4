import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../constants/time';
import { darkColors } from '../../styles/tokens';
import {
  advanceTime,
  changeAppState,
  expectText,
  getControl,
  launchApp,
  launchWithScenario,
  openTab,
  pressControl,
  readStoredValue,
  restartApp,
  runWithTimers,
  setUpPhone,
} from '../support/app';
import { advanceClock } from '../support/clock';
import { createPhotoAction } from '../support/session';

describe('settings', () => {
  test('the language is kept after a restart', async () => {
    const { device } = await openTab('Settings');
    await pressControl('Español', 'radio');

    await restartApp(device);

    expectText('Tus rutinas');
  });

  test('Dark applies to the app and to native views', async () => {
    const { device } = await openTab('Settings');
    await pressControl('Appearance, System');

    await pressControl('Dark', 'radio');

    expect(screen.getByText('Appearance')).toHaveStyle({ color: darkColors.text });
    expect(device.listCalls('systemSettings.setAppearance').at(-1)).toEqual(['dark']);
  });

  test('the notification status follows the permission', async () => {
    const { device } = await openTab('Settings');
    expect(getControl('Notifications, Allowed')).toBeOnTheScreen();
    device.notifications.permission = { isGranted: false, canRequest: false };

    await changeAppState('active');

    expect(getControl('Notifications, Off')).toBeOnTheScreen();
  });

  test.each([
    [/^Notifications/, 'systemSettings.openAppSettings'],
    [/^Reminders on time/, 'systemSettings.openExactAlarmSettings'],
  ])('the row %s calls %s', async (rowName, callName) => {
    const { device } = await openTab('Settings', { phone: { hasExactAlarmSetting: true } });

    await pressControl(rowName);

    expect(device.listCalls(callName)).toHaveLength(1);
  });

  test('Delete all data deletes nothing unless it is confirmed', async () => {
    const { device } = await openTab('Settings');

    await pressControl('Delete all data');
    await pressControl('Cancel');

    expect(readStoredValue(device, 'scenarios')).toHaveLength(1);
  });

  test('an interrupted Delete all data offers Retry, which completes it', async () => {
    const { device } = await openTab('Settings');
    device.failCalls('storage.remove');
    await pressControl('Delete all data');
    await pressControl('Delete all');
    expectText(/^Deleting all data has not finished/);
    device.clearFaults();

    await pressControl('Retry');

    expectText('No routines yet');
  });

  test('About shows a licence in full', async () => {
    await openTab('Settings');
    await pressControl('About Listalma');

    await pressControl(/^Font: Figtree/);

    expectText(/SIL OPEN FONT LICENSE/);
  });
});

/** Two entries with a photo each: one of 20 days ago and one of today. */
const withTwoPhotos = {
  actions: [createPhotoAction('Stove off')],
  async prepare(session, scenarioId) {
    await session.completeRun(scenarioId, { notes: 'old' });
    advanceClock(20 * DAY_MS);
    await session.completeRun(scenarioId);
  },
};

describe('Keep photos', () => {
  test('shows the space that photos use', async () => {
    await openTab('Settings', withTwoPhotos);

    await pressControl('Keep photos, Always');

    expectText('2 photos use 1 kB');
  });

  test('a shorter period says how many photos it deletes, and labels them as removed', async () => {
    await openTab('Settings', withTwoPhotos);
    await pressControl('Keep photos, Always');

    await pressControl('7 days', 'radio');
    expectText('Delete 1 photo?');
    await pressControl('Delete');

    await pressControl('Back');
    await pressControl('History', 'tab');
    await pressControl(/“old”/);
    expectText('Photo removed from this phone');
  });

  test('asks at launch after a gap longer than the period', async () => {
    const { device } = await launchWithScenario({
      ...withTwoPhotos,
      async prepare(session, scenarioId) {
        await withTwoPhotos.prepare(session, scenarioId);
        await runWithTimers(session.operations.setPhotoRetention(30, async () => true));
        advanceClock(365 * DAY_MS);
      },
    });
    expectText(/^This phone says today is Sunday, January 30, 2028/);

    await pressControl('Keep for now');

    expect(device.photos.size).toBe(4);
  });
});

describe('backup and restore', () => {
  async function openBackup() {
    const { device } = await openTab('Settings', withTwoPhotos);
    await pressControl('Backup and restore');
    return device;
  }

  async function openRestore(transformBytes = (bytes) => bytes) {
    const source = await setUpPhone();
    await withTwoPhotos.prepare(
      source,
      await source.addScenario('Leaving home', withTwoPhotos.actions),
    );
    const [bytes] = await runWithTimers(source.createBackupFiles());
    const { device } = await setUpPhone({ fileToPick: transformBytes(bytes) });
    await launchApp(device);
    await pressControl('Restore a backup');
    await pressControl('Choose a file');
    return device;
  }

  test('shows the estimated size and who can read the file', async () => {
    await openBackup();

    expectText(/^About \d kB$/);
    expectText(/Anyone who has the file can read it/);
  });

  test('opens the share sheet without claiming that the file was saved', async () => {
    const device = await openBackup();

    await pressControl('Save a backup');

    expect(device.sharedFiles).toHaveLength(1);
    expectText(/It is a backup only once you save it/);
  });

  test('leaves out the photos on request', async () => {
    const device = await openBackup();

    await pressControl('Include photos', 'switch');
    await pressControl('Save a backup');

    expect(device.sharedFiles[0].includes('photos/')).toBe(false);
  });

  test('Cancel stops a backup and shares nothing', async () => {
    const device = await openBackup();
    device.onCall = (name) =>
      name === 'photoFiles.read' && new Promise((resolve) => setTimeout(resolve, 1000));
    await pressControl('Save a backup');

    await pressControl('Cancel');
    await advanceTime(5000);

    expect(getControl('Save a backup')).toBeEnabled();
    expect([...device.sharedFiles, ...device.backupCache.keys()]).toEqual([]);
  });

  test('says when a backup does not fit', async () => {
    const device = await openBackup();
    device.freeSpace = 0;

    await pressControl('Save a backup');

    expectText(/^There is not enough free space/);
  });

  test('shows what a file holds before it restores', async () => {
    const device = await openRestore();

    expect(screen.getAllByText('2 in the file · 2 to add')).toHaveLength(2);
    expect(readStoredValue(device, 'scenarios')).toEqual([]);
  });

  test('shows the restored scenarios', async () => {
    await openRestore();

    await pressControl('Restore');
    await pressControl('Go to your scenarios');

    expect(getControl(/^Leaving home, 1 action · Done at/)).toBeOnTheScreen();
  });

  test('names the cause for a truncated file, and closes it', async () => {
    const device = await openRestore((bytes) => bytes.subarray(0, 500));

    expectText(/^This file is incomplete/);
    expect(device.listCalls('backupFiles.close')).toHaveLength(1);
  });
});
