const { randomUUID } = require('node:crypto');
const { launchApp, openTab, pressButton } = require('./app');
const { expect } = require('./fixtures');

/** Opens the development menu, runs `changeOptions` and closes the menu. */
async function changeStandIns(page, changeOptions) {
  // At a phone's width the button lies outside the viewport.
  await page.locator('#menu-button').dispatchEvent('click');
  await changeOptions();
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Launches the app on each page, all with one new test user and store account. */
async function launchDevices(...pages) {
  const username = `fan-${randomUUID()}`;
  for (const page of pages) {
    await launchApp(page);
    await changeStandIns(page, () =>
      page.getByLabel('Test user').fill(username),
    );
  }
}

async function signIn(page, provider = 'Apple') {
  await openTab(page, 'Settings');
  await pressButton(page, /^Sign in/);
  const firstSync = page.waitForResponse('**/api/sync');
  await pressButton(page, `Continue with ${provider}`);
  await firstSync;
  await expect(page.getByRole('button', { name: /^Account/ })).toBeVisible();
}

/** Runs `edit` and waits for the server to acknowledge it. */
async function uploadEdit(page, edit) {
  const response = page.waitForResponse('**/api/sync');
  await edit();
  await response;
}

module.exports = { changeStandIns, launchDevices, signIn, uploadEdit };
