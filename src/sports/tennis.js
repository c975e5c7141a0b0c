import { formatPeriodClock } from './clocks';
import { createSportDefinition } from './definition';
import {
  listPeriodColumns,
  listPlayedColumns,
  listSetColumns,
  listTotalColumn,
} from './scoreColumns';

/** A row has no room for more sets beside the points and a channel. */
const MAX_LIVE_ROW_SET_COUNT = 2;

const listPointsColumn = ({ game }) =>
  game
    ? [{ key: 'points', kind: 'points', home: game.home, away: game.away }]
    : [];

/** The games of each set, then the points of the game in play. */
function listRowColumns(event) {
  const sets = listPlayedColumns(event);
  if (sets.length === 0) {
    return listTotalColumn(event);
  }
  const isCrowded =
    event.status === 'live' && sets.length > MAX_LIVE_ROW_SET_COUNT;
  return [
    ...(isCrowded ? listSetColumns(event).reverse() : sets),
    ...listPointsColumn(event),
  ];
}

const listTableColumns = (event, periods, t) => [
  ...listPeriodColumns(event, periods, t).filter(
    column => column.kind !== 'total',
  ),
  ...listPointsColumn(event).map(column => ({
    ...column,
    label: t('sports:gamePoints'),
  })),
];

export const tennis = createSportDefinition({
  id: 'tennis',
  icon: 'tennis',
  usualDurationMinutes: 150,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: ['played', 'won', 'lost', 'points'],
  periods: { type: 'set' },
  formatClock: formatPeriodClock,
  listRowColumns,
  listTableColumns,
  venueKey: 'court',
  summarySections: ['scoreTable', 'keyStats'],
  hasWideRow: true,
  finishedKey: 'ended',
});
