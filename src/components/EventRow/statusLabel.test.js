import { createI18n } from '../../i18n';
import { createEvent, createLiveEvent, TEAMS } from '../../../testing/fixtures';
import { createPeriods } from '../../../testing/liveFixtures';
import { getEventPhase } from '../../utils/eventPhase';
import { describeEvent, getStatusLabel, joinStatusLabel } from './statusLabel';

const { t } = createI18n('tr');
const getLabel = event =>
  getStatusLabel(event, getEventPhase(event, Date.now()), t);

test.each([
  ['football', { minute: 45, stoppageMinute: 2 }, "45+2'"],
  ['football', { minute: null }, 'Canlı'],
  ['football', { status: 'halftime' }, 'İY'],
  ['football', { shootoutScore: { home: 2, away: 1 } }, 'Pen. 2-1'],
  [
    'football',
    { minute: 90, stoppageMinute: 4, updatedAt: '2027-01-17T16:45:00Z' },
    "Veri gecikiyor 90+4'",
  ],
  ['football', { status: 'finished', resultType: 'extra_time' }, 'Uz.'],
  ['handball', { minute: 52 }, "52'"],
  ['basketball', { period: 3, clock: '4:12' }, '3. P 4:12'],
  ['basketball', { period: 6, clock: '0:40' }, 'Uz.2 0:40'],
  ['american_football', { period: 4, clock: '2:00' }, '4. Ç 2:00'],
  [
    'volleyball',
    { periodScores: createPeriods('set', [25, 20], [3, 1]) },
    '2. Set',
  ],
  ['tennis', { status: 'halftime' }, 'Ara'],
  ['mma', { period: 2, clock: '3:41' }, '2. Raunt 3:41'],
  ['motorsport', { laps: { completed: 23, total: 58 } }, 'Tur 23/58'],
  ['motorsport', { status: 'finished' }, 'Bitti'],
])('%s with %j is labelled "%s"', (sportId, fields, expected) => {
  expect(
    joinStatusLabel(getLabel(createLiveEvent({ sportId, ...fields }))),
  ).toBe(expected);
});

test.each([
  ['a postponed match has no score', { status: 'postponed' }, 'Ert.'],
  [
    'a shoot-out is not added to the score',
    {
      homeScore: 3,
      awayScore: 3,
      shootoutScore: { home: 4, away: 2 },
      resultType: 'penalties',
      winner: 'home',
    },
    '3-3, Pen. 4-2, Kazanan: Galatasaray',
  ],
  [
    'the opponent of a retired leader wins',
    {
      sportId: 'tennis',
      homeScore: 1,
      awayScore: 0,
      resultType: 'retired',
      winner: 'away',
    },
    '1-0, Çekildi, Kazanan: Fenerbahçe',
  ],
  [
    'a fight has its method, round and time',
    {
      sportId: 'mma',
      winner: 'home',
      fight: { method: 'ko', round: 2, time: '3:41' },
    },
    'Bitti, Kazanan: Galatasaray, Nakavt · 2. Raunt · 3:41',
  ],
])('in the row’s sentence, %s', (_name, fields, expected) => {
  const event = createEvent({ status: 'finished', ...fields });
  const [home, away] = TEAMS;

  expect(describeEvent(event, { home, away }, getLabel(event), t)).toBe(
    `Galatasaray – Fenerbahçe, ${expected}`,
  );
});
