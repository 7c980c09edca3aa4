exports.scenarioFlows = {
  async firstLaunch({ app, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=empty');
    await captureState('welcome');
    await pressKey('welcome.start');
    await captureState('scenarios-empty');
    await pressKey('history.title', 'tab');
    await captureState('history-empty');
    await pressKey('scenarios.tab', 'tab');
    await pressKey('scenarios.create');
    await captureState('scenario-editor-new');
    await pressKey('common.save');
    await captureState('scenario-editor-error');
    await app.fill(t('scenarioEditor.name'), t('templates.bedtime.name'));
    await pressKey('common.back');
    await captureState('dialog-discard');
    await pressKey('discard.keepEditing');
    await pressKey('common.save');
    await captureState('scenario-detail-empty');
    await pressRow(t('reminders.title'));
    await captureState('reminders-empty');
  },

  async templates({ t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=empty');
    await pressKey('welcome.start');
    await pressKey('scenarios.create');
    await pressKey('scenarios.orTemplate');
    await captureState('templates');
    await pressRow(t('templates.leavingHome.name'));
    await captureState('template-preview');
    await pressKey('templatePreview.use');
    await pressKey('common.back');
    await captureState('scenarios-ready');
  },

  async scenarioDetail({ app, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await captureState('scenarios');
    await pressRow('Leaving home,');
    await captureState('scenario-detail');
    await pressKey('common.more');
    await captureState('scenario-menu');
    await pressKey('chooseActions.title');
    await app.press('Iron unplugged', 'checkbox');
    await captureState('choose-actions');
    await pressKey('common.back');
    await pressKey('common.edit');
    await captureState('scenario-editor');
    await pressKey('scenarioEditor.delete');
    await captureState('dialog-delete-scenario');
    await pressKey('common.cancel');
    await pressKey('common.back');
    await pressRow('Stove off');
    await captureState('action-editor');
    await pressKey('actionEditor.delete');
    await captureState('toast-undo');
    await pressKey('scenarioDetail.addAction');
    await app.fill(t('actionEditor.title'), 'x'.repeat(81));
    await pressKey('common.save');
    await captureState('action-editor-error');
  },

  async gestures({ app, page, captureState, openSample, pressRow }) {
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
      await captureState(stateName, { isPointerDown: true });
      await page.mouse.up();
      await page.waitForTimeout(1000);
    }
  },

  async actionList({ app, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressRow('Bedtime,');
    await pressKey('actionList.title');
    await captureState('action-list-empty');
    await app.fill(
      t('actionList.label'),
      `- [x] Passport\n2) Charger\n• ${'very long '.repeat(9)}`,
    );
    await app.press('Charger', 'checkbox');
    await captureState('action-list');
  },

  async longContent({ t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=long');
    await captureState('long-scenarios');
    await pressRow('Cerrar la casa');
    await captureState('long-scenario-detail');
    await pressRow(t('summary.resume'));
    await captureState('long-run');
    await pressKey('common.back');
    await pressRow(t('history.title'));
    await captureState('long-history');
    await pressRow(
      `Cerrar la casa de los abuelos antes de las vacaciones largas, ${t('dates.yesterday')}`,
    );
    await captureState('long-entry');
  },
};
