const { launchDevices, signIn, uploadEdit } = require('./support/account');
const { openTab, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createRecord } = require('./support/records');

const MAX_DARK_BRIGHTNESS = 0.3;
const TRANSITION_MS = 600;

/** The mean of the screen's colour channels, from 0 (black) to 1 (white). */
async function measureBrightness(page) {
  const screenshot = await page.screenshot();
  return page.evaluate(async base64 => {
    const image = document.createElement('img');
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const context = document.createElement('canvas').getContext('2d');
    context.drawImage(image, 0, 0, 100, 100);
    const channels = context
      .getImageData(0, 0, 100, 100)
      .data.filter((_value, index) => index % 4 !== 3);
    return (
      channels.reduce((sum, value) => sum + value, 0) / channels.length / 255
    );
  }, screenshot.toString('base64'));
}

async function expectDarkScreen(page, screenName) {
  // Until the transition ends, the previous screen would be measured.
  await page.waitForTimeout(TRANSITION_MS);
  await expect
    .poll(() => measureBrightness(page), { message: screenName })
    .toBeLessThan(MAX_DARK_BRIGHTNESS);
}

async function chooseDarkTheme(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Theme/);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openSearchResult(page, text, resultName) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: resultName }).first().click();
}

async function goBack(page) {
  await pressButton(page, 'Back');
  await page.waitForTimeout(TRANSITION_MS);
}

test('check 12: every screen renders dark after choosing the dark theme', async ({
  page,
  postFeed,
}) => {
  await postFeed([createRecord()]);
  await launchDevices(page);
  expect(await measureBrightness(page)).toBeGreaterThan(MAX_DARK_BRIGHTNESS);

  await chooseDarkTheme(page);

  for (const rowName of [/^Sign in/, /^Naklen Plus/]) {
    await pressButton(page, rowName);
    await expectDarkScreen(page, rowName.source);
    await goBack(page);
  }
  await signIn(page);
  await pressButton(page, /^Account/);
  await expectDarkScreen(page, 'Account');
  await goBack(page);
  for (const tabName of [
    'Settings',
    'TV Guide',
    'Leagues',
    'Favourites',
    'Matches',
  ]) {
    await openTab(page, tabName);
    await expectDarkScreen(page, tabName);
  }
  for (const [text, resultName] of [
    ['Galatasaray', /^Galatasaray, Football/],
    ['Süper Lig', /^Süper Lig/],
  ]) {
    await openSearchResult(page, text, resultName);
    await expectDarkScreen(page, text);
    await goBack(page);
    await expectDarkScreen(page, 'Search');
    await goBack(page);
  }
  await page
    .getByRole('button', { name: /Galatasaray.*Fenerbahçe/ })
    .first()
    .click();
  await expectDarkScreen(page, 'Match Detail');
});

test('check 12: the dark theme reaches a second device of a signed-in user', async ({
  page,
  secondDevice,
}) => {
  await launchDevices(page, secondDevice);
  await signIn(page);

  await uploadEdit(page, () => chooseDarkTheme(page));
  await signIn(secondDevice);

  await expectDarkScreen(secondDevice, 'Settings');
});
