const path = require('node:path');
const { test: baseTest } = require('@playwright/test');
const get = require('lodash/get');
const moment = require('moment');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SETTLE_MS = 900;

/** Drives the app by translation key, so that one script serves both languages. */
function createDriver(page, locale, outputDirectory) {
  /** Returns the text of `namespace:key`, up to its first variable. */
  function translate(fullKey) {
    const [namespace, key] = fullKey.split(':');
    const texts = require(`../../src/i18n/${locale}/${namespace}.json`);
    return get(texts, key).split('{{')[0].trim();
  }

  return {
    translate,
    press: (key, role = 'button') =>
      page
        .getByRole(role, { name: translate(key) })
        .first()
        .click(),
    openTab: name =>
      page.getByRole('tab', { name: translate(`common:tabs.${name}`) }).click(),

    openScreen: (name, params) =>
      page.evaluate(
        async ([modulePath, ...route]) =>
          (await import(modulePath)).navigationRef.navigate(...route),
        [
          path.posix.join(
            '/@fs',
            ROOT_DIRECTORY,
            'src/navigation/navigationRef.js',
          ),
          name,
          params,
        ],
      ),

    async scroll(distance) {
      await page.mouse.move(180, 450);
      await page.mouse.wheel(0, distance);
    },

    /** Finds a demo event of today, yesterday or the days around them. */
    async findEvent(predicate) {
      for (const dayOffset of [0, -1, 1, -2, -3, -4, -5, -6]) {
        const date = moment().add(dayOffset, 'days').format('YYYY-MM-DD');
        const { events } = await (
          await page.request.get(`/api/events?date=${date}`)
        ).json();
        if (events.some(predicate)) {
          return events.find(predicate);
        }
      }
      throw new Error(`The demo has no event that satisfies ${predicate}`);
    },

    async capture(name, { isLoading = false } = {}) {
      if (!isLoading) {
        await page
          .getByRole('progressbar', { name: translate('common:loading') })
          .first()
          .waitFor({ state: 'hidden' });
      }
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.png`),
      });
    },
  };
}

exports.scene = baseTest.extend({
  app: ({ page, locale }, provide, { project }) =>
    provide(
      createDriver(
        page,
        locale,
        path.join(ROOT_DIRECTORY, 'screenshots', project.name),
      ),
    ),
});
