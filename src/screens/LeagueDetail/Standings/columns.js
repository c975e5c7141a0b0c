import sumBy from 'lodash/sumBy';

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 8;
const MAX_FONT_SCALE = 1.4;
const MIN_NAME_WIDTH = 84;
/** The gutters, the card's borders, the position and the row's padding. */
const FIXED_WIDTH = 72;
const CREST_WIDTH = 26;
const FORM_BADGE_WIDTH = 18;
/** The column's heading must fit. */
const MIN_FORM_WIDTH = 44;

/** Where a draw earns a point, goal difference says more than wins and losses do. */
export function getCompactColumns(columnKeys) {
  const compactKeys = ['drawn', 'points'].every(key => columnKeys.includes(key))
    ? ['played', 'goalDifference', 'points']
    : ['played', 'won', 'drawn', 'lost', 'points'];
  return columnKeys.filter(key => compactKeys.includes(key));
}

/** @param {import('../../../api/leagues').StandingRow} row */
export function formatCell(row, key) {
  if (key === 'goalDifference') {
    const difference = row.goalsFor - row.goalsAgainst;
    return difference > 0 ? `+${difference}` : `${difference}`;
  }
  return key === 'points' && row.deductedPoints > 0
    ? `${row.points}*`
    : `${row[key]}`;
}

/** Sizes each column to its longest value. Form, then crests, give way to the team's name. */
export function planTable(rows, columnKeys, showsForm, { width, fontScale }) {
  const columns = columnKeys.map(key => {
    const minLength = key === 'points' ? 3 : 2;
    const length = Math.max(
      minLength,
      ...rows.map(row => formatCell(row, key).length),
    );
    return {
      key,
      width:
        length * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) +
        CELL_PADDING,
    };
  });
  const spareWidth =
    width - FIXED_WIDTH - MIN_NAME_WIDTH - sumBy(columns, 'width');
  const formWidth =
    FORM_BADGE_WIDTH * Math.max(0, ...rows.map(row => row.form.length));
  return {
    columns,
    formWidth: Math.max(formWidth, MIN_FORM_WIDTH),
    hasCrests: spareWidth >= CREST_WIDTH,
    hasForm:
      showsForm && formWidth > 0 && spareWidth >= CREST_WIDTH + formWidth,
  };
}
