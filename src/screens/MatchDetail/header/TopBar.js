import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { AlertBell } from '../../../components/AlertBell';
import { BackButton } from '../../../components/StackHeader';
import { TeamCrest } from '../../../components/TeamCrest';
import { getCompetitionName } from '../../../components/competitionName';
import { ThemedText } from '../../../components/ui';
import { spacing } from '../../../theme';
import { isWatchablePhase } from '../../../utils/eventPhase';
import { getEventTitle, getRoundName } from '../../../utils/names';
import { hasSides, isLive } from '../useMatch';
import { getHeadline } from './headline';
import { ShareButton } from './ShareButton';

export const TOP_BAR_HEIGHT = 56;

function CompactScore({ match }) {
  const { t } = useTranslation();
  const { score, placeholder, status } = getHeadline(match, t);
  return (
    <View style={hasSides(match) && styles.compact}>
      {hasSides(match) ? (
        <View style={styles.sides}>
          <TeamCrest team={match.teams.home} size={24} />
          <ThemedText variant="title">
            {score ? `${score.home} – ${score.away}` : placeholder}
          </ThemedText>
          <TeamCrest team={match.teams.away} size={24} />
        </View>
      ) : (
        <ThemedText variant="heading" numberOfLines={1}>
          {getEventTitle(match.event, null, null, t)}
        </ThemedText>
      )}
      <ThemedText
        variant="detail"
        color={isLive(match) ? 'live' : 'text'}
        numberOfLines={1}
      >
        {status}
      </ThemedText>
    </View>
  );
}

/** The competition's name fades into the score as `collapseRatio` goes from 0 to 1. */
export function TopBar({ match, collapseRatio }) {
  const { t } = useTranslation();
  const { event, competition, phase } = match;
  const round = hasSides(match) && getRoundName(event, t);
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(collapseRatio.value, [0.4, 0.7], [1, 0], 'clamp'),
  }));
  const scoreStyle = useAnimatedStyle(() => ({
    opacity: interpolate(collapseRatio.value, [0.7, 1], [0, 1], 'clamp'),
  }));
  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={styles.center}>
        <Animated.View style={[styles.layer, titleStyle]}>
          <ThemedText variant="heading" role="heading" numberOfLines={1}>
            {getCompetitionName(competition, t)}
          </ThemedText>
          {Boolean(round) && (
            <ThemedText variant="detail" numberOfLines={1} style={styles.round}>
              {round}
            </ThemedText>
          )}
        </Animated.View>
        <Animated.View aria-hidden style={[styles.layer, scoreStyle]}>
          <CompactScore match={match} />
        </Animated.View>
      </View>
      <ShareButton match={match} />
      {(isWatchablePhase(phase) || phase === 'postponed') && (
        <AlertBell scope="event" targetId={event.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: TOP_BAR_HEIGHT,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  center: { flex: 1, alignSelf: 'stretch', marginLeft: spacing.xs },
  layer: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  round: { opacity: 0.8 },
  compact: { alignSelf: 'flex-start', alignItems: 'center' },
  sides: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
