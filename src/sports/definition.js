import { formatMinuteClock } from './clocks';
import { listTotalColumn, listPeriodColumns } from './scoreColumns';

/**
 * Everything that differs between sports. Shared screens read it instead of testing a sport's id.
 *
 * @typedef {object} SportDefinition
 * @property {string} id
 * @property {string} icon
 * @property {number} usualDurationMinutes
 * @property {string[]} alertTypes
 * @property {string[]} standingsColumns
 * @property {{ type: string, count?: number, minutes?: number }} [periods] `type` is a key of
 *   `sports:periods`. Periods after `count` are overtime; a sport with no `count` has none.
 * @property {Function} formatClock `(event, periods, t)` gives `{ text, detail? }` during play.
 * @property {Function} listRowColumns `(event)` gives the score columns of a list row.
 * @property {Function} listTableColumns `(event, periods, t)` gives those of the score table.
 * @property {string[]} summarySections Keys of Match Detail's summary sections, in order.
 * @property {string} goalIcon The ball beside a goal on the timeline.
 * @property {string} finishedKey The key in `sports:phases` for a finished event.
 * @property {string} venueKey The key in `match:info` that names the venue.
 * @property {boolean} hasWideRow Whether a row with no channel to show uses that column's room.
 * @property {boolean} hasPitch Whether lineups with a formation are drawn on a football pitch.
 * @property {boolean} hasAggregate Whether a two-legged tie is decided by the sum of its scores.
 */
const DEFAULT_FIELDS = {
  formatClock: formatMinuteClock,
  listRowColumns: listTotalColumn,
  listTableColumns: listPeriodColumns,
  goalIcon: 'soccer',
  finishedKey: 'finished',
  venueKey: 'venue',
  hasWideRow: false,
  hasPitch: false,
  hasAggregate: false,
};

/** @returns {SportDefinition} */
export const createSportDefinition = fields => ({
  ...DEFAULT_FIELDS,
  ...fields,
});
