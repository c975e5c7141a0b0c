import { formatPeriodClock } from './clocks';
import { defineSport } from './definition';

export const americanFootball = defineSport({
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
