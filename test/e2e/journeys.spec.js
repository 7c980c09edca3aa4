const { expect, test } = require('./previewTest');
const { createScenario, listStoredKeys } = require('./steps');

test('a new user starts a run of a template in four taps', async ({ app }) => {
  await app.open();

  for (const name of ['Get started', 'Leaving home, 5 actions', 'Use this template', 'Start run'])
    await app.press(name);

  await expect(app.getText('0 / 5')).toBeVisible();
});

test('a 30-line list is added with one paste and two taps', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await createScenario(app);
  const list = Array.from({ length: 30 }, (_, index) => `${index + 1}. Item ${index}`).join('\r\n');
  await page.evaluate((text) => navigator.clipboard.writeText(text), list);

  await app.press('Add several actions');
  await page.keyboard.press('ControlOrMeta+V');
  await app.press('Add 30 actions');

  await expect(app.getText('30 actions')).toBeVisible();
});

test('a long-press drag reorders the scenarios', async ({ app }) => {
  await app.open('data=sample');

  await app.dragAbove(app.getControl(/^Weekly shop, /), app.getControl(/^Leaving home, /));

  await expect(app.getControl(/, \d+ actions/)).toHaveText([
    /^Weekly shop/,
    /^Leaving home/,
    /^Bedtime/,
    /^Weekend trip/,
  ]);
});

test('Undo restores a swiped action', async ({ app }) => {
  await createScenario(app, { actionTitles: ['A', 'B', 'C'] });

  await app.swipeLeft(app.getControl('B'));
  await app.press('Undo');

  await expect(app.getControl(/^[ABC]$/)).toHaveText(['A', 'B', 'C']);
});

test('a double click on Save creates one scenario', async ({ app, page }) => {
  await app.open();
  await app.press('Get started');
  await app.press('Create');
  await app.fill('Name', 'Leaving home');

  await app.getControl('Save').dblclick();
  await expect(app.getControl('Add action')).toBeVisible();
  await page.reload();

  await expect(app.getControl(/^Leaving home, /)).toHaveCount(1);
});

test.describe('photo viewer', () => {
  test.beforeEach(async ({ app }) => {
    await app.open('data=sample');
    await app.press('History', 'tab');
    await app.press(/^Leaving home, yesterday/);
    await app.press('Open the photo of Stove off');
  });

  test('swipes to the next photo', async ({ app }) => {
    await app.swipeLeft(app.getControl('Stove off', 'img').first());

    await expect(app.getText('2 of 2')).toBeVisible();
  });

  test('zooms on a double tap', async ({ app, page }) => {
    const photo = app.getControl('Stove off', 'img').first();

    await photo.dblclick({ delay: 30, force: true });

    await expect
      .poll(async () => (await photo.boundingBox()).width)
      .toBeGreaterThan(page.viewportSize().width);
  });
});

test('History loads older pages as it scrolls', async ({ app, page }) => {
  await app.open('data=sample');
  await app.press('History', 'tab');
  await app.getControl(/^Bedtime, yesterday/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getText('Thursday, November 26, 2026')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a backup restores every record and photo after Delete all data', async ({ app, page }) => {
  const listAllKeys = async () => [
    await listStoredKeys(page, 'records'),
    await listStoredKeys(page, 'photos'),
  ];
  await app.open('data=sample');
  await app.press('Settings', 'tab');
  const expectedKeys = await listAllKeys();
  await app.press('Backup and restore');
  const backupPath = await app.downloadFile('Save a backup');
  await app.press('Back');
  await app.press('Delete all data');
  await app.press('Delete all');
  await app.press('Scenarios', 'tab');

  await app.press('Restore a backup');
  await app.chooseFile('Choose a file', backupPath);
  await app.press('Restore');
  await app.press('Go to your scenarios');

  expect(await listAllKeys()).toEqual(expectedKeys);
  await app.press('Resume run');
  await expect(app.getThumbnails().locator('img')).toHaveJSProperty('naturalHeight', 320);
});

test.describe('at 320 wide in Spanish', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'es-ES' });

  test('with 200% text, an 80-character title wraps and Finish stays reachable', async ({
    app,
  }) => {
    await app.open('data=long&fontScale=2');
    await app.press('Continuar');

    const title = app.getText(/^Cerrar la llave de paso/);
    const { x, width, height } = await title.boundingBox();
    await expect(title).toHaveCSS('font-size', '36px');
    expect(x + width).toBeLessThanOrEqual(320);
    expect(height).toBeGreaterThan(4 * 48);
    await expect(app.getControl(/^Terminar/)).toBeInViewport({ ratio: 1 });
  });
});
