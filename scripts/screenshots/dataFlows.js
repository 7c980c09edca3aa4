exports.dataFlows = {
  async settings({ app, t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressKey('settings.title', 'tab');
    await capture('settings');
    await pressRow(t('settings.appearance'));
    await capture('appearance');
    await pressKey('common.back');
    await pressRow(t('retention.title'));
    await capture('retention');
    await app.press(t('retention.periods.7'), 'radio');
    await capture('dialog-retention');
    await pressKey('common.cancel');
    await pressKey('common.back');
    await pressKey('about.title');
    await capture('about');
    await pressRow(t('about.assets.icons', { name: 'Lucide' }));
    await capture('license');
    await pressKey('common.back');
    await pressKey('common.back');
    await pressKey('settings.deleteAll');
    await capture('dialog-delete-all');
    await pressKey('settings.deleteAllConfirm');
    await capture('toast-deleted-all');
  },

  async retentionAfterGap({ app, page, t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=sample&notifications=denied');
    await pressKey('settings.title', 'tab');
    await pressRow(t('retention.title'));
    await app.press(t('retention.periods.30'), 'radio');
    await page.getByRole('radio', { name: t('retention.periods.30'), checked: true }).waitFor();
    await page.clock.setSystemTime('2028-03-01T12:00');
    await openSample('notifications=denied');
    await capture('dialog-retention-gap');
  },

  async renderError({ page, t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressKey('settings.title', 'tab');
    // The next screen formats a size with this method.
    await page.evaluate('Number.prototype.toLocaleString = null');
    await pressRow(t('retention.title'));
    await capture('recovery-render-error');
  },

  async backup({ app, t, capture, openSample, pressKey }) {
    await openSample('data=sample');
    await pressKey('settings.title', 'tab');
    await pressKey('backup.title');
    await capture('backup');
    const backupPath = await app.downloadFile(t('backup.save'));
    await capture('backup-ready');

    await openSample('data=empty');
    await pressKey('restore.heading');
    const textFile = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('notes') };
    await app.chooseFile(t('restore.choose'), textFile);
    await capture('restore-error');
    await app.chooseFile(t('restore.choose'), backupPath);
    await app.getControl(t('restore.confirm')).waitFor();
    await capture('restore-preview');
    await pressKey('restore.confirm');
    await app.getText(t('restore.complete')).waitFor();
    await capture('restore-complete');
  },

  async backupProblems({ capture, openSample, pressKey }) {
    for (const [fault, stateName] of [
      ['slow', 'backup-progress'],
      ['full', 'backup-no-space'],
    ]) {
      await openSample(`data=sample&storage=${fault}`);
      await pressKey('settings.title', 'tab');
      await pressKey('backup.title');
      await pressKey('backup.save');
      await capture(stateName);
    }
  },
};
