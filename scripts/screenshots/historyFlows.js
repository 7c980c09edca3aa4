exports.historyFlows = {
  async history({ app, page, t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressKey('history.title', 'tab');
    await capture('history');
    await pressRow(`Leaving home, ${t('dates.yesterday')}`);
    await capture('entry-earlier');
    await app.press(t('photo.open', { title: 'Stove off' }));
    await capture('photo-viewer');
    await pressKey('common.close');
    await pressKey('entry.delete');
    await capture('dialog-delete-entry');
    await pressKey('common.cancel');
    await pressKey('common.back');
    await pressKey('calendar.open');
    await app.press('2026', 'radio');
    await capture('calendar');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /2026, / })
      .first()
      .click();
    await capture('history-jumped');
    await pressRow('Bedtime,');
    await capture('entry-photo-removed');
    await pressKey('common.back');
    await pressKey('history.search');
    await app.fill(t('history.search'), 'cafe');
    await capture('history-search');
    await app.fill(t('history.search'), 'zebra');
    await capture('history-search-empty');
  },

  async slowHistory({ app, t, capture, openSample, pressKey }) {
    await openSample('data=sample&storage=slow');
    await pressKey('history.title', 'tab');
    await capture('history-loading');
    await pressKey('history.search');
    await app.fill(t('history.search'), 'milk');
    await capture('history-searching');
  },

  async unreadableData({ app, t, capture, openSample, pressKey }) {
    await openSample('data=corruptRuns');
    await pressKey('history.title', 'tab');
    await capture('history-unreadable');
    await pressKey('scenarios.tab', 'tab');
    await app.press(t('scenarios.startNamed', { name: 'Leaving home' }));
    await capture('dialog-unreadable-run');
    await openSample('data=corruptCollection');
    await capture('recovery');
    await pressKey('recovery.continueWithout');
    await capture('dialog-recovery');
  },
};
