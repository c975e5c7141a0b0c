import { formatPeriodClock } from './clocks';
import { createSportDefinition } from './definition';

export const mma = createSportDefinition({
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
