import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScoreCell } from '../../../components/EventRow/ScoreCell';
import { SideName } from '../../../components/EventRow/SidesBody';
import { Panel } from '../../../components/ui';
import { SIDES } from '../../../sports/results';
import { spacing } from '../../../theme';
import { getTeamName } from '../../../utils/names';
import { HeadingLabel, PanelHeading } from '../PanelHeading';
import { isLive } from '../useMatch';

function describeLine(team, side, columns, t) {
  const values = columns
    .filter(column => column[side] !== null)
    .map(column => `${column.label}: ${column[side]}`);
  return [getTeamName(team, t), ...values].join(', ');
}

const getColumnStyle = ({ kind }) => [
  styles.column,
  (kind === 'total' || kind === 'points') && styles.wideColumn,
];

/** Each side's score by half, quarter or set. */
export function ScoreTable({ match }) {
  const { t } = useTranslation();
  const { event, sport, teams } = match;
  const columns = sport.listTableColumns(event, sport.periods, t);
  return (
    <Panel>
      <PanelHeading title={t('match:score')}>
        {columns.map(column => (
          <View key={column.key} aria-hidden style={getColumnStyle(column)}>
            <HeadingLabel numberOfLines={1}>{column.label}</HeadingLabel>
          </View>
        ))}
      </PanelHeading>
      <View style={styles.lines}>
        {SIDES.map(side => (
          <View
            key={side}
            accessible
            aria-label={describeLine(teams[side], side, columns, t)}
            style={styles.line}
          >
            <SideName event={event} side={side} team={teams[side]} />
            {columns.map(column => (
              <View key={column.key} style={getColumnStyle(column)}>
                <ScoreCell
                  event={event}
                  column={column}
                  side={side}
                  isLive={isLive(match)}
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  lines: { padding: spacing.md, gap: spacing.lg },
  line: { flexDirection: 'row', alignItems: 'center' },
  column: { width: 29, alignItems: 'center' },
  wideColumn: { width: 38, alignItems: 'flex-end' },
});
