import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ThemedText } from '../../../components/ui';
import { formatMinute } from '../../../sports/clocks';
import { formatScore } from '../../../sports/results';
import { createStylesHook, corners, spacing } from '../../../theme';
import { getTeamName, translateKey } from '../../../utils/names';
import { IncidentIcon } from '../IncidentIcon';
import { getDisplaySide } from './timelineGroups';

/** The icon alone does not tell these from an ordinary goal or kick. */
const NAMED_TYPES = ['penalty', 'shootout_miss'];

function getTexts(incident, t) {
  const { type, detail, playerName, assistName, replacedPlayerName } = incident;
  const typeName = detail
    ? translateKey('sports:plays', detail, t)
    : t(`incidents.${type}`);
  const title =
    type === 'own_goal' && playerName
      ? t('timeline.ownGoal', { name: playerName })
      : playerName;
  const notes = incident.isCancelled
    ? [
        t(
          type.startsWith('card_') || type === 'sub'
            ? 'statuses.cancelled'
            : 'timeline.cancelled',
        ),
      ]
    : [
        playerName && (detail || NAMED_TYPES.includes(type)) && typeName,
        assistName && t('timeline.assist', { name: assistName }),
        replacedPlayerName &&
          t('timeline.replaced', { name: replacedPlayerName }),
      ];
  return {
    typeName,
    title: title ?? typeName,
    note: notes.filter(Boolean).join(' · '),
  };
}

/** The home side's incidents read from the left, the away side's from the right. */
export function IncidentRow({ incident, match }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const side = getDisplaySide(incident);
  const align = side === 'home' ? 'left' : 'right';
  const { typeName, title, note } = getTexts(incident, t);
  const minute = incident.type.startsWith('shootout_')
    ? null
    : formatMinute(incident);
  const score = incident.score && formatScore(incident.score);
  const teamName = incident.teamSide && getTeamName(match.teams[side], t);
  const label = [...new Set([minute, typeName, teamName, title, note, score])]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible
      aria-label={label}
      style={[styles.row, side === 'away' && styles.reversed]}
    >
      {minute && (
        <ThemedText
          variant="detail"
          color="textSubdued"
          align={align}
          style={styles.minute}
        >
          {minute}
        </ThemedText>
      )}
      <View style={styles.icon}>
        <IncidentIcon incident={incident} sport={match.sport} />
      </View>
      {score && (
        <View style={styles.score}>
          <ThemedText variant="labelStrong">{score}</ThemedText>
        </View>
      )}
      <View style={styles.texts}>
        <ThemedText
          variant="labelStrong"
          color={incident.isCancelled ? 'textSubdued' : 'text'}
          align={align}
          style={incident.isCancelled && styles.cancelled}
        >
          {title}
        </ThemedText>
        {Boolean(note) && (
          <ThemedText variant="detail" color="textSubdued" align={align}>
            {note}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 44,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  reversed: { flexDirection: 'row-reverse' },
  minute: { minWidth: 36 },
  icon: { width: 22, alignItems: 'center' },
  score: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: corners.chip,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
}));
