import times from 'lodash/times';
import { getPeriodName } from './periods';

/**
 * One value for each side. `kind` is `total`, `period`, `current` (the period in play) or
 * `points` (those of a tennis game).
 *
 * @typedef {object} ScoreColumn
 * @property {string} key
 * @property {string} kind
 * @property {number | string | null} home
 * @property {number | string | null} away
 * @property {{ home: number, away: number } | null} [tiebreak]
 * @property {string} [label]
 */

export const listTotalColumn = ({ homeScore, awayScore }) =>
  homeScore === null
    ? []
    : [{ key: 'total', kind: 'total', home: homeScore, away: awayScore }];

export const listPlayedColumns = ({ periodScores, status }) =>
  periodScores.map((score, index) => ({
    ...score,
    key: `period-${index}`,
    kind:
      status === 'live' && index === periodScores.length - 1
        ? 'current'
        : 'period',
  }));

/** Every period, with blanks for the regulation periods still to be played, then the total. */
export function listPeriodColumns(event, periods, t) {
  const played = listPlayedColumns(event);
  return [
    ...times(Math.max(played.length, periods.count ?? 0), index => ({
      key: `period-${index}`,
      kind: 'period',
      home: null,
      away: null,
      ...played[index],
      label: getPeriodName(index + 1, periods, 'column', t),
    })),
    ...listTotalColumn(event).map(column => ({
      ...column,
      label: t(`sports:periods.${periods.type}.total`),
    })),
  ];
}

/** The points of the set in play, then the sets won. */
export const listSetColumns = event => [
  ...listPlayedColumns(event).filter(column => column.kind === 'current'),
  ...listTotalColumn(event),
];
