import { validateFixture } from './fixtures';

export const createSeason = fields =>
  validateFixture('SeasonSummary', {
    id: 'current',
    competitionId: 'super-lig',
    label: '2026/27',
    isCurrent: true,
    hasStandings: true,
    hasFixtures: true,
    hasBracket: false,
    ...fields,
  });

export const createStandingRow = fields =>
  validateFixture('StandingRow', {
    seasonId: 'current',
    groupName: null,
    teamId: 'galatasaray',
    position: 1,
    played: 16,
    won: 12,
    drawn: 3,
    lost: 1,
    goalsFor: 38,
    goalsAgainst: 12,
    points: 39,
    form: 'WWDWL',
    deductedPoints: 0,
    zone: null,
    ...fields,
  });

export const createTie = fields =>
  validateFixture('BracketTie', {
    id: 'final',
    seasonId: 'current',
    roundName: 'final',
    order: 0,
    homeTeamId: null,
    awayTeamId: null,
    eventIds: [],
    aggregate: null,
    shootoutScore: null,
    winnerTeamId: null,
    nextTieId: null,
    ...fields,
  });
