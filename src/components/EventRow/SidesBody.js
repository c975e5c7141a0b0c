import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getSportDefinition } from '../../sports';
import { describeFight, hasUnscoredWinner, SIDES } from '../../sports/results';
import { spacing } from '../../theme';
import { getTeamName } from '../../utils/names';
import { CountryFlag } from '../CountryFlag';
import { TeamCrest } from '../TeamCrest';
import { Glyph, ThemedText } from '../ui';
import { ScoreCell } from './ScoreCell';
import { ServerMark } from './ServerMark';

const NARROW_SCREEN_WIDTH = 380;
const LONG_NAME_LENGTH = 13;

/** As on a tennis or MMA scoreboard, an athlete has a flag where the country is known. */
function SideEmblem({ team }) {
  return team.kind === 'athlete' && team.countryCode && !team.crestUrl ? (
    <CountryFlag countryCode={team.countryCode} size={22} />
  ) : (
    <TeamCrest team={team} />
  );
}

/** A side's crest and name, marked if it serves or has won without outscoring the other. */
export function SideName({ event, side, team, hasEmblem = true }) {
  const { t } = useTranslation();
  const name = getTeamName(team, t, { isShort: true });
  const isLong = name.length > LONG_NAME_LENGTH;
  const hasLost = event.winner && event.winner !== side;
  return (
    <View style={styles.side}>
      {hasEmblem && <SideEmblem team={team} />}
      <View style={styles.markedName}>
        <ThemedText
          color={hasLost ? 'textSubdued' : 'text'}
          variant={isLong ? 'label' : 'item'}
          numberOfLines={isLong && name.includes(' ') ? 2 : 1}
          style={styles.name}
        >
          {name}
        </ThemedText>
        <ServerMark event={event} side={side} />
        {event.winner === side && hasUnscoredWinner(event) && (
          <Glyph name="check-bold" size={14} color="accent" />
        )}
      </View>
    </View>
  );
}

export function SidesBody({ event, teams, isLive }) {
  const { t } = useTranslation();
  const columns = getSportDefinition(event.sportId).listRowColumns(event);
  // A live tennis score and a channel leave a narrow row room for the name alone.
  const isCrowded =
    useWindowDimensions().width < NARROW_SCREEN_WIDTH &&
    isLive &&
    columns.length > 2;
  return (
    <>
      {SIDES.map(side => (
        <View key={side} style={styles.line}>
          <SideName
            event={event}
            side={side}
            team={teams[side]}
            hasEmblem={!isCrowded}
          />
          {columns.map(column => (
            <ScoreCell
              key={column.key}
              event={event}
              column={column}
              side={side}
              isLive={isLive}
            />
          ))}
        </View>
      ))}
      {event.fight && (
        <ThemedText variant="tabLabel" color="textSubdued" numberOfLines={1}>
          {describeFight(event.fight, t)}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  markedName: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
