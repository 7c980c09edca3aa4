import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  changeAppState,
  expectText,
  getControl,
  launchWithScenario,
  openRun,
  photographItem,
  pressAtOnce,
  pressControl,
  restartApp,
} from '../support/app';
import { createPhotoAction } from '../support/session';

const withPhotoAction = { actions: [createPhotoAction('Stove off')] };
const withTakenPhoto = { ...withPhotoAction, prepare: (session, id) => session.startRun(id) };

async function openCamera(phone) {
  const { device } = await openRun({ ...withPhotoAction, phone });
  await pressControl('Stove off', 'checkbox');
  return device;
}

describe('camera', () => {
  test('closing it after a shot leaves the item unchecked', async () => {
    await openCamera();
    await pressControl('Take photo');

    await pressControl('Close');

    expect(getControl('Stove off', 'checkbox')).not.toBeChecked();
  });

  test('the torch turns on', async () => {
    await openCamera();

    await pressControl('Torch', 'switch');

    expect(screen.getByTestId('cameraPreview')).toHaveProp('isTorchOn', true);
  });

  test('a double tap on the shutter takes one shot', async () => {
    const device = await openCamera();

    await pressAtOnce([getControl('Take photo'), getControl('Take photo')]);

    expect(device.captures.size).toBe(1);
  });

  test('a double tap on Use saves one photo and its thumbnail', async () => {
    const device = await openCamera();
    await pressControl('Take photo');

    await pressAtOnce([getControl('Use'), getControl('Use')]);

    expect(device.photos.size).toBe(2);
  });

  test('accepting a photo plays a haptic tap', async () => {
    const { device } = await openRun(withPhotoAction);

    await photographItem('Stove off');

    expect(device.listCalls('haptics.playTap')).toHaveLength(1);
  });

  test('full storage shows a toast and leaves the item unchecked', async () => {
    const device = await openCamera();
    device.failCalls('photoFiles.write');
    await pressControl('Take photo');

    await pressControl('Use');
    expectText(/^The photo was not saved/);

    await pressControl('Close');
    expect(getControl('Stove off', 'checkbox')).not.toBeChecked();
  });

  test('a capture that never settles ends with an error', async () => {
    const device = await openCamera();
    device.takePicture = () => new Promise(() => {});

    await pressControl('Take photo');
    await advanceTime(15_000);

    expectText(/^No photo was taken/);
  });

  test('Retry starts a camera that was unavailable', async () => {
    const device = await openCamera({ isCameraAvailable: false });
    expectText('The camera did not start');
    device.isCameraAvailable = true;

    await pressControl('Retry');

    expect(getControl('Take photo')).toBeEnabled();
  });

  test('Open settings opens the system settings', async () => {
    const device = await openCamera({ hasCameraPermission: false });

    await pressControl('Open settings');

    expect(device.listCalls('systemSettings.openAppSettings')).toHaveLength(1);
  });

  test('it starts when the user returns with the permission', async () => {
    const device = await openCamera({ hasCameraPermission: false });
    device.hasCameraPermission = true;

    await changeAppState('active');

    expect(getControl('Take photo')).toBeEnabled();
  });
});

describe('photo files', () => {
  test('unchecking asks first, and keeps the photo if the user declines', async () => {
    const { device } = await openRun(withTakenPhoto);

    await pressControl('Stove off', 'checkbox');
    await pressControl('Keep photo');

    expect(getControl('Stove off', 'checkbox')).toBeChecked();
    expect(device.photos.size).toBe(2);
  });

  test('none remains after retakes, an uncheck, another shot and Abandon', async () => {
    const device = await openCamera();
    for (const name of ['Take photo', 'Retake', 'Take photo', 'Retake', 'Take photo', 'Use'])
      await pressControl(name);
    await pressControl('Stove off', 'checkbox');
    await pressControl('Delete photo');
    await photographItem('Stove off');

    await pressControl('Abandon');
    await pressControl('Abandon');

    expect([...device.photos.keys(), ...device.captures.keys()]).toEqual([]);
  });

  test('none remains after a kill between the file write and the record write', async () => {
    const device = await openCamera();
    await pressControl('Take photo');
    device.onCall = (name, key) =>
      name === 'storage.write' && key.startsWith('activeRun:') && device.killProcess();
    await pressControl('Use');
    expect(device.photos.size).toBe(2);
    device.clearFaults();

    await restartApp(device);

    expect([...device.photos.keys(), ...device.captures.keys()]).toEqual([]);
  });

  test('a photo opens, and is deleted with its entry, after the document directory moves', async () => {
    const { device } = await launchWithScenario({
      ...withPhotoAction,
      async prepare(session, scenarioId) {
        await session.completeRun(scenarioId);
        session.device.documentDirectory = 'file:///container-2';
      },
    });
    await pressControl('View');
    await pressControl('Open the photo of Stove off');
    expect(getControl('Stove off', 'img').props.source.uri).toMatch(/^file:\/\/\/container-2\//);

    await pressControl('Close');
    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(device.photos.size).toBe(0);
  });
});

describe('viewer', () => {
  test('opens from a thumbnail of the run, with the action and time', async () => {
    await openRun(withTakenPhoto);

    await pressControl('Open the photo of Stove off');

    expectText('Stove off');
    expectText('Today at 8:12 AM');
  });

  test('moves to the next photo', async () => {
    await openRun({
      ...withTakenPhoto,
      actions: ['Stove off', 'Door locked'].map(createPhotoAction),
    });
    await pressControl('Open the photo of Stove off');

    await pressControl('Next photo');

    expectText('2 of 2');
    expectText('Door locked');
  });
});
