import { translateKey } from '../utils/names';

export const SIDES = ['home', 'away'];

export const getOpposingSide = side => (side === 'home' ? 'away' : 'home');

export const formatScore = ({ home, away }) => `${home}-${away}`;

export const getScore = ({ homeScore, awayScore }) =>
  homeScore === null ? null : { home: homeScore, away: awayScore };

/** Returns `win`, `draw` or `loss` for a finished event. */
export function getOutcome(event, teamId) {
  if (!event.winner) {
    return 'draw';
  }
  return event[`${event.winner}TeamId`] === teamId ? 'win' : 'loss';
}

/** Whether the event has a winner that its score does not show. */
export const hasUnscoredWinner = event =>
  event.winner !== null &&
  !(
    event[`${event.winner}Score`] >
    event[`${getOpposingSide(event.winner)}Score`]
  );

export const getFightMethod = ({ method }, t) =>
  method && translateKey('sports:methods', method, t);

/** "Nakavt · 2. Raunt · 3:41", with the parts that the feed gives. */
export function describeFight(fight, t) {
  const round =
    fight.round && t('sports:periods.round.short', { number: fight.round });
  return [getFightMethod(fight, t), round, fight.time]
    .filter(Boolean)
    .join(' · ');
}

/** A driver's gap to the leader, or the time, or "DNF". */
export const formatResultTime = ({ isDnf, gap, time }, t) =>
  isDnf ? t('sports:didNotFinish') : (gap ?? time);
