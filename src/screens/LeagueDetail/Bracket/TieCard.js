import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { TeamCrest } from '../../../components/TeamCrest';
import { Glyph, ThemedText, Touchable } from '../../../components/ui';
import { useTeam } from '../../../store/entities/hooks';
import { selectEvents } from '../../../store/entities/selectors';
import { createStylesHook, corners, spacing } from '../../../theme';
import { isInPlay } from '../../../utils/eventPhase';
import { getRoundName, getTeamName } from '../../../utils/names';
import { formatLegs, formatScore } from './legs';

function TeamLine({ team, score, isLive, isEliminated }) {
  const { t } = useTranslation('leagues');
  const styles = useStyles();
  const color = team && !isEliminated ? 'text' : 'textSubdued';
  return (
    <View style={styles.line}>
      {team ? (
        <TeamCrest team={team} size={20} />
      ) : (
        <Glyph name="shield-outline" color="borderStrong" />
      )}
      <ThemedText
        variant="label"
        color={color}
        numberOfLines={1}
        style={styles.name}
      >
        {team
          ? getTeamName(team, t, { isShort: true })
          : t('bracket.undecided')}
      </ThemedText>
      <ThemedText variant="score" color={isLive ? 'live' : color}>
        {score}
      </ThemedText>
    </View>
  );
}

/** @param {{ tie: import('../../../api/leagues').BracketTie }} props */
export function TieCard({ tie, style, onPress }) {
  const { t } = useTranslation('leagues');
  const styles = useStyles();
  const teams = {
    home: useTeam(tie.homeTeamId),
    away: useTeam(tie.awayTeamId),
  };
  const winner = useTeam(tie.winnerTeamId);
  const legs = useSelector(
    state => tie.eventIds.map(id => selectEvents(state)[id]),
    shallowEqual,
  );
  const hasLegs = legs.length > 0;
  const legsText = hasLegs ? formatLegs(tie, legs, t) : null;
  const score = tie.aggregate && formatScore(tie.aggregate);
  const label = [
    getRoundName({ round: tie.roundName }, t),
    Object.values(teams)
      .map(team => (team ? getTeamName(team, t) : t('bracket.undecided')))
      .join(' – '),
    score && legs.length > 1 ? t('bracket.aggregate', { score }) : score,
    legsText,
    winner && t('bracket.winner', { name: getTeamName(winner, t) }),
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      disabled={!hasLegs}
      onPress={onPress}
      style={[styles.card, !hasLegs && styles.undecided, style]}
    >
      {Object.entries(teams).map(([side, team]) => (
        <TeamLine
          key={side}
          team={team}
          score={tie.aggregate?.[side]}
          isLive={legs.some(isInPlay)}
          isEliminated={winner && winner !== team}
        />
      ))}
      {hasLegs && (
        <ThemedText variant="detail" color="textSubdued" numberOfLines={1}>
          {legsText}
        </ThemedText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: corners.panel,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 3px 4px -3px ${colors.shadow}`,
    justifyContent: 'center',
    gap: spacing.xs,
  },
  undecided: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    boxShadow: [],
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
}));
