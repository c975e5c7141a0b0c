import { StyleSheet, View } from 'react-native';
import { getOpposingSide } from '../../sports/results';
import { spacing } from '../../theme';
import { ThemedText } from '../ui';
import { ScoreHighlight } from './ScoreHighlight';

const DIGIT_WIDTH = 10;

function getColor({ event, column, side, isLive }) {
  if (column.kind === 'period') {
    return column[side] > column[getOpposingSide(side)]
      ? 'text'
      : 'textSubdued';
  }
  if (isLive) {
    return column.kind === 'current' ? 'text' : 'live';
  }
  return event.winner && event.winner !== side ? 'textSubdued' : 'text';
}

/** One side's value in a `ScoreColumn`. As in print, only the loser's tie-break points show. */
export function ScoreCell(props) {
  const { event, column, side } = props;
  const { kind, tiebreak } = column;
  const color = getColor(props);
  const digitCount =
    kind === 'points' ? 2 : String(Math.max(column.home, column.away)).length;
  const hasLostTiebreak =
    kind === 'period' && tiebreak?.[side] < tiebreak?.[getOpposingSide(side)];
  const hasLongTiebreak =
    kind === 'period' && Math.min(tiebreak?.home, tiebreak?.away) >= 10;
  return (
    <View style={[styles.cell, hasLongTiebreak && styles.wideCell]}>
      {kind === 'total' && (
        <ScoreHighlight eventId={event.id} score={column[side]} />
      )}
      <ThemedText
        variant={kind === 'total' ? 'score' : 'labelStrong'}
        color={color}
        align="right"
        style={{ minWidth: digitCount * DIGIT_WIDTH }}
      >
        {column[side] ?? '–'}
      </ThemedText>
      {hasLostTiebreak && (
        <ThemedText
          variant="tabLabel"
          color={color}
          numberOfLines={1}
          style={styles.tiebreak}
        >
          {tiebreak[side]}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center' },
  wideCell: { marginRight: spacing.sm },
  tiebreak: {
    position: 'absolute',
    left: '100%',
    top: -spacing.xs,
    minWidth: spacing.lg,
  },
});
