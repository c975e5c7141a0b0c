const { launchApp, openTab, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createRecord, getTimeFromNow } = require('./support/records');

const createBasketballRecord = fields =>
  createRecord({
    id: 'basketball',
    competition: 'euroleague',
    home: 'Anadolu Efes',
    away: 'Real Madrid',
    ...fields,
  });

test('check 1: a sport chip lists only that sport', async ({
  page,
  postFeed,
}) => {
  await postFeed([createRecord(), createBasketballRecord()]);
  await launchApp(page);
  await expect(page.getByTestId('event-row')).toHaveCount(2);

  await pressButton(page, 'Basketball');

  await expect(page.getByTestId('event-row')).toHaveText([/Efes/]);
});

test('check 1: a sport with no events shows the empty state', async ({
  page,
  postFeed,
}) => {
  await postFeed([createRecord()]);
  await launchApp(page);

  await pressButton(page, 'Basketball');

  await expect(page.getByText('No matches on this day')).toBeVisible();
});

test('check 2: sorting by time crosses leagues and survives a relaunch', async ({
  page,
  postFeed,
}) => {
  await postFeed([
    createRecord({ startAt: getTimeFromNow(30) }),
    createRecord({
      id: 'late',
      home: 'Beşiktaş',
      away: 'Trabzonspor',
      startAt: getTimeFromNow(90),
    }),
    createBasketballRecord({ startAt: getTimeFromNow(60) }),
  ]);
  // The list recycles its rows, so their order on screen is not their order in the document.
  const listRowsTopDown = () =>
    page
      .getByTestId('event-row')
      .evaluateAll(rows =>
        rows
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map(row => row.textContent.match(/Galatasaray|Efes|Beşiktaş/)[0]),
      );
  await launchApp(page);

  await pressButton(page, 'Sort by time');

  await expect
    .poll(listRowsTopDown)
    .toEqual(['Galatasaray', 'Efes', 'Beşiktaş']);
  await launchApp(page);
  await expect
    .poll(listRowsTopDown)
    .toEqual(['Galatasaray', 'Efes', 'Beşiktaş']);
});

for (const tabName of ['Matches', 'TV Guide']) {
  test(`check 4: a channel chip in ${tabName} opens its watch link`, async ({
    page,
    context,
    postFeed,
  }) => {
    const watchUrl = 'https://watch.test/derby';
    await context.route(watchUrl, route => route.fulfill({ body: 'Stream' }));
    await postFeed([
      createRecord({ broadcasts: [{ channelId: 'trt-1', watchUrl }] }),
    ]);
    await launchApp(page);
    await openTab(page, tabName);

    const openedPage = context.waitForEvent('page');
    await page.getByRole('link', { name: 'Watch on TRT 1' }).click();

    await expect(await openedPage).toHaveURL(watchUrl);
  });
}

test('check 4: a channel chip without a link is inert', async ({
  page,
  context,
  postFeed,
}) => {
  await postFeed([
    createRecord({ broadcasts: [{ channelId: 'eurosport-1' }] }),
  ]);
  await launchApp(page);

  await page.getByLabel('Eurosport 1').click();

  await expect(page.getByRole('link')).toHaveCount(0);
  expect(context.pages()).toHaveLength(1);
});
