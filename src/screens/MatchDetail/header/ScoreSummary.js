import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ScoreHighlight } from '../../../components/EventRow/ScoreHighlight';
import { describeWinner } from '../../../components/EventRow/statusLabel';
import { InPlayMarker } from '../../../components/InPlayMarker';
import { TeamCrest } from '../../../components/TeamCrest';
import {
  Glyph,
  ThemedText,
  Touchable,
  useLiveRegion,
} from '../../../components/ui';
import { formatScore } from '../../../sports/results';
import { selectEvents } from '../../../store/entities/selectors';
import { createStylesHook, GUTTER, corners, spacing } from '../../../theme';
import { formatTimeOfDay } from '../../../utils/dates';
import { isWatchablePhase } from '../../../utils/eventPhase';
import { getTeamName, translateKey } from '../../../utils/names';
import { hasSides, isLive } from '../useMatch';
import { getAggregate, isFirstLegOf } from './aggregate';
import { getHeadline } from './headline';
import { WatchButton } from './WatchButton';

const MAX_FULL_NAME_LENGTH = 20;

/** A longer score, such as 108–104, is smaller, so that the names keep their room. */
function getScoreStyle(text, styles) {
  if (text.length <= 3) {
    return styles.shortScore;
  }
  return text.length <= 5 ? styles.mediumScore : styles.longScore;
}

function PhaseBadge({ match, text }) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, isLive(match) && styles.livePill]}>
      <View style={[styles.pillContent, isLive(match) && styles.liveContent]}>
        {match.phase === 'live' && <InPlayMarker />}
        <ThemedText
          variant="labelStrong"
          color={isLive(match) ? 'live' : 'text'}
          align="center"
          style={styles.shrinking}
        >
          {text}
        </ThemedText>
      </View>
    </View>
  );
}

function TeamLink({ team }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const name = getTeamName(team, t);
  return (
    <Touchable
      label={name}
      onPress={() => navigation.push('Team', { teamId: team.id })}
      style={styles.team}
    >
      <TeamCrest team={team} size={64} />
      <ThemedText align="center" numberOfLines={2}>
        {getTeamName(team, t, { isShort: name.length > MAX_FULL_NAME_LENGTH })}
      </ThemedText>
    </Touchable>
  );
}

function SidesHeadline({ match }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { event, teams, detail, sport } = match;
  const { score, placeholder, status } = getHeadline(match, t);
  const text = score ? `${score.home}–${score.away}` : placeholder;
  const firstLeg = useSelector(state =>
    detail?.meetingIds
      .map(id => selectEvents(state)[id])
      .find(meeting => isFirstLegOf(event, meeting)),
  );
  const aggregate =
    sport.hasAggregate && firstLeg && getAggregate(event, firstLeg);
  useLiveRegion(score && text);
  const notes = [
    aggregate && t('match:aggregate', { score: formatScore(aggregate) }),
    describeWinner(event, teams, t),
  ].filter(Boolean);
  return (
    <>
      <View style={styles.sides}>
        <TeamLink team={teams.home} />
        <View accessible aria-live="polite" style={styles.center}>
          <View>
            {score && <ScoreHighlight eventId={event.id} score={text} />}
            <ThemedText
              testID="header-score"
              variant="scoreboard"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={getScoreStyle(text, styles)}
            >
              {text}
            </ThemedText>
          </View>
          <PhaseBadge match={match} text={status} />
        </View>
        <TeamLink team={teams.away} />
      </View>
      {notes.length > 0 && (
        <ThemedText variant="label" align="center">
          {notes.join(' · ')}
        </ThemedText>
      )}
    </>
  );
}

function SessionHeadline({ match }) {
  const { t } = useTranslation();
  const { event, sport, phase } = match;
  const { status } = getHeadline(match, t);
  return (
    <View accessible style={useStyles().session}>
      <Glyph name={sport.icon} size={36} />
      <ThemedText variant="screenTitle" align="center">
        {event.title}
      </ThemedText>
      {event.sessionType && (
        <ThemedText variant="heading" align="center">
          {translateKey('sports:sessions', event.sessionType, t)}
        </ThemedText>
      )}
      <PhaseBadge
        match={match}
        text={
          phase === 'upcoming'
            ? `${status} · ${formatTimeOfDay(event.startAt)}`
            : status
        }
      />
    </View>
  );
}

export function ScoreSummary({ match }) {
  return (
    <View style={useStyles().scoreboard}>
      {hasSides(match) ? (
        <SidesHeadline match={match} />
      ) : (
        <SessionHeadline match={match} />
      )}
      {isWatchablePhase(match.phase) && <WatchButton event={match.event} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  scoreboard: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    gap: spacing.md,
  },
  sides: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  team: { flex: 1, alignItems: 'center', gap: spacing.xs },
  center: {
    maxWidth: '44%',
    paddingTop: spacing.xs,
    alignItems: 'center',
    gap: spacing.xs,
  },
  shortScore: { letterSpacing: 4, paddingLeft: 4 },
  mediumScore: { fontSize: 36 },
  longScore: { fontSize: 28 },
  session: { alignItems: 'center', gap: spacing.xs },
  pill: {
    maxWidth: '100%',
    borderRadius: corners.control,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  // The tint lies on the plain background, so that a team's colour cannot lower the contrast.
  livePill: { backgroundColor: colors.background },
  pillContent: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  liveContent: { backgroundColor: colors.liveTint },
  shrinking: { flexShrink: 1 },
}));
