import partition from 'lodash/partition';
import zip from 'lodash/zip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TeamCrest } from '../../../components/TeamCrest';
import { Panel, ThemedText } from '../../../components/ui';
import { SIDES } from '../../../sports/results';
import { createStylesHook, spacing } from '../../../theme';
import { getTeamName, translateKey } from '../../../utils/names';
import { PanelHeading } from '../PanelHeading';
import { arrangeFormation } from './formation';
import { Pitch } from './Pitch';
import {
  describeIncidents,
  listPlayerIncidents,
  PlayerMarks,
} from './PlayerMarks';

const splitBySide = players => partition(players, { teamSide: 'home' });

function PlayerCell({ player, match }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const incidents = listPlayerIncidents(player, match.detail.incidents);
  const position =
    player.position && translateKey('sports:positions', player.position, t);
  const label = [
    getTeamName(match.teams[player.teamSide], t),
    player.number,
    player.playerName,
    position,
    ...describeIncidents(incidents, t),
  ];
  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.cell}
    >
      {player.number !== null && (
        <ThemedText
          variant="detail"
          color="textSubdued"
          align="center"
          style={styles.number}
        >
          {player.number}
        </ThemedText>
      )}
      <View style={styles.flexible}>
        <ThemedText variant="label" numberOfLines={2}>
          {player.playerName}
        </ThemedText>
        <View style={styles.notes}>
          {position && (
            <ThemedText variant="tabLabel" color="textSubdued">
              {position}
            </ThemedText>
          )}
          <PlayerMarks
            incidents={incidents}
            sport={match.sport}
            style={styles.shrinking}
          />
        </View>
      </View>
    </View>
  );
}

function LineupColumns({ title, players, match }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel>
      <PanelHeading title={title} />
      <View aria-hidden style={styles.row}>
        {SIDES.map(side => (
          <View key={side} style={styles.cell}>
            <TeamCrest team={match.teams[side]} />
            <ThemedText
              variant="labelStrong"
              numberOfLines={1}
              style={styles.flexible}
            >
              {getTeamName(match.teams[side], t, { isShort: true })}
            </ThemedText>
          </View>
        ))}
      </View>
      {zip(...splitBySide(players)).map((pair, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {pair.map((player, index) =>
            player ? (
              <PlayerCell key={index} player={player} match={match} />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </Panel>
  );
}

export function EventLineups({ match }) {
  const { t } = useTranslation('match');
  const { detail, sport } = match;
  const [starters, bench] = partition(detail.lineups, 'starter');
  const [homeStarters, awayStarters] = splitBySide(starters);
  const homeLines = arrangeFormation(homeStarters, detail.homeFormation);
  const awayLines = arrangeFormation(awayStarters, detail.awayFormation);
  const size = Math.max(homeStarters.length, awayStarters.length);
  return (
    <>
      {sport.hasPitch && homeLines && awayLines && (
        <Pitch match={match} homeLines={homeLines} awayLines={awayLines} />
      )}
      {starters.length > 0 && (
        <LineupColumns
          title={t('lineups.starters', { size })}
          players={starters}
          match={match}
        />
      )}
      {bench.length > 0 && (
        <LineupColumns
          title={t('lineups.bench')}
          players={bench}
          match={match}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  cell: {
    flex: 1,
    minHeight: 44,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  number: { minWidth: 22 },
  flexible: { flex: 1 },
  shrinking: { flexShrink: 1 },
  notes: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
