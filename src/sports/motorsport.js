import { formatLapClock } from './clocks';
import { createSportDefinition } from './definition';

export const motorsport = createSportDefinition({
  id: 'motorsport',
  icon: 'flag-checkered',
  usualDurationMinutes: 90,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: ['won', 'points'],
  formatClock: formatLapClock,
  venueKey: 'circuit',
  summarySections: ['classification', 'sessions'],
  hasWideRow: true,
  finishedKey: 'ended',
});
