import { createEvent } from '../../../testing/fixtures';
import { getAggregate } from './aggregate';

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
  ['no earlier meeting', secondLeg, undefined],
  [
    'a meeting in another season',
    secondLeg,
    { ...firstLeg, seasonId: 'other' },
  ],
  ['a meeting in another round', secondLeg, { ...firstLeg, round: '3' }],
  [
    'a group-stage return match',
    { ...secondLeg, round: 'group_stage' },
    { ...firstLeg, round: 'group_stage' },
  ],
])('%s gives no aggregate', (_name, event, previous) => {
  expect(getAggregate(event, previous)).toBeNull();
});
