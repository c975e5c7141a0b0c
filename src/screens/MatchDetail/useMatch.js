import { getSportDefinition } from '../../sports';
import {
  useCompetition,
  useEventPhase,
  useTeam,
} from '../../store/entities/hooks';

/**
 * What every part of the screen reads. The score always comes from `event`, which the lists
 * share. `detail` is null until it has loaded; a session has neither of `teams`.
 *
 * @param {import('../../api/events').Event} event
 * @param {import('../../api/eventDetail').EventDetail | null} detail
 */
export function useMatch(event, detail) {
  return {
    event,
    detail,
    phase: useEventPhase(event.id),
    sport: getSportDefinition(event.sportId),
    competition: useCompetition(event.competitionId),
    teams: { home: useTeam(event.homeTeamId), away: useTeam(event.awayTeamId) },
  };
}

export const hasSides = ({ teams }) => Boolean(teams.home && teams.away);

export const isLive = ({ phase }) => phase === 'live' || phase === 'halftime';
