import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatResultTime } from '../../sports/results';
import { useTeam } from '../../store/entities/hooks';
import { spacing } from '../../theme';
import { getTeamName, translateKey } from '../../utils/names';
import { ThemedText } from '../ui';

function LeaderLine({ result }) {
  const { t } = useTranslation();
  // A push can name a driver before the list that holds him has been refetched.
  const driver = useTeam(result.teamId);
  return (
    <View style={styles.line}>
      <ThemedText variant="detail" color="textSubdued">
        {result.position}
      </ThemedText>
      <ThemedText variant="detail" numberOfLines={1} style={styles.name}>
        {driver ? getTeamName(driver, t, { isShort: true }) : '…'}
      </ThemedText>
      <ThemedText variant="tabLabel" color="textSubdued">
        {formatResultTime(result, t)}
      </ThemedText>
    </View>
  );
}

/** An event without two sides: its title, its session and the first three. */
export function SessionBody({ event }) {
  const { t } = useTranslation();
  return (
    <View style={styles.body}>
      <ThemedText numberOfLines={2}>{event.title}</ThemedText>
      {event.sessionType && (
        <ThemedText variant="detail" color="textSubdued" numberOfLines={1}>
          {translateKey('sports:sessions', event.sessionType, t)}
        </ThemedText>
      )}
      {event.leaders.map(result => (
        <LeaderLine key={result.teamId} result={result} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
