const { test: baseTest, expect } = require('@playwright/test');

// Sunday, 10 January 2027, 08:12 in Madrid. The clock runs on from there.
const START_TIME = new Date('2027-01-10T08:12:00+01:00');
const LONG_PRESS_MS = 600;
const DRAG_STEP_COUNT = 20;
const MIN_TOUCH_TARGET = 44;
const CONTROL_SELECTOR =
  ':is([role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]):not([data-testid=notificationBanner] *)';

// `force` accepts a control under a gesture layer, such as a photo in the viewer.
async function getCenter(locator) {
  await locator.hover({ force: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Finds and operates the preview's controls by role and spoken name, as a user would. */
function createDriver(page) {
  function getControl(name, role = 'button') {
    return page.getByRole(role, { name, exact: true });
  }

  async function dragMouse(start, end, holdMs) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.waitForTimeout(holdMs);
    await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
    await page.waitForTimeout(holdMs);
    await page.mouse.up();
  }

  return {
    getControl,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getThumbnails: () => page.getByTestId('thumbnail').filter({ visible: true }),
    open: (query = '') => page.goto(`/?${query}`),
    press: (name, role) => getControl(name, role).first().click(),
    fill: (name, text) => getControl(name, 'textbox').fill(text),
    fillPicker: (mode, value) => page.locator(`input[type=${mode}]`).fill(value),

    /** Resolves to the names of the app's visible controls that are smaller than a touch target. */
    listSmallControls() {
      return page.locator(CONTROL_SELECTOR).evaluateAll(
        (elements, minSize) =>
          elements
            .filter(
              (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
            )
            .filter(
              ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize,
            )
            .map((element) => element.ariaLabel),
        MIN_TOUCH_TARGET,
      );
    },

    async dragAbove(sourceLocator, targetLocator) {
      const target = await getCenter(targetLocator);
      const source = await getCenter(sourceLocator);
      await dragMouse(source, { x: source.x, y: target.y - 20 }, LONG_PRESS_MS);
    },

    async swipeLeft(locator) {
      const center = await getCenter(locator);
      await dragMouse({ ...center, x: center.x + 120 }, { ...center, x: center.x - 140 }, 0);
    },

    async chooseFile(buttonName, file) {
      const chooserPromise = page.waitForEvent('filechooser');
      await getControl(buttonName).click();
      await (await chooserPromise).setFiles(file);
    },

    /** Resolves to the path of the downloaded file. */
    async downloadFile(buttonName) {
      const downloadPromise = page.waitForEvent('download');
      await getControl(buttonName).click();
      return (await downloadPromise).path();
    },
  };
}

/** Playwright's `test` with an `app` driver. It fails on a page error or a request to another host. */
const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Page error: ${error.stack}`));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        problems.push(`Request to another host: ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.clock.install({ time: START_TIME });
    await runTest(createDriver(page));
    expect(problems).toEqual([]);
  },
});

module.exports = { expect, test };
