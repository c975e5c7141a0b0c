import { getSportDefinition } from '../../../sports';
import { createStandingRow } from '../../../../testing/leagueFixtures';
import { getCompactColumns, planTable } from './columns';

test.each([
  ['football', ['played', 'goalDifference', 'points']],
  ['basketball', ['played', 'won', 'lost', 'points']],
  ['american_football', ['won', 'lost', 'drawn']],
])('the compact columns of %s are %j', (sportId, expected) => {
  expect(
    getCompactColumns(getSportDefinition(sportId).standingsColumns),
  ).toEqual(expected);
});

test.each([
  [1, true],
  [1.4, false],
])(
  'on a 360 pt screen at font scale %s, hasForm is %s',
  (fontScale, expected) => {
    const plan = planTable(
      [createStandingRow()],
      ['played', 'goalDifference', 'points'],
      true,
      { width: 360, fontScale },
    );

    expect(plan.hasForm).toBe(expected);
  },
);
