import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { Share } from 'react-native';
import { navigationRef } from '../../navigation/navigationRef';
import {
  createBroadcast,
  createEvent,
  createLiveEvent,
} from '../../../testing/fixtures';
import {
  createEventDetail,
  createIncident,
} from '../../../testing/liveFixtures';
import {
  advanceTime,
  openScreen,
  pressControl,
  renderApp,
} from '../../../testing/renderApp';

const LINEUPS = ['home', 'away'].flatMap(teamSide =>
  times(11, index => ({
    teamSide,
    playerName: `${teamSide} player ${index}`,
    number: index + 1,
    position: null,
    starter: true,
  })),
);

async function openMatch(event, detailFields) {
  const services = await renderApp({
    routes: { 'GET /events/derby': createEventDetail(event, detailFields) },
  });
  await openScreen('MatchDetail', { eventId: 'derby' });
  return services;
}

test('tabs without data are hidden', async () => {
  await openMatch(createLiveEvent());

  expect(screen.getByRole('tab', { name: 'Info' })).toBeOnTheScreen();
  expect(
    screen.queryByRole('tab', { name: /Lineups|Stats|Standings/ }),
  ).toBeNull();
});

test.each([
  [{ type: 'own_goal', teamSide: 'away' }, 'E. Yalçın (OG)'],
  [{ isCancelled: true }, 'Goal disallowed'],
  [{ type: 'sub', replacedPlayerName: 'S. Koç' }, 'Off: S. Koç'],
  [{ assistName: 'K. Aydın' }, 'Assist: K. Aydın'],
  [{ playerName: null }, 'Goal'],
])('the timeline shows the incident %j as "%s"', async (fields, expected) => {
  await openMatch(createLiveEvent(), { incidents: [createIncident(fields)] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['4-4-2', 1],
  [null, 0],
])(
  'lineups with the formation %s have the list and %i pitch',
  async (formation, pitchCount) => {
    await openMatch(createLiveEvent(), {
      lineups: LINEUPS,
      homeFormation: formation,
      awayFormation: formation,
    });

    await pressControl('tab', 'Lineups');

    expect(screen.getByText('away player 10')).toBeOnTheScreen();
    expect(
      screen.queryAllByTestId('pitch', { includeHiddenElements: true }),
    ).toHaveLength(pitchCount);
  },
);

test('a statistic that the app does not know is shown under its key', async () => {
  await openMatch(createLiveEvent(), {
    stats: [{ key: 'big_chances', home: 0, away: 0 }],
  });

  await pressControl('tab', 'Stats');

  expect(
    screen.getByLabelText('big chances, Galatasaray 0, Fenerbahçe 0'),
  ).toBeOnTheScreen();
});

test('the watch button opens the first broadcast that has a link', async () => {
  const broadcasts = [
    createBroadcast({ channelId: 'trt-1', watchUrl: null }),
    createBroadcast(),
  ];
  const { openUrl } = await openMatch(createLiveEvent({ broadcasts }));

  await pressControl('link', 'Watch · beIN SPORTS 1');

  expect(openUrl).toHaveBeenCalledWith('https://watch.test/bein');
});

test('a channel without a link is named but cannot be pressed', async () => {
  await openMatch(
    createLiveEvent({ broadcasts: [createBroadcast({ watchUrl: null })] }),
  );

  expect(screen.getByText('beIN SPORTS 1')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('share sends the match, time and channel, and marks an unconfirmed channel', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openMatch(
    createEvent({ broadcasts: [createBroadcast({ isConfirmed: false })] }),
  );

  await pressControl('button', 'Share');

  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Galatasaray – Fenerbahçe',
    'Süper Lig',
    expect.stringMatching(/17 January 2027 · 21:00$/),
    expect.stringMatching(/^Watch on: beIN SPORTS 1 \(.+\)$/),
  ]);
});

test('the countdown runs before kick-off', async () => {
  await openMatch(createEvent());

  await advanceTime(65_000);

  expect(screen.getByText('58')).toBeOnTheScreen();
});

test('an unconfirmed time has no countdown', async () => {
  await openMatch(
    createEvent({
      isStartTimeConfirmed: false,
      startAt: '2027-01-18T12:00:00Z',
    }),
  );

  expect(screen.getByText('Time TBC')).toBeOnTheScreen();
  expect(screen.queryByText('Starts in')).toBeNull();
});

test('a previous result is a win for one side and a loss for the other', async () => {
  const result = createEvent({
    id: 'earlier',
    status: 'finished',
    homeScore: 2,
    awayScore: 1,
    winner: 'home',
  });
  await openMatch(createEvent(), {
    relatedEvents: [result],
    homeFormIds: ['earlier'],
    awayFormIds: ['earlier'],
  });

  expect(screen.getByRole('button', { name: /2-1, Win$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /2-1, Loss$/ })).toBeOnTheScreen();
});

test('a race lists its classification with gap, points and DNF', async () => {
  const result = {
    constructorId: null,
    time: null,
    gap: null,
    points: null,
    isDnf: false,
  };
  const results = [
    { ...result, position: 2, teamId: 'arsenal', gap: '+4.102', points: 18 },
    { ...result, position: 3, teamId: 'liverpool', isDnf: true },
  ];
  const race = createEvent({
    sportId: 'motorsport',
    status: 'finished',
    title: 'Türkiye GP',
    homeTeamId: null,
    awayTeamId: null,
  });
  await openMatch(race, { results });

  expect(
    screen.getByLabelText('2, Arsenal, +4.102, 18 points'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Liverpool, DNF')).toBeOnTheScreen();
});

test.each([
  [
    'tab',
    'Standings',
    'LeagueDetail',
    {
      competitionId: 'super-lig',
      seasonId: 'super-lig-2026-27',
      tab: 'standings',
    },
  ],
  ['button', 'Fenerbahçe', 'Team', { teamId: 'fenerbahce' }],
])('the %s "%s" opens %s', async (role, label, name, params) => {
  await openMatch(createLiveEvent(), { hasStandings: true });

  await pressControl(role, label);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
});

test('an event that the server no longer has is not reported as an outage', async () => {
  await renderApp({
    routes: { 'GET /events/derby': () => Promise.reject({ status: 404 }) },
  });

  await openScreen('MatchDetail', { eventId: 'derby' });

  expect(screen.getByText('This page is no longer listed')).toBeOnTheScreen();
});
