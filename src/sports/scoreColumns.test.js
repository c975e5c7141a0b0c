import { createI18n } from '../i18n';
import { createLiveEvent } from '../../testing/fixtures';
import { createPeriods } from '../../testing/liveFixtures';
import { getSportDefinition } from '.';

const { t } = createI18n('en');
const GAME = { home: '40', away: '15', server: 'home' };

test.each([
  [
    'basketball shows the total',
    'basketball',
    { homeScore: 61, periodScores: createPeriods('quarter', [20, 18]) },
    [61],
  ],
  [
    'volleyball shows the set’s points, then the sets',
    'volleyball',
    { homeScore: 1, periodScores: createPeriods('set', [25, 20], [14, 9]) },
    [14, 1],
  ],
  [
    'tennis shows each set, then the points',
    'tennis',
    { game: GAME, periodScores: createPeriods('set', [6, 3], [2, 1]) },
    [6, 2, '40'],
  ],
  [
    'a long tennis match replaces its earlier sets with the sets won',
    'tennis',
    {
      homeScore: 2,
      game: GAME,
      periodScores: createPeriods('set', [6, 3], [4, 6], [6, 1], [5, 4]),
    },
    [2, 5, '40'],
  ],
  ['tennis without games shows the sets won', 'tennis', { homeScore: 2 }, [2]],
  ['a fight shows no score', 'mma', { homeScore: null, awayScore: null }, []],
])('in a row, %s', (_name, sportId, fields, expected) => {
  const columns = getSportDefinition(sportId).listRowColumns(
    createLiveEvent(fields),
  );

  expect(columns.map(column => column.home)).toEqual(expected);
});

test.each([
  [1, ['Q1', 'Q2', 'Q3', 'Q4', 'T']],
  [6, ['Q1', 'Q2', 'Q3', 'Q4', 'OT', 'OT2', 'T']],
])(
  'a basketball table with %i periods played has the columns %j',
  (periodCount, expected) => {
    const { listTableColumns, periods } = getSportDefinition('basketball');
    const event = createLiveEvent({
      periodScores: createPeriods(
        'quarter',
        ...Array(periodCount).fill([9, 9]),
      ),
    });

    expect(
      listTableColumns(event, periods, t).map(column => column.label),
    ).toEqual(expected);
  },
);
