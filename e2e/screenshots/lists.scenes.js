const { enableAirplaneMode, launchApp } = require('../support/app');
const { scene } = require('./fixtures');

const EMPTY_DAY = { events: [], teams: [], competitions: [], channels: [] };
const TAB_NAMES = ['Matches', 'TvGuide', 'Leagues'];
const isApiRead = url => /^\/api\/(?!health)/.test(url.pathname);

scene('onboarding and favourites', async ({ page, app }) => {
  await page.goto('/');
  await app.press('sports:names.football', 'checkbox');
  await app.capture('onboarding-1-sports');
  await app.press('onboarding:continue');
  for (const name of ['Galatasaray', 'Fenerbahçe', 'Süper Lig']) {
    await page.getByRole('button', { name }).first().click();
  }
  await app.capture('onboarding-2-favorites');
  await app.press('onboarding:continue');
  await app.capture('onboarding-3-alerts');
  await app.press('onboarding:alerts.decline');
  await app.capture('matches-favorites');
  await app.openTab('Favorites');
  await app.capture('favorites');
});

scene('matches', async ({ page, app }) => {
  await launchApp(page);
  await app.capture('matches');
  await app.scroll(500);
  await app.capture('matches-ad');
  await app.press('matches:live');
  await app.capture('matches-live');
  await app.scroll(600);
  await app.capture('matches-live-scrolled');
  await app.press('matches:live');
  await app.press('matches:sortByTime');
  await app.capture('matches-by-time');
  await app.openTab('Favorites');
  await app.capture('favorites-empty');
});

scene('guide', async ({ page, app }) => {
  await launchApp(page);
  await app.openTab('TvGuide');
  await app.capture('guide');
  await app.scroll(1200);
  await app.capture('guide-scrolled');
  for (const sheet of ['myChannels', 'pickChannel', 'pickDate']) {
    await app.press(`guide:${sheet}`);
    await app.capture(`guide-sheet-${sheet}`);
    await app.press('common:close');
  }
});

scene('empty days', async ({ page, app }) => {
  const nextDates = {
    football: new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10),
  };
  await page.route(/\/api\/(events|broadcasts)\?/, route =>
    route.fulfill({ json: { ...EMPTY_DAY, nextDates } }),
  );
  await launchApp(page);
  await app.capture('matches-empty');
  await app.press('matches:live');
  await app.capture('matches-empty-live');
  await app.openTab('TvGuide');
  await app.capture('guide-empty');
});

for (const [state, handleRoute] of Object.entries({
  loading: () => {},
  failed: route => route.fulfill({ status: 400 }),
})) {
  scene(`${state} screens`, async ({ page, app }) => {
    await page.route(isApiRead, handleRoute);
    await launchApp(page);
    const isLoading = state === 'loading';
    for (const name of TAB_NAMES) {
      await app.openTab(name);
      await app.capture(`${state}-${name}`, { isLoading });
    }
    for (const [name, params] of Object.entries({
      LeagueDetail: { competitionId: 'super-lig' },
      Team: { teamId: 'galatasaray' },
      MatchDetail: { eventId: 'unknown' },
    })) {
      await app.openScreen(name, params);
      await app.capture(`${state}-${name}`, { isLoading });
    }
  });
}

scene('cached rows', async ({ page, app }) => {
  await launchApp(page);
  await page.getByTestId('event-row').first().waitFor();
  await page.route(isApiRead, route => route.fulfill({ status: 400 }));
  await app.openTab('Settings');
  await app.openTab('Matches');
  await app.capture('failed-Matches-cached');
  await enableAirplaneMode(page);
  await launchApp(page);
  for (const name of TAB_NAMES) {
    await app.openTab(name);
    await app.capture(`offline-${name}`);
  }
  await app.press('common:search');
  await page.getByRole('searchbox').fill('lig');
  await app.capture('offline-Search');
});
