import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TeamCrest } from '../../../components/TeamCrest';
import { Panel, ThemedText } from '../../../components/ui';
import {
  createStylesHook,
  getContrastRatio,
  getReadableColor,
  corners,
  spacing,
} from '../../../theme';
import { pitchColors } from '../../../theme/pitchColors';
import { getTeamName } from '../../../utils/names';
import { getKitColors } from './kitColors';
import { listPlayerIncidents, PlayerMarks } from './PlayerMarks';

const STRIPE_COUNT = 10;
const DISC_SIZE = 32;
const LINE_HEIGHT = 58;

function Player({ player, match }) {
  const styles = useStyles();
  const [backgroundColor, trimColor] = getKitColors(match.teams)[
    player.teamSide
  ];
  const color =
    getContrastRatio(trimColor, backgroundColor) >= 4.5
      ? trimColor
      : getReadableColor(backgroundColor);
  return (
    <View style={styles.player}>
      <View style={[styles.disc, { backgroundColor }]}>
        <ThemedText variant="badge" style={{ color }}>
          {player.number}
        </ThemedText>
        <PlayerMarks
          incidents={listPlayerIncidents(player, match.detail.incidents).slice(
            0,
            2,
          )}
          sport={match.sport}
          style={styles.marks}
        />
      </View>
      <ThemedText variant="tabLabel" color="onBrand" numberOfLines={1}>
        {player.playerName.split(' ').at(-1)}
      </ThemedText>
    </View>
  );
}

function Half({ lines, match, side }) {
  const styles = useStyles();
  const isAway = side === 'away';
  return (
    <View style={[styles.half, isAway && styles.upward]}>
      <View
        style={[
          styles.marking,
          styles.box,
          isAway ? styles.awayBox : styles.homeBox,
        ]}
      />
      {lines.map((players, lineIndex) => (
        <View key={lineIndex} style={[styles.line, isAway && styles.mirrored]}>
          {players.map((player, index) => (
            <Player key={index} player={player} match={match} />
          ))}
        </View>
      ))}
    </View>
  );
}

function TeamBand({ team, formation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.band}>
      <TeamCrest team={team} />
      <ThemedText
        variant="labelStrong"
        numberOfLines={1}
        style={styles.flexible}
      >
        {getTeamName(team, t)}
      </ThemedText>
      <ThemedText variant="labelStrong">{formation}</ThemedText>
    </View>
  );
}

/** The home side attacks downwards. Screen readers get the players from the list below. */
export function Pitch({ match, homeLines, awayLines }) {
  const styles = useStyles();
  const height = 2 * LINE_HEIGHT * Math.max(homeLines.length, awayLines.length);
  return (
    <Panel>
      <TeamBand
        team={match.teams.home}
        formation={match.detail.homeFormation}
      />
      <View testID="pitch" aria-hidden style={[styles.grass, { height }]}>
        <View style={StyleSheet.absoluteFill}>
          {times(STRIPE_COUNT, index => (
            <View
              key={index}
              style={[styles.flexible, index % 2 === 1 && styles.stripe]}
            />
          ))}
        </View>
        <View style={[styles.marking, styles.halfwayLine]} />
        <View style={[styles.marking, styles.centerCircle]} />
        <Half lines={homeLines} match={match} side="home" />
        <Half lines={awayLines} match={match} side="away" />
      </View>
      <TeamBand
        team={match.teams.away}
        formation={match.detail.awayFormation}
      />
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  flexible: { flex: 1 },
  band: {
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  grass: { backgroundColor: pitchColors.grass },
  stripe: { backgroundColor: pitchColors.stripe },
  marking: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: pitchColors.line,
  },
  halfwayLine: { top: '50%', left: 0, right: 0, marginTop: -1, borderWidth: 1 },
  centerCircle: {
    top: '50%',
    left: '50%',
    width: 92,
    height: 92,
    margin: -46,
    borderRadius: corners.pill,
  },
  box: { left: '25%', right: '25%', height: 70 },
  homeBox: { top: 0, borderTopWidth: 0 },
  awayBox: { bottom: 0, borderBottomWidth: 0 },
  half: { flex: 1, justifyContent: 'space-around' },
  upward: { flexDirection: 'column-reverse' },
  line: { flexDirection: 'row' },
  mirrored: { flexDirection: 'row-reverse' },
  player: { flex: 1, paddingHorizontal: 2, alignItems: 'center', gap: 2 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: pitchColors.playerOutline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marks: {
    position: 'absolute',
    top: -spacing.xs,
    left: DISC_SIZE - 10,
    paddingHorizontal: 3,
    paddingVertical: 2,
    borderRadius: corners.chip,
    flexWrap: 'nowrap',
    backgroundColor: colors.surface,
  },
}));
