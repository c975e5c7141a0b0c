import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

/**
 * Splits `starters`, listed from the back and from each line's right, into the goalkeeper's line
 * and those of `formation`. Returns null if there is no formation or the players do not fill it.
 */
export function arrangeFormation(starters, formation) {
  if (!formation) {
    return null;
  }
  const lineSizes = [1, ...formation.split('-').map(Number)];
  const players = sortBy(starters, player => player.position !== 'GK');
  return sum(lineSizes) === players.length
    ? lineSizes.map(size => players.splice(0, size))
    : null;
}
