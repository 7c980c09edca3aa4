// Renders the app icons and splash images from assets/mark.svg.
const fs = require('node:fs');
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { getLaunchOptions } = require('./chromium');

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const ON_DARK = { stroke: '#FAFAFA', accent: '#60A5FA' };
const ON_LIGHT = { stroke: '#0A0A0A', accent: '#2563EB' };
const WHITE = { stroke: '#FFFFFF', accent: '#FFFFFF' };

// `markScale` is the mark's share of the width. Android masks adaptive icons to the middle 61%.
const IMAGES = [
  { name: 'icon', size: 1024, markScale: 0.6, background: '#0A0A0A', ...ON_DARK },
  { name: 'adaptive-icon', size: 1024, markScale: 0.42, ...ON_DARK },
  { name: 'monochrome-icon', size: 1024, markScale: 0.42, ...WHITE },
  { name: 'notification-icon', size: 96, markScale: 0.9, ...WHITE },
  { name: 'splash-light', size: 1024, markScale: 0.66, ...ON_LIGHT },
  { name: 'splash-dark', size: 1024, markScale: 0.66, ...ON_DARK },
];

async function renderIcons() {
  const mark = fs.readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, markScale, background = 'transparent', stroke, accent } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${size * markScale}px; --stroke: ${stroke}; --accent: ${accent} }
      </style>${mark}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

renderIcons();
