exports.historyFlows = {
  async history({ app, page, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressKey('history.title', 'tab');
    await captureState('history');
    await pressRow(`Leaving home, ${t('dates.yesterday')}`);
    await captureState('entry-earlier');
    await app.press(t('photo.open', { title: 'Stove off' }));
    await captureState('photo-viewer');
    await pressKey('common.close');
    await pressKey('entry.delete');
    await captureState('dialog-delete-entry');
    await pressKey('common.cancel');
    await pressKey('common.back');
    await pressKey('calendar.open');
    await app.press('2026', 'radio');
    await captureState('calendar');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /2026, / })
      .first()
      .click();
    await captureState('history-jumped');
    await pressRow('Bedtime,');
    await captureState('entry-photo-removed');
    await pressKey('common.back');
    await pressKey('history.search');
    await app.fill(t('history.search'), 'cafe');
    await captureState('history-search');
    await app.fill(t('history.search'), 'zebra');
    await captureState('history-search-empty');
  },

  async slowHistory({ app, t, captureState, openSample, pressKey }) {
    await openSample('data=sample&storage=slow');
    await pressKey('history.title', 'tab');
    await captureState('history-loading');
    await pressKey('history.search');
    await app.fill(t('history.search'), 'milk');
    await captureState('history-searching');
  },

  async unreadableData({ app, t, captureState, openSample, pressKey }) {
    await openSample('data=corruptRuns');
    await pressKey('history.title', 'tab');
    await captureState('history-unreadable');
    await pressKey('scenarios.tab', 'tab');
    await app.press(t('scenarios.startNamed', { name: 'Leaving home' }));
    await captureState('dialog-unreadable-run');
    await openSample('data=corruptCollection');
    await captureState('recovery');
    await pressKey('recovery.continueWithout');
    await captureState('dialog-recovery');
  },
};
