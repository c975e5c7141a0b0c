import { formatPeriodClock } from './clocks';
import { defineSport } from './definition';

export const mma = defineSport({
  id: 'mma',
  icon: 'karate',
  usualDurationMinutes: 60,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: ['won', 'lost', 'drawn'],
  periods: { type: 'round' },
  formatClock: formatPeriodClock,
  venueKey: 'arena',
  summarySections: ['fightResult', 'keyStats'],
  hasWideRow: true,
  finishedKey: 'ended',
});
