import { formatPeriodClock } from './clocks';
import { createSportDefinition } from './definition';
import { listSetColumns } from './scoreColumns';

export const volleyball = createSportDefinition({
  id: 'volleyball',
  icon: 'volleyball',
  usualDurationMinutes: 120,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: [
    'played',
    'won',
    'lost',
    'goalsFor',
    'goalsAgainst',
    'points',
  ],
  periods: { type: 'set' },
  formatClock: formatPeriodClock,
  listRowColumns: listSetColumns,
  venueKey: 'arena',
  summarySections: ['scoreTable', 'keyStats'],
});
