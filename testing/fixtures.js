import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApi, 'api');

/** Returns `value`, after checking it against the server's schema of that name. */
export function validateFixture(schemaName, value) {
  if (!ajv.validate(`api#/components/schemas/${schemaName}`, value)) {
    throw new Error(`Invalid ${schemaName} fixture: ${ajv.errorsText()}`);
  }
  return value;
}

export const createTeam = (id, name, fields) =>
  validateFixture('TeamSummary', {
    id,
    name,
    shortName: name,
    nameEn: null,
    abbreviation: null,
    sportId: 'football',
    kind: 'club',
    gender: 'men',
    countryCode: 'TR',
    primaryColor: null,
    secondaryColor: null,
    crestUrl: null,
    ...fields,
  });

export const createCompetition = (id, name, fields) =>
  validateFixture('CompetitionSummary', {
    id,
    name,
    nameEn: null,
    sportId: 'football',
    country: 'TR',
    type: 'league',
    gender: 'men',
    hasBracket: false,
    displayOrder: 0,
    logoUrl: null,
    ...fields,
  });

const createChannel = (id, name, fields) =>
  validateFixture('ChannelSummary', {
    id,
    name,
    shortName: name,
    platform: 'beIN',
    color: '#5C2D91',
    isFreeToAir: false,
    displayOrder: 0,
    logoUrl: null,
    ...fields,
  });

export const createBroadcast = fields => ({
  channelId: 'bein-sports-1',
  watchUrl: 'https://watch.test/bein',
  isFreeToAir: false,
  isConfirmed: true,
  ...fields,
});

/** Galatasaray - Fenerbahçe, one hour after the tests' clock. */
export const createEvent = fields =>
  validateFixture('EventSummary', {
    id: 'derby',
    revision: 1,
    updatedAt: '2027-01-17T17:00:00Z',
    status: 'scheduled',
    minute: null,
    stoppageMinute: null,
    period: null,
    clock: null,
    homeScore: null,
    awayScore: null,
    periodScores: [],
    shootoutScore: null,
    resultType: null,
    winner: null,
    game: null,
    fight: null,
    laps: null,
    leaders: [],
    sportId: 'football',
    competitionId: 'super-lig',
    seasonId: 'super-lig-2026-27',
    round: '17',
    groupName: null,
    startAt: '2027-01-17T18:00:00Z',
    isStartTimeConfirmed: true,
    isScheduleOnly: false,
    homeTeamId: 'galatasaray',
    awayTeamId: 'fenerbahce',
    title: null,
    sessionType: null,
    hasNoBroadcast: false,
    broadcasts: [],
    ...fields,
  });

export const createLiveEvent = fields =>
  createEvent({
    status: 'live',
    minute: 30,
    homeScore: 0,
    awayScore: 0,
    startAt: '2027-01-17T16:30:00Z',
    ...fields,
  });

export const TEAMS = [
  createTeam('galatasaray', 'Galatasaray'),
  createTeam('fenerbahce', 'Fenerbahçe'),
  createTeam('arsenal', 'Arsenal'),
  createTeam('liverpool', 'Liverpool'),
];
export const COMPETITIONS = [
  createCompetition('super-lig', 'Süper Lig'),
  createCompetition('premier-league', 'Premier Lig', {
    nameEn: 'Premier League',
    country: 'GB-ENG',
    displayOrder: 1,
  }),
];
export const CHANNELS = [
  createChannel('bein-sports-1', 'beIN SPORTS 1'),
  createChannel('s-sport', 'S Sport', { platform: 'S Sport' }),
  createChannel('trt-1', 'TRT 1', { platform: 'TRT', isFreeToAir: true }),
];

/** A response of `/events`; it also serves as one of `/broadcasts`. */
export const createEventList = (events, fields) =>
  validateFixture('DayEventList', {
    events,
    teams: TEAMS,
    competitions: COMPETITIONS,
    channels: CHANNELS,
    nextDates: {},
    ...fields,
  });
