import { createI18n } from '../../../i18n';
import { football } from '../../../sports/football';
import { createLiveEvent } from '../../../../testing/fixtures';
import {
  createIncident,
  createPeriods,
} from '../../../../testing/liveFixtures';
import { getDisplaySide, groupIncidents } from './timelineGroups';

const { t } = createI18n('tr');
const getGroups = (incidents, eventFields) =>
  groupIncidents(
    createLiveEvent(eventFields),
    incidents.map(createIncident),
    football.periods,
    t,
  );

test.each([
  [{ minute: 0 }, '1. Yarı'],
  [{ minute: 45, stoppageMinute: 3 }, '1. Yarı'],
  [{ minute: 46 }, '2. Yarı'],
  [{ minute: 47, period: 1 }, '1. Yarı'],
  [{ minute: 90, stoppageMinute: 8 }, '2. Yarı'],
  [{ minute: 118, period: 4 }, 'Uzatma'],
  [{ minute: 120, type: 'shootout_miss' }, 'Penaltılar'],
])('the incident %j is under "%s"', (incident, expected) => {
  expect(getGroups([incident]).map(group => group.title)).toEqual([expected]);
});

test('periods and their incidents are listed newest first', () => {
  const groups = getGroups([{ minute: 18 }, { minute: 52 }, { minute: 64 }]);

  expect(
    groups.map(group => group.incidents.map(incident => incident.minute)),
  ).toEqual([[64, 52], [18]]);
});

test('both halves of extra time add up to one score', () => {
  const periodScores = [
    ...createPeriods('half', [0, 0], [0, 0]),
    ...createPeriods('overtime', [1, 0], [1, 1]),
  ];

  expect(getGroups([], { periodScores })[0].score).toEqual({
    home: 2,
    away: 1,
  });
});

test('a shoot-out has a running score of its own', () => {
  const [{ incidents }] = getGroups([
    { type: 'shootout_goal', teamSide: 'home' },
    { type: 'shootout_miss', teamSide: 'away' },
    { type: 'shootout_goal', teamSide: 'home' },
  ]);

  expect(incidents.map(kick => kick.score)).toEqual([
    { home: 2, away: 0 },
    null,
    { home: 1, away: 0 },
  ]);
});

test('an away player’s own goal is drawn on the home side', () => {
  expect(getDisplaySide({ type: 'own_goal', teamSide: 'away' })).toBe('home');
});
