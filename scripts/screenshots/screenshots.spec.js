// Captures every flow in every variant, into screenshots/<variant>/<state>.png.
// It also fails on a touch target smaller than 44 × 44.
const path = require('node:path');

const { createInstance } = require('i18next');

const { expect, test } = require('../../test/e2e/previewTest');
const { dataFlows } = require('./dataFlows');
const { historyFlows } = require('./historyFlows');
const { reminderFlows } = require('./reminderFlows');
const { runFlows } = require('./runFlows');
const { scenarioFlows } = require('./scenarioFlows');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_MS = 350;
const FLOWS = { ...scenarioFlows, ...runFlows, ...historyFlows, ...reminderFlows, ...dataFlows };

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const LOCALES = { en: 'en-US', es: 'es-ES' };

const VARIANTS = [
  ...Object.keys(VIEWPORTS).flatMap((size) =>
    Object.keys(LOCALES).flatMap((language) =>
      ['light', 'dark'].map((colorScheme) => ({ size, language, colorScheme, textScale: 1 })),
    ),
  ),
  { size: 'small', language: 'es', colorScheme: 'light', textScale: 2 },
  { size: 'phone', language: 'es', colorScheme: 'light', textScale: 2 },
];

async function createTranslator(language) {
  const resources = { [language]: { translation: require(`../../locales/${language}.json`) } };
  return createInstance().init({ lng: language, resources, interpolation: { escapeValue: false } });
}

for (const { size, language, colorScheme, textScale } of VARIANTS) {
  const variantName = [size, language, colorScheme, `text${textScale * 100}`].join('-');

  test.describe(variantName, () => {
    test.use({
      viewport: VIEWPORTS[size],
      locale: LOCALES[language],
      colorScheme,
      deviceScaleFactor: 2,
    });

    for (const [flowName, runFlow] of Object.entries(FLOWS)) {
      test(flowName, async ({ app, page }) => {
        const t = await createTranslator(language);

        async function captureState(stateName, { isPointerDown = false } = {}) {
          if (!isPointerDown) await page.mouse.move(0, 0);
          await page.waitForTimeout(ANIMATION_MS);
          const filePath = path.join(OUTPUT_DIRECTORY, variantName, `${stateName}.png`);
          await page.screenshot({ path: filePath });
          expect(await app.listSmallControls(), `Touch targets in ${stateName}`).toEqual([]);
        }

        async function openSample(query) {
          await app.open(textScale === 1 ? query : `${query}&fontScale=${textScale}`);
          await page.getByRole('heading').first().waitFor();
        }

        /** Presses the control whose spoken name starts with `text`. */
        async function pressRow(text, role = 'button') {
          const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
          await app.press(new RegExp(`^${escapedText}`), role);
        }

        const pressKey = (key, role) => app.press(t(key), role);
        await runFlow({ app, page, t, captureState, openSample, pressKey, pressRow });
      });
    }
  });
}
