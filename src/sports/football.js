import { createSportDefinition } from './definition';

export const football = createSportDefinition({
  id: 'football',
  icon: 'soccer',
  usualDurationMinutes: 120,
  alertTypes: ['kickoff', 'goal', 'halftime', 'fulltime'],
  standingsColumns: [
    'played',
    'won',
    'drawn',
    'lost',
    'goalsFor',
    'goalsAgainst',
    'goalDifference',
    'points',
  ],
  periods: { type: 'half', count: 2, minutes: 45 },
  summarySections: ['timeline', 'keyStats'],
  hasPitch: true,
  hasAggregate: true,
});
