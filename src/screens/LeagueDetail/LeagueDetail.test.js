import { screen } from '@testing-library/react-native';
import {
  COMPETITIONS,
  createEvent,
  createEventList,
  TEAMS,
  validateFixture,
} from '../../../testing/fixtures';
import {
  createSeason,
  createStandingRow,
  createTie,
} from '../../../testing/leagueFixtures';
import {
  advanceTime,
  openScreen,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

const SEASON_ROUTE = 'GET /competitions/super-lig/seasons/current';

async function renderLeague({
  seasons = [createSeason()],
  events = [],
  tab,
  response,
}) {
  const services = await renderApp({
    routes: {
      'GET /competitions/super-lig': validateFixture('CompetitionDetail', {
        ...COMPETITIONS[0],
        ...createEventList(events),
        seasons,
      }),
      [`${SEASON_ROUTE}/${tab ?? 'standings'}`]: response,
    },
  });
  await openScreen('LeagueDetail', { competitionId: 'super-lig', tab });
  await advanceTime(0);
  return services;
}

const renderStandings = (...rows) =>
  renderLeague({
    response: validateFixture('Standings', { rows, teams: TEAMS }),
  });

function renderFixtures() {
  const events = [
    createEvent({ round: '16' }),
    createEvent({ id: 'current', homeTeamId: 'arsenal' }),
  ];
  const response = {
    ...createEventList(events),
    rounds: ['16', '17'],
    currentRound: '17',
  };
  return renderLeague({
    tab: 'fixtures',
    response: validateFixture('Fixtures', response),
  });
}

function renderFinal(legs, tieFields) {
  const tie = createTie({
    homeTeamId: 'galatasaray',
    awayTeamId: 'fenerbahce',
    eventIds: legs.map(leg => leg.id),
    ...tieFields,
  });
  return renderLeague({
    seasons: [createSeason({ hasBracket: true })],
    tab: 'bracket',
    response: validateFixture('Bracket', {
      ...createEventList(legs),
      ties: [tie],
    }),
  });
}

const createResult = (homeScore, awayScore, fields) =>
  createEvent({ status: 'finished', homeScore, awayScore, ...fields });

test('a row reads as one sentence with its zone and form', async () => {
  await renderStandings(createStandingRow({ zone: 'champions_league' }));

  const name =
    '1. Galatasaray, Played 16, Difference +26, Points 39, Champions League, Form: Win, Win, Draw, Win, Loss';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test("the switch shows the sport's full columns", async () => {
  await renderStandings(createStandingRow());

  await pressControl('button', 'Show all columns');

  expect(
    screen.getByRole('button', {
      name: /Won 12, Drawn 3, Lost 1, For 38, Against 12/,
    }),
  ).toBeOnTheScreen();
});

test('each group has a table of its own', async () => {
  await renderStandings(
    createStandingRow({ groupName: 'A' }),
    createStandingRow({ groupName: 'B', teamId: 'arsenal' }),
  );

  expect(screen.getAllByRole('heading', { name: /^Group [AB]$/ })).toHaveLength(
    2,
  );
});

test('a deduction is explained in a footnote', async () => {
  await renderStandings(createStandingRow({ deductedPoints: 12 }));

  expect(
    screen.getByText('* Galatasaray: 12 points deducted'),
  ).toBeOnTheScreen();
});

test('a row opens its team', async () => {
  const services = await renderStandings(createStandingRow());

  await pressControl('button', /^1\. Galatasaray/);

  expect(services.requests).toContain('GET /teams/galatasaray');
});

test('a view without data in the season has no tab', async () => {
  await renderStandings(createStandingRow());

  expect(screen.queryByRole('tab', { name: 'Bracket' })).toBeNull();
});

test('fixtures open on the current round', async () => {
  await renderFixtures();

  expect(screen.getByTestId('event-row')).toHaveTextContent(/Arsenal/);
});

test('the arrow steps to the previous round', async () => {
  await renderFixtures();

  await pressControl('button', 'Previous round');

  expect(screen.getByTestId('event-row')).toHaveTextContent(/Galatasaray/);
});

test("2-1 and then 0-1 away is an aggregate of 2-2, with the legs in the tie's order", async () => {
  const secondLeg = createResult(1, 0, {
    id: 'return',
    homeTeamId: 'fenerbahce',
    awayTeamId: 'galatasaray',
  });

  await renderFinal([createResult(2, 1), secondLeg], {
    aggregate: { home: 2, away: 2 },
  });

  expect(
    screen.getByRole('button', { name: /Aggregate 2-2, 2-1 · 0-1$/ }),
  ).toBeOnTheScreen();
});

test('a shoot-out is shown apart from the score', async () => {
  await renderFinal([createResult(3, 3, { resultType: 'penalties' })], {
    aggregate: { home: 3, away: 3 },
    shootoutScore: { home: 4, away: 2 },
    winnerTeamId: 'galatasaray',
  });

  expect(
    screen.getByRole('button', {
      name: /3-3, 17 Jan · Pens 4-2, Winner: Galatasaray$/,
    }),
  ).toBeOnTheScreen();
});

test('an undecided slot cannot be opened', async () => {
  await renderFinal([], { homeTeamId: null, awayTeamId: null });

  expect(screen.getByRole('button', { name: /To be decided/ })).toBeDisabled();
});

test('a competition without seasons lists its televised events', async () => {
  await renderLeague({
    seasons: [],
    events: [createEvent({ isScheduleOnly: true, seasonId: null })],
  });

  expect(screen.getByTestId('event-row')).toHaveTextContent(/Galatasaray/);
});

test('a competition without any event shows the empty state', async () => {
  await renderLeague({ seasons: [] });

  expect(screen.getByText('No matches listed yet')).toBeOnTheScreen();
});
