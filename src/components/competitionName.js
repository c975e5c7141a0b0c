import { isNamedCompetition } from '../api/leagues';
import { getSportName } from '../sports';
import { getLocalName } from '../utils/names';

/** A sport's catch-all competition is named after the sport. */
export const getCompetitionName = (competition, t) =>
  isNamedCompetition(competition)
    ? getLocalName(competition, t)
    : getSportName(competition.sportId, t);

/** In a catch-all competition, a listed event's `round` is the league that the operator typed. */
export function getEventCompetitionName(event, competition, t) {
  const hasTypedLeague =
    event.isScheduleOnly && event.round && !isNamedCompetition(competition);
  return hasTypedLeague ? event.round : getCompetitionName(competition, t);
}
