const {
  changeStandIns,
  launchDevices,
  signIn,
  uploadEdit,
} = require('./support/account');
const { launchApp, openTab, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const {
  createLiveRecord,
  createRecord,
  getTimeFromNow,
} = require('./support/records');

const GOAL = {
  id: 'g1',
  type: 'goal',
  minute: 30,
  teamSide: 'home',
  playerName: 'Kaya',
};
const BROADCASTS = [{ channelId: 'trt-1' }];

/** Presses a switch and waits until the server has stored the resulting rules. */
async function toggleAlert(page, name, isStored) {
  const registration = page.waitForResponse(
    response =>
      response.url().endsWith('/devices') &&
      response.ok() &&
      response.request().postDataJSON().rules.preferences.some(isStored),
  );
  await page.getByRole('dialog').getByRole('switch', { name }).click();
  await registration;
}

async function closeSheet(page) {
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function followMatchInGuide(page) {
  await launchApp(page);
  await openTab(page, 'TV Guide');
  await pressButton(page, /^Alerts off/);
  await toggleAlert(
    page,
    'Alerts for this match',
    ({ scope }) => scope === 'event',
  );
  await closeSheet(page);
}

async function openTeamAlerts(page) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('Galatasaray');
  await page
    .getByRole('button', { name: /^Galatasaray, Football/ })
    .first()
    .click();
  await pressButton(page, 'Alerts off: Galatasaray');
}

test('check 7: with goal on and full-time off, only the goal arrives, once', async ({
  page,
  postFeed,
  secondDevice,
}) => {
  await postFeed([createLiveRecord()]);
  // A device with every type on shows when the full-time alert has been sent.
  await launchApp(secondDevice);
  await openTeamAlerts(secondDevice);
  await toggleAlert(
    secondDevice,
    'Alerts for every match',
    ({ scope }) => scope === 'team',
  );
  const pushedTypes = [];
  page.on('websocket', socket => {
    if (socket.url().includes('push-gateway')) {
      socket.on('framereceived', ({ payload }) =>
        pushedTypes.push(JSON.parse(payload).data.type),
      );
    }
  });
  await launchApp(page);
  await openTeamAlerts(page);
  await toggleAlert(
    page,
    'Alerts for every match',
    ({ scope }) => scope === 'team',
  );
  await toggleAlert(page, /^Full-time/, ({ fulltime }) => fulltime === false);

  const scored = createLiveRecord({ homeScore: 1, incidents: [GOAL] });
  await postFeed([scored]);
  await postFeed([scored]);
  await postFeed([{ ...scored, status: 'finished' }]);

  await expect(page.getByTestId('notification')).toHaveText([
    /Galatasaray 1-0 Fenerbahçe.*Goal! 30' Kaya/,
  ]);
  await expect(secondDevice.getByTestId('notification').first()).toContainText(
    'Full-time',
  );
  expect(pushedTypes).toEqual(['goal']);
});

test('check 8: with the permission denied, a bell prompts for system settings and nothing is active', async ({
  page,
  postFeed,
}) => {
  await postFeed([createRecord({ broadcasts: BROADCASTS })]);
  await followMatchInGuide(page);
  await expect(page.getByRole('button', { name: /^Alerts on/ })).toBeVisible();
  await changeStandIns(page, () => pressButton(page, 'Push: deny'));

  await pressButton(page, /^Alerts off/);

  const sheet = page.getByRole('dialog');
  await expect(
    sheet.getByRole('button', { name: 'Open system settings' }),
  ).toBeVisible();
  await expect(sheet.getByRole('switch')).toHaveCount(0);
  await closeSheet(page);
  await openTab(page, 'Settings');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(0);
});

test('a kick-off alert names the channel and opens its match', async ({
  page,
  postFeed,
}) => {
  await postFeed([createRecord({ broadcasts: BROADCASTS })]);
  await followMatchInGuide(page);
  await postFeed([createLiveRecord({ minute: 1, startAt: getTimeFromNow(0) })]);

  await pressButton(page, /Match started · TRT 1/);

  await expect(page.getByRole('tab', { name: 'Info' })).toBeVisible();
});

test('a reminder appears 15 minutes before a followed match', async ({
  page,
  postFeed,
}) => {
  await page.clock.install();
  await postFeed([createRecord({ broadcasts: BROADCASTS })]);
  await followMatchInGuide(page);

  await page.clock.fastForward('45:00');

  await expect(page.getByTestId('notification')).toContainText(
    'In 15 min · TRT 1',
  );
});

test("a team's bell on one device alerts the user's other device", async ({
  page,
  postFeed,
  secondDevice,
}) => {
  await postFeed([createLiveRecord()]);
  await launchDevices(page, secondDevice);
  await signIn(page);
  await signIn(secondDevice);
  const registration = secondDevice.waitForResponse('**/api/devices');
  await pressButton(secondDevice, 'Allow notifications');
  await registration;
  await openTeamAlerts(page);
  await uploadEdit(page, () =>
    page.getByRole('switch', { name: 'Alerts for every match' }).click(),
  );

  await postFeed([createLiveRecord({ homeScore: 1, incidents: [GOAL] })]);

  await expect(secondDevice.getByTestId('notification')).toContainText(
    "Goal! 30' Kaya",
  );
});
