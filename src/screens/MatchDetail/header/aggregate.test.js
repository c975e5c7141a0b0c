import { createEvent } from '../../../../testing/fixtures';
import { getAggregate, isFirstLegOf } from './aggregate';

const secondLeg = createEvent({
  round: 'quarter_final',
  homeScore: 1,
  awayScore: 0,
});
const firstLeg = {
  ...secondLeg,
  homeTeamId: 'fenerbahce',
  awayTeamId: 'galatasaray',
  homeScore: 2,
  awayScore: 1,
};

test('2-1 away and then 1-0 at home add up to 2-2', () => {
  expect(getAggregate(secondLeg, firstLeg)).toEqual({ home: 2, away: 2 });
});

test.each([
  ['the reverse match of the same round', true, secondLeg, firstLeg],
  [
    'a match of another season',
    false,
    secondLeg,
    { ...firstLeg, seasonId: 'other' },
  ],
  ['a match of another round', false, secondLeg, { ...firstLeg, round: '3' }],
  [
    'a reverse match in the group stage',
    false,
    { ...secondLeg, round: 'group_stage' },
    { ...firstLeg, round: 'group_stage' },
  ],
])('%s is the first leg: %s', (_name, expected, event, meeting) => {
  expect(isFirstLegOf(event, meeting)).toBe(expected);
});
