exports.dataFlows = {
  async settings({ app, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressKey('settings.title', 'tab');
    await captureState('settings');
    await pressRow(t('settings.appearance'));
    await captureState('appearance');
    await pressKey('common.back');
    await pressRow(t('retention.title'));
    await captureState('retention');
    await app.press(t('retention.periods.7'), 'radio');
    await captureState('dialog-retention');
    await pressKey('common.cancel');
    await pressKey('common.back');
    await pressKey('about.title');
    await captureState('about');
    await pressRow(t('about.assets.icons', { name: 'Lucide' }));
    await captureState('license');
    await pressKey('common.back');
    await pressKey('common.back');
    await pressKey('settings.deleteAll');
    await captureState('dialog-delete-all');
    await pressKey('settings.deleteAllConfirm');
    await captureState('toast-deleted-all');
  },

  async retentionAfterGap({ app, page, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=sample&notifications=denied');
    await pressKey('settings.title', 'tab');
    await pressRow(t('retention.title'));
    await app.press(t('retention.periods.30'), 'radio');
    await page.getByRole('radio', { name: t('retention.periods.30'), checked: true }).waitFor();
    await page.clock.setSystemTime('2028-03-01T12:00');
    await openSample('notifications=denied');
    await captureState('dialog-retention-gap');
  },

  async renderError({ page, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressKey('settings.title', 'tab');
    // The next screen formats a size with this method.
    await page.evaluate('Number.prototype.toLocaleString = null');
    await pressRow(t('retention.title'));
    await captureState('recovery-render-error');
  },

  async backup({ app, t, captureState, openSample, pressKey }) {
    await openSample('data=sample');
    await pressKey('settings.title', 'tab');
    await pressKey('backup.title');
    await captureState('backup');
    const backupPath = await app.downloadFile(t('backup.save'));
    await captureState('backup-ready');

    await openSample('data=empty');
    await pressKey('restore.heading');
    const textFile = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') };
    await app.chooseFile(t('restore.choose'), textFile);
    await captureState('restore-error');
    await app.chooseFile(t('restore.choose'), backupPath);
    await app.getControl(t('restore.confirm')).waitFor();
    await captureState('restore-preview');
    await pressKey('restore.confirm');
    await app.getText(t('restore.complete')).waitFor();
    await captureState('restore-complete');
  },

  async backupProblems({ captureState, openSample, pressKey }) {
    for (const [fault, stateName] of [
      ['slow', 'backup-progress'],
      ['full', 'backup-no-space'],
    ]) {
      await openSample(`data=sample&storage=${fault}`);
      await pressKey('settings.title', 'tab');
      await pressKey('backup.title');
      await pressKey('backup.save');
      await captureState(stateName);
    }
  },
};
