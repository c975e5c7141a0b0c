const {
  changeStandIns,
  launchDevices,
  signIn,
  uploadEdit,
} = require('./support/account');
const { launchApp, openTab, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');

async function toggleStar(page, buttonName) {
  await openTab(page, 'Matches');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('Galatasaray');
  await page
    .getByRole('button', { name: buttonName, exact: true })
    .first()
    .click();
  await pressButton(page, 'Back');
}

const starTeam = page => toggleStar(page, 'Add Galatasaray to favourites');
const removeTeam = page =>
  toggleStar(page, 'Remove Galatasaray from favourites');

async function expectFavoriteCount(page, count) {
  await openTab(page, 'Favourites');
  await expect(
    page.getByRole('heading', { name: 'Favourites', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^Galatasaray/ })).toHaveCount(
    count,
  );
}

async function signInWithSharedFavorite(page, secondDevice) {
  await launchDevices(page, secondDevice);
  await starTeam(page);
  await signIn(page);
  await signIn(secondDevice);
  await expectFavoriteCount(secondDevice, 1);
}

test("check 6: a guest's starred team reaches a second device after sign-in", async ({
  page,
  secondDevice,
}) => {
  await launchDevices(page, secondDevice);
  await starTeam(page);

  await signIn(page, 'Apple');
  await signIn(secondDevice, 'Apple');

  await expectFavoriteCount(secondDevice, 1);
});

test('a favourite removed on one device leaves the other', async ({
  page,
  secondDevice,
}) => {
  await signInWithSharedFavorite(page, secondDevice);

  await uploadEdit(page, () => removeTeam(page));
  await launchApp(secondDevice);

  await expectFavoriteCount(secondDevice, 0);
});

test('signing out removes the favourites, and signing in returns them', async ({
  page,
}) => {
  await launchDevices(page);
  await starTeam(page);
  await signIn(page, 'Google');

  await pressButton(page, /^Account/);
  await pressButton(page, /^Sign out/);
  await expect(page.getByText('You are signed out')).toBeVisible();
  await expectFavoriteCount(page, 0);
  await signIn(page, 'Google');

  await expectFavoriteCount(page, 1);
});

test('deleting the account returns both devices to guest', async ({
  page,
  secondDevice,
}) => {
  await signInWithSharedFavorite(page, secondDevice);

  await pressButton(page, /^Account/);
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  await launchApp(secondDevice);
  await openTab(secondDevice, 'Settings');

  await expect(
    secondDevice.getByRole('button', { name: /^Sign in/ }),
  ).toBeVisible();
});

test('an identity token that the server refuses keeps the guest', async ({
  page,
}) => {
  await launchDevices(page);
  await changeStandIns(page, () => pressButton(page, 'Sign-in: refuse'));
  await openTab(page, 'Settings');

  await pressButton(page, /^Sign in/);
  await pressButton(page, 'Continue with Apple');

  await expect(page.getByRole('alert')).toContainText(
    'Your sign-in was not accepted',
  );
});

test('a sign-in with no reply times out and offers a retry', async ({
  page,
}) => {
  await launchDevices(page);
  await page.route('**/api/auth/apple', () => {});
  await openTab(page, 'Settings');

  await pressButton(page, /^Sign in/);
  await pressButton(page, 'Continue with Apple');

  await expect(page.getByRole('alert')).toContainText(
    /The server took too long.*Retry/,
  );
});
