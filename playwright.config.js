const { defineConfig } = require('@playwright/test');
const {
  getLaunchOptions,
  getMiddayTimeZone,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  // The tests share one database, which each of them empties first.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: getMiddayTimeZone(),
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node dev/start.mjs --no-metro',
    env: SERVER_ENVIRONMENT,
    url: `${PREVIEW_URL}/api/health`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    stderr: 'ignore',
  },
});
