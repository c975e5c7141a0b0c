import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useCompetition,
  useEvent,
  useEventPhase,
  useTeam,
} from '../../store/entities/hooks';
import { createStylesHook, spacing } from '../../theme';
import { formatDate, getEventDateKey } from '../../utils/dates';
import { isWatchablePhase } from '../../utils/eventPhase';
import { getEventTitle, getLocalName } from '../../utils/names';
import { ThemedText, Touchable } from '../ui';
import { ChannelColumn } from './ChannelColumn';
import { SidesBody } from './SidesBody';
import { describeEvent, getStatusLabel } from './statusLabel';

/** `showsCompetition` and `showsDate` add context in lists that mix competitions or days. */
export const EventRow = memo(function EventRowContent({
  eventId,
  showsCompetition = false,
  showsDate = false,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const event = useEvent(eventId);
  const phase = useEventPhase(eventId);
  const homeTeam = useTeam(event.homeTeamId);
  const awayTeam = useTeam(event.awayTeamId);
  const competition = useCompetition(event.competitionId);
  const status = getStatusLabel(event, phase, t);
  const title = getEventTitle(event, homeTeam, awayTeam, t);

  return (
    <View testID="event-row" style={styles.row}>
      <Touchable
        label={describeEvent(event, title, status)}
        onPress={() => navigation.push('MatchDetail', { eventId })}
        style={styles.main}
      >
        <View style={styles.status}>
          {showsDate && (
            <ThemedText variant="tabLabel" color="textSubdued">
              {formatDate(getEventDateKey(event), 'dayMonth', t)}
            </ThemedText>
          )}
          <ThemedText
            variant={status.text.length > 6 ? 'tabLabel' : 'labelStrong'}
            color={status.color}
            align="center"
          >
            {status.text}
          </ThemedText>
        </View>
        <View style={styles.body}>
          {showsCompetition && (
            <ThemedText
              variant="tabLabel"
              color="textSubdued"
              numberOfLines={1}
            >
              {getLocalName(competition, t)}
            </ThemedText>
          )}
          {homeTeam && awayTeam ? (
            <SidesBody event={event} homeTeam={homeTeam} awayTeam={awayTeam} />
          ) : (
            <ThemedText numberOfLines={2}>{title}</ThemedText>
          )}
        </View>
      </Touchable>
      <ChannelColumn event={event} isWatchable={isWatchablePhase(phase)} />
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
  status: { width: 58, alignItems: 'center' },
  body: { flex: 1, paddingRight: spacing.md, gap: spacing.xs },
}));
