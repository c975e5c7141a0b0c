import groupBy from 'lodash/groupBy';

export const TIE_WIDTH = 176;
export const COLUMN_GAP = 20;
const ROW_GAP = 16;
const THIRD_PLACE_GAP = 48;
const THIRD_PLACE = 'third_place';
const WIDEST_DEFAULT_TIE_COUNT = 4;

/** The bracket's columns as arrays of ties. The third-place match has no column of its own. */
export const listColumns = ties =>
  Object.values(
    groupBy(
      ties.filter(tie => tie.roundName !== THIRD_PLACE),
      'roundName',
    ),
  );

/** The column to open on: the round being played, or the quarter-finals once they are over. */
export function findOpeningColumnIndex(columns) {
  const index = columns.findIndex(
    ties =>
      ties.length <= WIDEST_DEFAULT_TIE_COUNT ||
      ties.some(tie => tie.eventIds.length > 0 && !tie.winnerTeamId),
  );
  return Math.max(index, 0);
}

function createConnector(box, nextBox, tieHeight) {
  const startX = box.left + TIE_WIDTH;
  const [startY, endY] = [box.top, nextBox.top].map(top => top + tieHeight / 2);
  return `M${startX} ${startY}H${startX + COLUMN_GAP / 2}V${endY}H${nextBox.left}`;
}

/**
 * Positions the ties from `firstColumnIndex` on. Each column spreads its ties over the full
 * height, which centres a tie between the two that feed it. `connectors` is an SVG path.
 *
 * @param {import('../../../api/leagues').BracketTie[]} ties
 */
export function computeBracketLayout(ties, firstColumnIndex, tieHeight) {
  const columns = listColumns(ties).slice(firstColumnIndex);
  const columnHeight =
    Math.max(0, ...columns.map(column => column.length)) *
    (tieHeight + ROW_GAP);
  const boxes = columns.flatMap((column, columnIndex) =>
    column.map(tie => ({
      tie,
      left: columnIndex * (TIE_WIDTH + COLUMN_GAP),
      top:
        ((tie.order + 0.5) * columnHeight) / column.length -
        (tieHeight + ROW_GAP) / 2,
    })),
  );
  const connectors = boxes.flatMap(box => {
    const nextBox = boxes.find(({ tie }) => tie.id === box.tie.nextTieId);
    return nextBox ? createConnector(box, nextBox, tieHeight) : [];
  });

  const thirdPlaceTie = ties.find(tie => tie.roundName === THIRD_PLACE);
  if (thirdPlaceTie) {
    const { left, top } = boxes.at(-1) ?? { left: 0, top: -tieHeight };
    boxes.push({
      tie: thirdPlaceTie,
      left,
      top: top + tieHeight + THIRD_PLACE_GAP,
      isLabelled: true,
    });
  }
  return {
    rounds: columns.map(column => column[0].roundName),
    boxes,
    connectors: connectors.join(''),
    width: Math.max(...boxes.map(box => box.left)) + TIE_WIDTH,
    height: Math.max(...boxes.map(box => box.top)) + tieHeight,
  };
}
