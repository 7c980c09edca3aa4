const { expect, test } = require('./previewTest');
const {
  createScenario,
  listScheduledRequests,
  listStoredKeys,
  photographItem,
} = require('./steps');

const WRITE_DELAY_MS = 1000;

test('1: creates a first scenario', async ({ app }) => {
  await createScenario(app);

  await app.press('Back');

  await expect(app.getControl('Leaving home, 0 actions · Not run yet')).toBeVisible();
  await expect(app.getText('No routines yet')).toHaveCount(0);
});

test('2: blocks Start run without actions', async ({ app }) => {
  await createScenario(app);

  await expect(app.getControl('Start run')).toBeDisabled();
  await expect(app.getText('Add an action to start a run.')).toBeVisible();
});

test('3: keeps a dragged order after a restart', async ({ app, page }) => {
  await createScenario(app, { actionTitles: ['A', 'B', 'C'] });

  await app.dragAbove(app.getControl('C'), app.getControl('A'));
  await expect(app.getControl(/^[ABC]$/)).toHaveText(['C', 'A', 'B']);
  await page.waitForTimeout(WRITE_DELAY_MS);
  await page.reload();
  await app.press(/^Leaving home, 3/);

  await expect(app.getControl(/^[ABC]$/)).toHaveText(['C', 'A', 'B']);
});

test('4: checks a photo action once its photo is accepted', async ({ app }) => {
  await createScenario(app, { photoTitle: 'Stove off' });
  await app.press('Start run');

  await photographItem(app, 'Stove off');

  await expect(app.getThumbnails()).toHaveCount(1);
});

test('5: explains a denied camera permission and leaves the run unfinished', async ({ app }) => {
  await createScenario(app, { photoTitle: 'Stove off', query: 'camera=denied' });
  await app.press('Start run');

  await app.press('Stove off', 'checkbox');
  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getControl('Open settings')).toBeVisible();

  await app.press('Close');
  await expect(app.getControl('Stove off', 'checkbox')).not.toBeChecked();
  await expect(app.getControl(/^Finish/)).toBeDisabled();
});

test('6: writes a finished run to the top of History, and keeps it after a restart', async ({
  app,
  page,
}) => {
  await app.open('data=sample');
  await app.press('Resume run');
  await app.press('Windows closed', 'checkbox');
  await photographItem(app, 'Front door locked');
  await app.fill('Notes', 'all good');

  await app.press('Finish');
  await expect(app.getText('Finished')).toBeVisible();
  await page.reload();
  await app.press('History', 'tab');
  await expect(app.getControl(/AM, |PM, /).first()).toHaveAccessibleName(/^Leaving home, today/);
  await app.press(/^Leaving home, today/);

  await expect(app.getText('all good')).toBeVisible();
  await expect(app.getText(/^8:1\d\sAM$/).first()).toBeVisible();
  await expect(
    app.getControl('Open the photo of Front door locked').locator('img'),
  ).toHaveJSProperty('naturalHeight', 1600);
});

test('7: keeps a history entry as a snapshot', async ({ app }) => {
  await app.open('data=sample');
  await app.press(/^Bedtime, 4/);
  await app.press('Edit');
  await app.fill('Name', 'Night');
  await app.press('Save');
  await app.swipeLeft(app.getControl('Alarm set'));
  await expect(app.getText('3 actions')).toBeVisible();

  await app.press('History');
  await app.press(/^Bedtime, yesterday/);

  await expect(app.getControl('Bedtime', 'heading')).toBeVisible();
  await expect(app.getText('Alarm set')).toBeVisible();
});

test('8: delivers a weekly reminder whose tap opens Scenario detail', async ({ app, page }) => {
  await createScenario(app);
  await app.press(/^Reminders/);
  await app.press('Add reminder');
  await app.press('Sunday', 'checkbox');
  await app.press(/^Time, /);
  await app.fillPicker('time', '08:14');
  await app.press('Save');
  await expect.poll(() => listScheduledRequests(page)).toHaveLength(6);

  await page.clock.fastForward('02:00');
  await page.getByTestId('notificationBanner').getByText('Leaving home').click();

  await expect(app.getControl('Add action')).toBeVisible();
});

test('9: refuses a one-time reminder in the past', async ({ app }) => {
  await createScenario(app);
  await app.press(/^Reminders/);
  await app.press('Add reminder');
  await app.press('One-time', 'radio');
  await app.press(/^Date, /);
  await app.fillPicker('date', '2027-01-09');

  await app.press('Save');
  await expect(app.getText('Choose a date and time in the future.')).toBeVisible();

  await app.press('Back');
  await app.press('Discard');
  await expect(app.getText('No reminders')).toBeVisible();
});

test('10: resumes a run after the app is killed', async ({ app, page }) => {
  await createScenario(app, { actionTitles: ['A', 'B', 'C'] });
  await app.press('Start run');
  await app.press('A', 'checkbox');
  await expect(app.getText('1 / 3')).toBeVisible();

  await page.reload();
  await app.press('Resume Leaving home');

  await expect(app.getText('1 / 3')).toBeVisible();
});

test('11: deletes all data', async ({ app, page }) => {
  await app.open('data=sample');
  await app.press('Settings', 'tab');
  await expect.poll(() => listScheduledRequests(page)).not.toEqual([]);

  await app.press('Delete all data');
  await app.press('Delete all');

  await app.press('Scenarios', 'tab');
  await expect(app.getText('No routines yet')).toBeVisible();
  await app.press('History', 'tab');
  await expect(app.getText('Completed routines will appear here.')).toBeVisible();
  expect(await listScheduledRequests(page)).toEqual([]);
  expect(await listStoredKeys(page, 'photos')).toEqual([]);
});

test('12: shows labels and dates in Spanish', async ({ app }) => {
  await app.open('data=sample');
  await app.press('Settings', 'tab');

  await app.press('Español', 'radio');
  await app.press('Historial', 'tab');

  await expect(app.getControl(/./, 'tab')).toHaveText(['Rutinas', 'Historial', 'Ajustes']);
  await expect(app.getText('Ayer · Sábado, 9 de enero')).toBeVisible();
});
