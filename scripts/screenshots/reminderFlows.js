exports.reminderFlows = {
  async reminders({ app, page, t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressRow('Leaving home,');
    await pressRow(t('reminders.title'));
    await captureState('reminders');
    await pressKey('reminders.add');
    await captureState('reminder-editor-weekly');
    await pressKey('reminderEditor.interval', 'radio');
    await captureState('reminder-editor-interval');
    await pressKey('reminderEditor.oneTime', 'radio');
    await pressRow(t('reminderEditor.date'));
    await app.fillPicker('date', '2027-01-01');
    await pressRow(t('reminderEditor.date'));
    await pressKey('common.save');
    await captureState('reminder-editor-error');
    await pressKey('common.back');
    await pressKey('discard.confirm');
    await pressRow('8:00');
    await pressKey('reminderEditor.delete');
    await captureState('dialog-delete-reminder');
    await pressKey('common.cancel');
    await page.clock.fastForward('03:00:00');
    await page.getByTestId('notificationBanner').waitFor();
    await captureState('notification-banner');
  },

  async notificationsOff({ t, captureState, openSample, pressKey, pressRow }) {
    await openSample('data=empty&notifications=denied&exactAlarm=available');
    await pressKey('welcome.start');
    await pressRow(t('templates.bedtime.name'));
    await pressKey('templatePreview.use');
    await pressRow(t('reminders.title'));
    await pressKey('reminders.add');
    await pressKey('common.save');
    await captureState('dialog-exact-alarm');
    await pressKey('exactAlarm.notNow');
    await captureState('reminders-not-delivered');
    await pressKey('common.back');
    await captureState('scenario-detail-not-delivered');
    await pressKey('common.back');
    await pressKey('settings.title', 'tab');
    await captureState('settings-notifications-off');
  },
};
