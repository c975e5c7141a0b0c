import times from 'lodash/times';
import { arrangeFormation } from './formation';

const createPlayers = count =>
  times(count, index => ({ number: index + 1, position: null }));

test('4-2-3-1 gives the goalkeeper’s line and four more', () => {
  const lines = arrangeFormation(createPlayers(11), '4-2-3-1');

  expect(lines.map(line => line.length)).toEqual([1, 4, 2, 3, 1]);
});

test('a goalkeeper who is listed last is still in goal', () => {
  const goalkeeper = { number: 99, position: 'GK' };

  expect(
    arrangeFormation([...createPlayers(10), goalkeeper], '4-4-2')[0],
  ).toEqual([goalkeeper]);
});

test.each([
  [11, null],
  [10, '4-4-2'],
])('%i players with the formation %s are not arranged', (count, formation) => {
  expect(arrangeFormation(createPlayers(count), formation)).toBeNull();
});
