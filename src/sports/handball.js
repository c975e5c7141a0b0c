import { createSportDefinition } from './definition';

export const handball = createSportDefinition({
  id: 'handball',
  icon: 'handball',
  usualDurationMinutes: 100,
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
  periods: { type: 'half', count: 2, minutes: 30 },
  venueKey: 'arena',
  summarySections: ['scoreTable', 'keyStats', 'timeline'],
  hasAggregate: true,
});
