import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSportDefinition } from '../../sports';
import {
  useCompetition,
  useEvent,
  useEventPhase,
  useTeam,
} from '../../store/entities/hooks';
import { createStylesHook, spacing } from '../../theme';
import { isWatchablePhase } from '../../utils/eventPhase';
import { getEventCompetitionName } from '../competitionName';
import { ThemedText, Touchable } from '../ui';
import { ChannelColumn } from './ChannelColumn';
import { SessionBody } from './SessionBody';
import { SidesBody } from './SidesBody';
import { StatusColumn } from './StatusColumn';
import { describeEvent, getStatusLabel } from './statusLabel';

/** `showsCompetition` and `showsDate` add context in lists that mix competitions or days. */
export const EventRow = memo(function EventRowContent({
  eventId,
  showsCompetition = false,
  showsDate = false,
  showsChannel = true,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const event = useEvent(eventId);
  const phase = useEventPhase(eventId);
  const teams = {
    home: useTeam(event.homeTeamId),
    away: useTeam(event.awayTeamId),
  };
  const competition = useCompetition(event.competitionId);
  const status = getStatusLabel(event, phase, t);
  const isWatchable = isWatchablePhase(phase);
  const hasChannelText =
    isWatchable && (event.broadcasts.length > 0 || event.hasNoBroadcast);
  const hasChannelColumn =
    showsChannel &&
    (hasChannelText || !getSportDefinition(event.sportId).hasWideRow);

  return (
    <View testID="event-row" style={styles.row}>
      <Touchable
        label={describeEvent(event, teams, status, t)}
        onPress={() => navigation.push('MatchDetail', { eventId })}
        style={styles.main}
      >
        <StatusColumn event={event} status={status} showsDate={showsDate} />
        <View style={styles.body}>
          {showsCompetition && (
            <ThemedText
              variant="tabLabel"
              color="textSubdued"
              numberOfLines={1}
            >
              {getEventCompetitionName(event, competition, t)}
            </ThemedText>
          )}
          {teams.home && teams.away ? (
            <SidesBody
              event={event}
              teams={teams}
              isLive={status.color === 'live'}
            />
          ) : (
            <SessionBody event={event} />
          )}
        </View>
      </Touchable>
      {hasChannelColumn && (
        <ChannelColumn event={event} isWatchable={isWatchable} />
      )}
    </View>
  );
});

const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row' },
  main: {
    flex: 1,
    minHeight: 68,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  body: { flex: 1, paddingRight: spacing.md, gap: spacing.xs },
}));
