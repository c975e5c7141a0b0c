import { createTie } from '../../../../testing/leagueFixtures';
import { computeBracketLayout, findOpeningColumnIndex } from './layout';

const TIE_HEIGHT = 84;
const createSemiFinal = (order, nextTieId) =>
  createTie({ id: `semi-${order}`, roundName: 'semi_final', order, nextTieId });
const createColumn = (tieCount, winnerTeamId) =>
  Array(tieCount).fill(createTie({ eventIds: ['leg'], winnerTeamId }));

test('a tie is centred between the two that feed it', () => {
  const ties = [
    createSemiFinal(0, 'final'),
    createSemiFinal(1, 'final'),
    createTie(),
  ];

  const { boxes } = computeBracketLayout(ties, 0, TIE_HEIGHT);

  expect(boxes.map(box => box.top)).toEqual([0, 100, 50]);
});

test('only a tie whose next tie is known has a line', () => {
  const ties = [
    createSemiFinal(0, 'final'),
    createSemiFinal(1, null),
    createTie(),
  ];

  expect(computeBracketLayout(ties, 0, TIE_HEIGHT).connectors).toBe(
    'M176 42H186V92H196',
  );
});

test('the third-place match stands under the final', () => {
  const ties = [
    createTie(),
    createTie({ id: 'third', roundName: 'third_place' }),
  ];

  const [final, thirdPlace] = computeBracketLayout(ties, 0, TIE_HEIGHT).boxes;

  expect(thirdPlace.left).toBe(final.left);
  expect(thirdPlace.top).toBeGreaterThan(final.top + TIE_HEIGHT);
});

test.each([
  ['the round being played', null, 1],
  ['the quarter-finals once the earlier rounds are over', 'arsenal', 2],
])('the bracket opens on %s', (_description, winnerTeamId, expectedIndex) => {
  const columns = [
    createColumn(16, 'arsenal'),
    createColumn(8, winnerTeamId),
    createColumn(4, 'arsenal'),
  ];

  expect(findOpeningColumnIndex(columns)).toBe(expectedIndex);
});
