const { launchDevices, signIn } = require('./support/account');
const { openTab, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createRecord } = require('./support/records');

const getAds = page => page.getByTestId('ad');

/** Opens the paywall from the ad, presses `buttonName` and returns to the list. */
async function activatePlus(page, buttonName) {
  await getAds(page).click();
  await pressButton(page, buttonName);
  await expect(page.getByText('Plus active')).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByTestId('event-row')).toBeVisible();
}

test.beforeEach(({ postFeed }) => postFeed([createRecord()]));

test('check 10: buying Plus hides ads without a restart', async ({ page }) => {
  await launchDevices(page);

  await activatePlus(page, 'Get Plus');

  await expect(getAds(page)).toHaveCount(0);
});

test('check 10: restoring on a new install hides ads', async ({
  page,
  secondDevice,
}) => {
  await launchDevices(page, secondDevice);
  await activatePlus(page, 'Get Plus');

  await activatePlus(secondDevice, 'Restore purchases');

  await expect(getAds(secondDevice)).toHaveCount(0);
});

test('Plus reaches a second device through the account', async ({
  page,
  secondDevice,
}) => {
  await launchDevices(page, secondDevice);
  await activatePlus(page, 'Get Plus');
  const recording = page.waitForResponse('**/api/me/entitlement');
  await signIn(page);
  await recording;

  await signIn(secondDevice);
  await openTab(secondDevice, 'Matches');

  await expect(secondDevice.getByTestId('event-row')).toBeVisible();
  await expect(getAds(secondDevice)).toHaveCount(0);
});
