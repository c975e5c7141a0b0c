import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertBell } from '../../components/AlertBell';
import { ChannelChip } from '../../components/ChannelChip';
import { getEventCompetitionName } from '../../components/competitionName';
import { CompetitionLogo } from '../../components/CompetitionLogo';
import { ThemedText, Touchable } from '../../components/ui';
import {
  useCompetition,
  useEvent,
  useEventPhase,
  useTeam,
} from '../../store/entities/hooks';
import { spacing, useAppTheme } from '../../theme';
import { formatTimeOfDay } from '../../utils/dates';
import {
  isInPlay,
  isOnAirPhase,
  isWatchablePhase,
} from '../../utils/eventPhase';
import { getEventTitle } from '../../utils/names';

const TIME_WIDTH = 68;

function BroadcastNote({ broadcasts }) {
  const { t } = useTranslation();
  if (!broadcasts[0].isConfirmed) {
    return (
      <ThemedText variant="detail" color="textSubdued">
        {t('broadcast.unconfirmed')}
      </ThemedText>
    );
  }
  if (broadcasts.some(broadcast => broadcast.isFreeToAir)) {
    return (
      <ThemedText variant="detail" color="accent">
        {t('broadcast.freeToAir')}
      </ThemedText>
    );
  }
  return null;
}

export function GuideRow({ eventId, broadcasts }) {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const event = useEvent(eventId);
  const phase = useEventPhase(eventId);
  const competition = useCompetition(event.competitionId);
  const title = getEventTitle(
    event,
    useTeam(event.homeTeamId),
    useTeam(event.awayTeamId),
    t,
  );

  const competitionName = getEventCompetitionName(event, competition, t);
  const time = event.isStartTimeConfirmed
    ? formatTimeOfDay(event.startAt)
    : t('sports:phases.timeUnknown');
  const score =
    event.homeScore === null ? null : `${event.homeScore}-${event.awayScore}`;
  const restingColor = isWatchablePhase(phase) ? 'text' : 'textSubdued';
  const hasBell = isWatchablePhase(phase) && score === null;
  // The free-to-air note follows the last chip, so free channels come last.
  const orderedBroadcasts = sortBy(broadcasts, 'isFreeToAir');

  return (
    <View testID="guide-row" style={styles.row}>
      {/* The row's button lies behind its content, so that the chips stay separate controls. */}
      <Touchable
        label={[time, title, score, competitionName].filter(Boolean).join(', ')}
        onPress={() => navigation.push('MatchDetail', { eventId })}
        pressedStyle={{ backgroundColor: colors.surfaceRaised }}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.time}>
        <ThemedText
          variant={event.isStartTimeConfirmed ? 'score' : 'tabLabel'}
          color={isOnAirPhase(phase) ? 'live' : restingColor}
          align="center"
        >
          {time}
        </ThemedText>
        {isOnAirPhase(phase) && (
          <ThemedText variant="badge" color="live" align="center">
            {phase === 'stale' ? t('sports:phases.stale') : t('liveBadge')}
          </ThemedText>
        )}
      </View>
      <View style={styles.body}>
        <View aria-hidden style={styles.texts}>
          <View style={styles.competition}>
            <CompetitionLogo
              competition={competition}
              size={14}
              color="textSubdued"
            />
            <ThemedText
              variant="detail"
              color="textSubdued"
              numberOfLines={1}
              style={styles.competitionName}
            >
              {competitionName}
            </ThemedText>
          </View>
          <ThemedText numberOfLines={2}>{title}</ThemedText>
        </View>
        <View style={styles.chips}>
          {orderedBroadcasts.map(broadcast => (
            <ChannelChip key={broadcast.channelId} broadcast={broadcast} />
          ))}
          <BroadcastNote broadcasts={broadcasts} />
        </View>
      </View>
      {score && (
        <View aria-hidden style={styles.score}>
          <ThemedText
            variant="score"
            color={isInPlay(event) ? 'live' : 'textSubdued'}
          >
            {score}
          </ThemedText>
        </View>
      )}
      {hasBell && (
        <AlertBell scope="event" targetId={eventId} color="textSubdued" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: 10,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  time: {
    width: TIME_WIDTH,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  body: { flex: 1, gap: 6, pointerEvents: 'box-none' },
  texts: { gap: 2, pointerEvents: 'none' },
  competition: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  competitionName: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'box-none',
  },
  score: { paddingHorizontal: 10, pointerEvents: 'none' },
});
