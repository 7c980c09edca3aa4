exports.scenarioFlows = {
  async firstLaunch({ app, t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=empty');
    await capture('welcome');
    await pressKey('welcome.start');
    await capture('scenarios-empty');
    await pressKey('history.title', 'tab');
    await capture('history-empty');
    await pressKey('scenarios.tab', 'tab');
    await pressKey('scenarios.create');
    await capture('scenario-editor-new');
    await pressKey('common.save');
    await capture('scenario-editor-error');
    await app.fill(t('scenarioEditor.name'), t('templates.bedtime.name'));
    await pressKey('common.back');
    await capture('dialog-discard');
    await pressKey('discard.keepEditing');
    await pressKey('common.save');
    await capture('scenario-detail-empty');
    await pressRow(t('reminders.title'));
    await capture('reminders-empty');
  },

  async templates({ t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=empty');
    await pressKey('welcome.start');
    await pressKey('scenarios.create');
    await pressKey('scenarios.orTemplate');
    await capture('templates');
    await pressRow(t('templates.leavingHome.name'));
    await capture('template-preview');
    await pressKey('templatePreview.use');
    await pressKey('common.back');
    await capture('scenarios-ready');
  },

  async scenarioDetail({ app, t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await capture('scenarios');
    await pressRow('Leaving home,');
    await capture('scenario-detail');
    await pressKey('common.more');
    await capture('scenario-menu');
    await pressKey('chooseActions.title');
    await app.press('Iron unplugged', 'checkbox');
    await capture('choose-actions');
    await pressKey('common.back');
    await pressKey('common.edit');
    await capture('scenario-editor');
    await pressKey('scenarioEditor.delete');
    await capture('dialog-delete-scenario');
    await pressKey('common.cancel');
    await pressKey('common.back');
    await pressRow('Stove off');
    await capture('action-editor');
    await pressKey('actionEditor.delete');
    await capture('toast-undo');
    await pressKey('scenarioDetail.addAction');
    await app.fill(t('actionEditor.title'), 'x'.repeat(81));
    await pressKey('common.save');
    await capture('action-editor-error');
  },

  async gestures({ app, page, capture, openSample, pressRow }) {
    await openSample('data=sample');
    await pressRow('Bedtime,');
    for (const [stateName, holdMs, offsetX, offsetY] of [
      ['action-swiping', 0, -70, 0],
      ['action-dragging', 600, 0, -45],
    ]) {
      const row = app.getControl('Lights off');
      await row.hover();
      const { x, y, width, height } = await row.boundingBox();
      await page.mouse.down();
      await page.waitForTimeout(holdMs);
      await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 10 });
      await capture(stateName, { isPointerDown: true });
      await page.mouse.up();
      await page.waitForTimeout(1000);
    }
  },

  async actionList({ app, t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressRow('Bedtime,');
    await pressKey('actionList.title');
    await capture('action-list-empty');
    await app.fill(
      t('actionList.label'),
      `- [x] Passport\n2) Charger\n• ${'very long '.repeat(9)}`,
    );
    await app.press('Charger', 'checkbox');
    await capture('action-list');
  },

  async longContent({ t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=long');
    await capture('long-scenarios');
    await pressRow('Cerrar la casa');
    await capture('long-scenario-detail');
    await pressRow(t('summary.resume'));
    await capture('long-run');
    await pressKey('common.back');
    await pressRow(t('history.title'));
    await capture('long-history');
    await pressRow(
      `Cerrar la casa de los abuelos antes de las vacaciones largas, ${t('dates.yesterday')}`,
    );
    await capture('long-entry');
  },
};
