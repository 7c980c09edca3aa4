const { defineConfig } = require('@playwright/test');

const { getLaunchOptions } = require('./scripts/chromium');

const PORT = 8090;
const BASE_URL = `http://127.0.0.1:${PORT}`;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `node scripts/servePreview.js ${PORT}`,
    url: BASE_URL,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots' },
  ],
});
