const { launchApp, openTab, pressButton } = require('./support/app');
const { expect, test } = require('./support/fixtures');
const { createRecord, getTimeFromNow } = require('./support/records');

const YEAR_MINUTES = 365 * 24 * 60;

/** A league-phase result and a final between the same two teams. */
const createCupSeason = (season, startMinutes, home, away) =>
  ['1', 'final'].map((round, index) =>
    createRecord({
      id: `${season}-${round}`,
      competition: 'champions-league',
      startAt: getTimeFromNow(startMinutes + index * 60),
      status: 'finished',
      homeScore: 2,
      awayScore: 1,
      season,
      round,
      home,
      away,
    }),
  );

for (const [tab, rowName] of [
  ['Standings', /^1\. /],
  ['Fixtures', /, FT$/],
  ['Bracket', /^Final, /],
]) {
  test(`check 5: ${tab} reloads for the previous season`, async ({
    page,
    postFeed,
  }) => {
    await postFeed([
      ...createCupSeason('2025/26', -YEAR_MINUTES, 'Arsenal', 'Liverpool'),
      ...createCupSeason('2026/27', -300, 'Galatasaray', 'Fenerbahçe'),
    ]);
    await launchApp(page);
    await openTab(page, 'Leagues');
    await pressButton(page, 'Champions League');
    await openTab(page, tab);
    const row = page.getByRole('button', { name: rowName });
    await expect(row).toContainText('Galatasaray');

    await pressButton(page, 'Choose season: 2026/27');
    await page.getByRole('radio', { name: '2025/26' }).click();

    await expect(row).toContainText('Arsenal');
  });
}

test('a standings row opens the team with its next match', async ({
  page,
  postFeed,
}) => {
  await postFeed([createRecord({ broadcasts: [{ channelId: 'trt-1' }] })]);
  await launchApp(page);
  await openTab(page, 'Leagues');
  await pressButton(page, 'Süper Lig');

  await pressButton(page, /^\d\. Galatasaray/);

  await expect(page.getByRole('heading', { name: 'Next match' })).toBeVisible();
  await expect(
    page.getByRole('link', { name: 'Watch on TRT 1' }),
  ).toBeVisible();
});
