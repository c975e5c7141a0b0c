const { enableAirplaneMode, launchApp, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createRecord } = require('./support/records');

async function searchFor(page, text) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(text);
}

const getTeamResults = page => page.getByRole('button', { name: /, Football/ });

async function relaunchOffline(page, postFeed) {
  await postFeed([createRecord({ home: 'Kasımpaşa', away: 'Konyaspor' })]);
  await launchApp(page);
  await expect(page.getByTestId('event-row')).toBeVisible();
  await enableAirplaneMode(page);
  await launchApp(page);
}

test('a misspelt name finds its team', async ({ page }) => {
  await launchApp(page);

  await searchFor(page, 'kasimpsa');

  await expect(getTeamResults(page).first()).toContainText('Kasımpaşa');
});

test('check 9: in airplane mode, cached matches show with "Last updated"', async ({
  page,
  postFeed,
}) => {
  await relaunchOffline(page, postFeed);

  await expect(page.getByText(/Last updated \d\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('event-row')).toContainText('Kasımpaşa');
});

test('check 9: in airplane mode, search returns cached teams only', async ({
  page,
  postFeed,
}) => {
  await relaunchOffline(page, postFeed);

  // Online, this prefix also finds Kocaelispor.
  await searchFor(page, 'KO');

  await expect(getTeamResults(page)).toHaveText([/Konyaspor/]);
});
