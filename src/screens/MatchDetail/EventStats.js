import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Panel, ThemedText } from '../../components/ui';
import { getOpposingSide, SIDES } from '../../sports/results';
import { spacing, useAppTheme } from '../../theme';
import { getTeamName, translateKey } from '../../utils/names';

const BAR_HEIGHT = 6;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
const KEY_STAT_COUNT = 3;

function formatValue(stat, side, t) {
  const value = stat[side].toLocaleString(t('common:language'));
  const isPercentage =
    stat.key === 'possession' || stat.key.endsWith('_percent');
  return isPercentage ? t('match:percent', { value }) : value;
}

/** One side's share of the total. Both bars grow from the middle. */
function ShareBar({ stat, side }) {
  const { colors } = useAppTheme();
  // Rushing yards can be negative.
  const value = Math.max(stat[side], 0);
  const otherValue = Math.max(stat[getOpposingSide(side)], 0);
  const percent = value > 0 ? (100 * value) / (value + otherValue) : 0;
  return (
    <View style={styles.flexible}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect {...BAR_SHAPE} width="100%" fill={colors.surfaceRaised} />
        <Rect
          {...BAR_SHAPE}
          x={side === 'home' ? `${100 - percent}%` : 0}
          width={`${percent}%`}
          fill={value > otherValue ? colors.accent : colors.draw}
        />
      </Svg>
    </View>
  );
}

function PairedBars({ stat, teams }) {
  const { t } = useTranslation();
  const name = translateKey('sports:stats', stat.key, t);
  const values = SIDES.map(
    side => `${getTeamName(teams[side], t)} ${formatValue(stat, side, t)}`,
  );
  return (
    <View
      accessible
      aria-label={[name, ...values].join(', ')}
      style={styles.row}
    >
      <View style={styles.line}>
        <ThemedText variant="labelStrong" style={styles.value}>
          {formatValue(stat, 'home', t)}
        </ThemedText>
        <ThemedText
          variant="label"
          color="textSubdued"
          align="center"
          style={styles.flexible}
        >
          {name}
        </ThemedText>
        <ThemedText variant="labelStrong" align="right" style={styles.value}>
          {formatValue(stat, 'away', t)}
        </ThemedText>
      </View>
      <View style={styles.line}>
        {SIDES.map(side => (
          <ShareBar key={side} stat={stat} side={side} />
        ))}
      </View>
    </View>
  );
}

export function EventStats({ match, maxRowCount }) {
  return (
    <Panel style={styles.panel}>
      {match.detail.stats.slice(0, maxRowCount).map((stat, index) => (
        <PairedBars key={index} stat={stat} teams={match.teams} />
      ))}
    </Panel>
  );
}

/** The first statistics in the feed's order, for the Summary. */
export function KeyStats({ match }) {
  return <EventStats match={match} maxRowCount={KEY_STAT_COUNT} />;
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, paddingBottom: spacing.lg, gap: spacing.lg },
  row: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { minWidth: 44 },
  flexible: { flex: 1 },
});
