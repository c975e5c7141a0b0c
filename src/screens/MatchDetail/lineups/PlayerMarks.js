import { StyleSheet, View } from 'react-native';
import { formatMinute } from '../../../sports/clocks';
import { IncidentIcon } from '../IncidentIcon';

const MARKED_TYPES = [
  'goal',
  'own_goal',
  'penalty',
  'card_yellow',
  'card_red',
  'sub',
];

/** The goals, cards and substitutions of `player`. */
export const listPlayerIncidents = (player, incidents) =>
  incidents.filter(
    incident =>
      MARKED_TYPES.includes(incident.type) &&
      !incident.isCancelled &&
      incident.teamSide === player.teamSide &&
      [incident.playerName, incident.replacedPlayerName].includes(
        player.playerName,
      ),
  );

export const describeIncidents = (incidents, t) =>
  incidents.map(
    incident =>
      `${t(`match:incidents.${incident.type}`)} ${formatMinute(incident)}`,
  );

export function PlayerMarks({ incidents, sport, style }) {
  return (
    incidents.length > 0 && (
      <View style={[styles.marks, style]}>
        {incidents.map(incident => (
          <IncidentIcon
            key={incident.id}
            incident={incident}
            sport={sport}
            size={13}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 2,
  },
});
