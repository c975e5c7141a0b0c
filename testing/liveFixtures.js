import { CHANNELS, COMPETITIONS, TEAMS, validateFixture } from './fixtures';

/** Delivers a message on the socket that `services` opened last. */
export function pushMessage(services, type, events = []) {
  const message = validateFixture('LiveMessage', { type, events });
  services.sockets.at(-1).onmessage({ data: JSON.stringify(message) });
}

export const createIncident = fields =>
  validateFixture('Incident', {
    id: 'g1',
    type: 'goal',
    minute: 18,
    stoppageMinute: null,
    period: null,
    teamSide: 'home',
    playerName: 'E. Yalçın',
    assistName: null,
    replacedPlayerName: null,
    points: 1,
    detail: null,
    isCancelled: false,
    score: null,
    ...fields,
  });

export const createPeriods = (type, ...scores) =>
  scores.map(([home, away, tiebreak = null]) => ({
    type,
    home,
    away,
    tiebreak,
  }));

/** A response of `/events/{id}`. `relatedEvents` are those that its id lists name. */
export const createEventDetail = (
  event,
  { relatedEvents = [], ...fields } = {},
) =>
  validateFixture('EventDetail', {
    ...event,
    venueName: null,
    venueCity: null,
    refereeName: null,
    homeFormation: null,
    awayFormation: null,
    incidents: [],
    lineups: [],
    stats: [],
    results: [],
    hasStandings: false,
    sessionIds: [],
    homeFormIds: [],
    awayFormIds: [],
    meetingIds: [],
    events: [event, ...relatedEvents],
    teams: TEAMS,
    competitions: COMPETITIONS,
    channels: CHANNELS,
    ...fields,
  });
