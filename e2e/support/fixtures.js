const { execFileSync } = require('node:child_process');
const { test: baseTest, expect } = require('@playwright/test');
const { API_URL, SERVER_ENVIRONMENT } = require('./environment');

/** Chromium logs each failed request, which tests of faults cause on purpose. */
const NETWORK_LOG = /Failed to load resource|WebSocket connection to/;

function collectErrors(context, errors) {
  context.on('weberror', error => errors.push(error.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
}

const test = baseTest.extend({
  emptyDatabase: [
    async ({}, provide) => {
      execFileSync('.venv/bin/python', ['-m', 'dev.reset'], {
        cwd: 'server',
        env: { ...process.env, ...SERVER_ENVIRONMENT },
      });
      await provide();
    },
    { auto: true },
  ],

  /** The preview tolerates a bad import until it runs, so any console error fails the test. */
  consoleErrors: [
    async ({ context }, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** A page of another browser context: another device, or a new install. */
  secondDevice: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await provide(await context.newPage());
    await context.close();
  },

  /** Posts event records as the operator, and returns the events' ids by record id. */
  postFeed: async ({ request }, provide) => {
    await provide(async (events, documentFields) => {
      const response = await request.post(`${API_URL}/operator/feed`, {
        headers: {
          Authorization: `Bearer ${SERVER_ENVIRONMENT.OPERATOR_TOKEN}`,
        },
        data: { source: 'end-to-end', events, ...documentFields },
      });
      const report = await response.json();
      expect(report.errors).toEqual([]);
      return report.eventIds;
    });
  },
});

module.exports = { test, expect };
