const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 390, height: 844 };

/** Each theme and each size is captured in both languages. */
const VARIANTS = [
  ['dark', LARGE, 'tr'],
  ['dark', SMALL, 'en'],
  ['light', LARGE, 'en'],
  ['light', SMALL, 'tr'],
];

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  outputDir: '../../test-results',
  workers: 2,
  timeout: 300_000,
  use: {
    ...baseConfig.use,
    timezoneId: 'Europe/Istanbul',
    deviceScaleFactor: 2,
  },
  projects: VARIANTS.map(([colorScheme, viewport, locale]) => ({
    name: `${colorScheme}-${viewport.width}-${locale}`,
    use: { colorScheme, viewport, locale },
  })),
  webServer: {
    ...baseConfig.webServer,
    cwd: '../..',
    env: { ...baseConfig.webServer.env, DEMO_FEED: 'on' },
  },
});
