import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { isInPlay } from '../../utils/eventPhase';
import { getTeamName } from '../../utils/names';
import { TeamCrest } from '../TeamCrest';
import { ThemedText } from '../ui';

function SideLine({ event, side, team }) {
  const { t } = useTranslation();
  const color = event.winner && event.winner !== side ? 'textSubdued' : 'text';
  return (
    <View style={styles.line}>
      <TeamCrest team={team} />
      <ThemedText color={color} numberOfLines={1} style={styles.name}>
        {getTeamName(team, t, { isShort: true })}
      </ThemedText>
      <ThemedText variant="score" color={isInPlay(event) ? 'live' : color}>
        {event[`${side}Score`]}
      </ThemedText>
    </View>
  );
}

export function SidesBody({ event, homeTeam, awayTeam }) {
  return (
    <>
      <SideLine event={event} side="home" team={homeTeam} />
      <SideLine event={event} side="away" team={awayTeam} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
