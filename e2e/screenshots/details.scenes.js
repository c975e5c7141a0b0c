const { launchApp } = require('../support/app');
const { scene } = require('./fixtures');

const SPORT_IDS = require('../../server/openapi.json').components.schemas
  .SportId.enum;

scene.beforeEach(({ page }) => launchApp(page));

async function openMatch(app, predicate) {
  const event = await app.findEvent(predicate);
  await app.openScreen('MatchDetail', { eventId: event.id });
}

scene('football match', async ({ app }) => {
  await openMatch(
    app,
    event =>
      event.competitionId === 'super-lig' &&
      event.homeScore + event.awayScore > 1,
  );
  for (const tab of ['summary', 'stats', 'info', 'lineups']) {
    await app.press(`match:tabs.${tab}`, 'tab');
    await app.capture(`match-${tab}`);
  }
  await app.scroll(260);
  await app.capture('match-collapsed');
  await app.press('common:back');
  await openMatch(
    app,
    event =>
      event.competitionId === 'super-lig' && event.status === 'scheduled',
  );
  await app.capture('match-upcoming');
});

scene('every sport', async ({ app }) => {
  for (const sportId of SPORT_IDS) {
    for (const status of ['live', 'finished']) {
      await openMatch(
        app,
        event =>
          event.sportId === sportId &&
          event.status.replace('halftime', 'live') === status,
      );
      await app.capture(`sport-${sportId}-${status}`);
      await app.press('common:back');
    }
  }
});

scene('leagues and teams', async ({ app }) => {
  await app.openTab('Leagues');
  await app.capture('leagues');
  await app.openScreen('LeagueDetail', { competitionId: 'super-lig' });
  await app.capture('league-standings');
  await app.press('leagues:standings.showAllColumns');
  await app.capture('league-standings-full');
  await app.press('leagues:tabs.fixtures', 'tab');
  await app.capture('league-fixtures');
  await app.press('common:back');
  await app.openScreen('LeagueDetail', { competitionId: 'formula-1' });
  await app.capture('league-drivers');
  await app.press('common:back');
  await app.openScreen('Team', { teamId: 'galatasaray' });
  await app.capture('team');
  await app.press('common:back');
  const race = await app.findEvent(event => event.leaders.length > 0);
  await app.openScreen('Team', { teamId: race.leaders[0].teamId });
  await app.capture('team-driver');
});

scene('bracket', async ({ page, app }) => {
  await app.openScreen('LeagueDetail', { competitionId: 'champions-league' });
  await app.press('leagues:chooseSeason');
  await app.capture('league-sheet-season');
  await page.getByRole('radio').nth(1).click();
  await app.press('leagues:tabs.bracket', 'tab');
  await app.capture('league-bracket');
});

scene('search', async ({ page, app }) => {
  await app.press('common:search');
  await app.capture('search');
  await page.getByRole('searchbox').fill('fener');
  await app.capture('search-results');
  await page.getByRole('searchbox').fill('qqqq');
  await app.capture('search-empty');
});
