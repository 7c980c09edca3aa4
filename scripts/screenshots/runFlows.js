const DAY_MS = 86_400_000;

async function openCamera({ app, openSample, pressKey }, query) {
  await openSample(`data=sample&${query}`);
  await pressKey('summary.resume');
  await app.press('Front door locked', 'checkbox');
}

exports.runFlows = {
  async run({ app, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressRow('Leaving home,');
    await pressKey('common.startRun');
    await captureState('dialog-run-exists');
    await pressKey('runPrompt.resume');
    await captureState('run');
    await pressKey('run.abandon');
    await captureState('dialog-abandon');
    await pressKey('run.keepRun');
    await app.press('Stove off', 'checkbox');
    await captureState('dialog-uncheck-photo');
    await pressKey('run.keepPhoto');
    await pressKey('run.editItems');
    await app.getControl(t('run.addItem')).scrollIntoViewIfNeeded();
    await captureState('run-editing');
    await pressKey('common.done');
    await app.press('Windows closed', 'checkbox');
    await app.press('Front door locked', 'checkbox');
    await captureState('camera');
    await pressKey('camera.shutter');
    await captureState('camera-review');
    await pressKey('camera.use');
    await app.fill(t('run.notes'), 'all good');
    await captureState('run-complete');
    await pressKey('run.finish');
    await captureState('entry');
    await pressKey('common.back');
    await captureState('scenario-detail-done');
    await pressKey('common.back');
    await captureState('scenarios-done');
  },

  async earlierRun({ app, page, t, captureState, openSample, pressKey }) {
    await openSample('data=sample&notifications=denied');
    await app.press(t('scenarios.startNamed', { name: 'Weekend trip' }));
    for (const title of ['Passport', 'Charger', 'Medication']) await app.press(title, 'checkbox');
    await app.getControl(t('run.finish')).waitFor();
    await page.clock.fastForward(2 * DAY_MS);
    await openSample('notifications=denied');
    await captureState('scenarios-earlier-run');
    await pressKey('summary.resume');
    await captureState('dialog-earlier-run');
    await pressKey('runPrompt.resume');
    await captureState('run-earlier');
  },

  async cameraProblems(tools) {
    await openCamera(tools, 'camera=denied');
    await tools.captureState('camera-denied');
    await openCamera(tools, 'camera=unavailable');
    await tools.captureState('camera-unavailable');
    await openCamera(tools, 'storage=full');
    await tools.pressKey('camera.shutter');
    await tools.pressKey('camera.use');
    await tools.captureState('camera-storage-full');
  },

  async failedWrite({ app, captureState, openSample, pressKey }) {
    await openSample('data=sample&storage=failing');
    await pressKey('summary.resume');
    await app.press('Windows closed', 'checkbox');
    await captureState('toast-save-failed');
  },
};
