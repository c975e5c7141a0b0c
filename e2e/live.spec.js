const { launchApp, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createLiveRecord, createRecord } = require('./support/records');
const { drainRenderLog, enableRenderLog } = require('./support/renderLog');

const GOAL = {
  id: 'g1',
  type: 'goal',
  minute: 30,
  teamSide: 'home',
  playerName: 'E. Yalçın',
};
/** The 15 s of acceptance check 3, and the time that the poll's two requests may take. */
const POLLING_TIMEOUT_MS = 17_000;
const MAX_MOUNTED_ROW_COUNT = 40;

async function openLiveMatch(page, postFeed) {
  const record = createLiveRecord();
  await postFeed([record]);
  await launchApp(page);
  await pressButton(page, /^Galatasaray – Fenerbahçe/);
  await expect(page.getByText('Nothing to show yet')).toBeVisible();
  return record;
}

async function expectGoal(page) {
  await expect(page.getByTestId('timeline')).toContainText(GOAL.playerName, {
    timeout: POLLING_TIMEOUT_MS,
  });
  await expect(page.getByTestId('header-score')).toHaveText('1–0');
}

/** Resolves on the first frame of the app's socket. Call it before `launchApp`. */
async function waitForSocket(page) {
  const socket = await page.waitForEvent('websocket', {
    predicate: item => item.url().endsWith('/live'),
    timeout: 0,
  });
  await socket.waitForEvent('framereceived');
}

/** From now on, the app can learn of a change only through the socket. */
const blockPolling = page =>
  page.route(
    url =>
      url.pathname.startsWith('/api/events') &&
      !url.searchParams.has('revision'),
    () => {},
  );

/** 600 matches with distinct names, of which the first is live. */
function createFullDay() {
  return Array.from({ length: 600 }, (_, index) =>
    (index === 0 ? createLiveRecord : createRecord)({
      id: `match-${index}`,
      home: `Home ${index}`,
      away: `Away ${index}`,
    }),
  );
}

test('check 3: a goal reaches the header and the timeline over the socket', async ({
  page,
  postFeed,
}) => {
  const connection = waitForSocket(page);
  const record = await openLiveMatch(page, postFeed);
  await connection;
  await blockPolling(page);

  await postFeed([{ ...record, homeScore: 1, incidents: [GOAL] }]);

  await expectGoal(page);
});

test('check 3: with the socket blocked, polling brings the goal', async ({
  page,
  postFeed,
}) => {
  await page.routeWebSocket(/\/api\/live$/, socket => socket.close());
  const record = await openLiveMatch(page, postFeed);

  await postFeed([{ ...record, homeScore: 1, incidents: [GOAL] }]);

  await expectGoal(page);
});

test('in a 600-event list, one score change renders one row', async ({
  page,
  postFeed,
}) => {
  const records = createFullDay();
  const eventIds = await postFeed(records);
  await enableRenderLog(page);
  const connection = waitForSocket(page);
  await launchApp(page);
  await connection;
  await expect(page.getByRole('button', { name: /Away 0, 0-0/ })).toBeVisible();
  await expect
    .poll(() => drainRenderLog(page), { intervals: [1000] })
    .toEqual([]);

  await postFeed([{ ...records[0], homeScore: 1 }]);

  await expect(page.getByRole('button', { name: /Away 0, 1-0/ })).toBeVisible();
  expect(await drainRenderLog(page)).toEqual([eventIds['match-0']]);
});

test('a 600-event list mounts at most 40 rows at any scroll offset', async ({
  page,
  postFeed,
}) => {
  await postFeed(createFullDay());
  await launchApp(page);
  const rows = page.getByTestId('event-row');
  await rows.first().hover();

  for (let stepIndex = 0; stepIndex < 8; stepIndex += 1) {
    const previousTexts = await rows.allTextContents();
    await page.mouse.wheel(0, 4000);
    await expect.poll(() => rows.allTextContents()).not.toEqual(previousTexts);
    expect(await rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  }
});
