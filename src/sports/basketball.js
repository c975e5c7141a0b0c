import { formatPeriodClock } from './clocks';
import { createSportDefinition } from './definition';

export const basketball = createSportDefinition({
  id: 'basketball',
  icon: 'basketball',
  usualDurationMinutes: 120,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: [
    'played',
    'won',
    'lost',
    'goalsFor',
    'goalsAgainst',
    'goalDifference',
    'points',
  ],
  periods: { type: 'period', count: 4, minutes: 10 },
  formatClock: formatPeriodClock,
  venueKey: 'arena',
  summarySections: ['scoreTable', 'keyStats'],
  hasWideRow: true,
});
