import sum from 'lodash/sum';
import { getTeamColors } from '../../../theme';

/** Below this sum of RGB differences, two shirts are hard to tell apart. */
const MIN_COLOR_DISTANCE = 160;

const readChannel = (color, start) =>
  parseInt(color.slice(start, start + 2), 16);

const getColorDistance = (first, second) =>
  sum(
    [1, 3, 5].map(start =>
      Math.abs(readChannel(first, start) - readChannel(second, start)),
    ),
  );

/** Each side's `[shirt, trim]`. The away side swaps them when its shirt clashes with the home one. */
export function getKitColors(teams) {
  const home = getTeamColors(teams.home);
  const [shirt, trim] = getTeamColors(teams.away);
  const isClashing = getColorDistance(home[0], shirt) < MIN_COLOR_DISTANCE;
  return { home, away: isClashing ? [trim, shirt] : [shirt, trim] };
}
