import { formatPeriodClock } from './clocks';
import { createSportDefinition } from './definition';

export const americanFootball = createSportDefinition({
  id: 'american_football',
  icon: 'football',
  usualDurationMinutes: 200,
  alertTypes: ['kickoff', 'goal', 'halftime', 'fulltime'],
  standingsColumns: ['won', 'lost', 'drawn', 'goalsFor', 'goalsAgainst'],
  periods: { type: 'quarter', count: 4, minutes: 15 },
  formatClock: formatPeriodClock,
  goalIcon: 'football',
  summarySections: ['scoreTable', 'timeline', 'keyStats'],
});
