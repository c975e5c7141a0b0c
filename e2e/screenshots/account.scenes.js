const { randomUUID } = require('node:crypto');
const { launchApp } = require('../support/app');
const { scene } = require('./fixtures');

async function changeStandIn(page, app, changeOption) {
  await page.locator('#menu-button').dispatchEvent('click');
  await changeOption();
  await app.press('common:close');
}

const setOutcome = (page, app, name) =>
  changeStandIn(page, app, () => page.getByRole('button', { name }).click());

scene.beforeEach(async ({ page, app }) => {
  await launchApp(page);
  await changeStandIn(page, app, () =>
    page.getByLabel('Test user').fill(`fan-${randomUUID().slice(0, 4)}`),
  );
  await app.openTab('Settings');
});

scene('settings', async ({ app }) => {
  await app.capture('settings');
  await app.press('settings:theme');
  await app.capture('settings-sheet-theme');
  await app.press('common:close');
  await app.press('alerts:permission.undetermined.action');
  await app.scroll(2000);
  await app.capture('settings-scrolled');
  await app.press('settings:privacy.title');
  await app.capture('settings-sheet-privacy');
  await app.press('common:close');
  await app.openScreen('Team', { teamId: 'galatasaray' });
  await app.press('alerts:bell.off');
  await app.capture('alerts-sheet');
});

scene('denied notifications', async ({ page, app }) => {
  await setOutcome(page, app, 'Push: deny');
  await app.press('alerts:permission.undetermined.action');
  await app.capture('settings-denied');
  await app.openScreen('Team', { teamId: 'galatasaray' });
  await app.press('alerts:bell.off');
  await app.capture('alerts-sheet-denied');
});

scene('account', async ({ page, app }) => {
  await app.press('account:signIn.row');
  await app.capture('sign-in');
  await page.route('**/api/auth/*', route => route.abort(), { times: 1 });
  await page.getByRole('button', { name: 'Apple' }).click();
  await app.capture('sign-in-failed');
  await page.getByRole('button', { name: 'Google' }).click();
  await app.press('account:title');
  await app.capture('account');
  await app.press('account:deletion.row');
  await app.capture('account-sheet-deletion');
});

scene('plus', async ({ page, app }) => {
  await app.press('plus:name');
  await app.capture('plus');
  await setOutcome(page, app, 'Billing: deny');
  await app.press('plus:buy');
  await app.capture('plus-denied');
  await setOutcome(page, app, 'Billing: grant');
  await app.press('plus:buy');
  await app.capture('plus-active');
});
