exports.reminderFlows = {
  async reminders({ app, page, t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=sample');
    await pressRow('Leaving home,');
    await pressRow(t('reminders.title'));
    await capture('reminders');
    await pressKey('reminders.add');
    await capture('reminder-editor-weekly');
    await pressKey('reminderEditor.interval', 'radio');
    await capture('reminder-editor-interval');
    await pressKey('reminderEditor.oneTime', 'radio');
    await pressRow(t('reminderEditor.date'));
    await app.fillPicker('date', '2027-01-01');
    await pressRow(t('reminderEditor.date'));
    await pressKey('common.save');
    await capture('reminder-editor-error');
    await pressKey('common.back');
    await pressKey('discard.confirm');
    await pressRow('8:00');
    await pressKey('reminderEditor.delete');
    await capture('dialog-delete-reminder');
    await pressKey('common.cancel');
    await page.clock.fastForward('03:00:00');
    await page.getByTestId('notificationBanner').waitFor();
    await capture('notification-banner');
  },

  async notificationsOff({ t, capture, openSample, pressKey, pressRow }) {
    await openSample('data=empty&notifications=denied&exactAlarm=available');
    await pressKey('welcome.start');
    await pressRow(t('templates.bedtime.name'));
    await pressKey('templatePreview.use');
    await pressRow(t('reminders.title'));
    await pressKey('reminders.add');
    await pressKey('common.save');
    await capture('dialog-exact-alarm');
    await pressKey('exactAlarm.notNow');
    await capture('reminders-not-delivered');
    await pressKey('common.back');
    await capture('scenario-detail-not-delivered');
    await pressKey('common.back');
    await pressKey('settings.title', 'tab');
    await capture('settings-notifications-off');
  },
};
