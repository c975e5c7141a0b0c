import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  fonts,
  getReadableColor,
  getTeamColors,
  corners,
  useAppTheme,
} from '../theme';
import { getInitials } from '../utils/names';
import { CountryFlag } from './CountryFlag';
import { UploadedImage } from './UploadedImage';

const SHIELD_PATH =
  'M12 1 21.5 4v8c0 5.4-4.2 9.3-9.5 11C6.7 21.3 2.5 17.4 2.5 12V4Z';
const RIGHT_HALF_PATH = 'M12 1 21.5 4v8c0 5.4-4.2 9.3-9.5 11Z';
const CHEVRON_PATH =
  'M4 17 12 19.5 20 17C18.2 19.9 15.3 21.9 12 23 8.7 21.9 5.8 19.9 4 17Z';
/** Below this size a shield has no room for letters. */
const LETTERED_SIZE = 40;

function Initials({ text, fontSize, backgroundColor }) {
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.initials,
        { fontSize, color: getReadableColor(backgroundColor) },
      ]}
    >
      {text}
    </Text>
  );
}

function GeneratedCrest({ team, size }) {
  const { colors } = useAppTheme();
  const [primaryColor, secondaryColor] = getTeamColors(team);
  const initials = getInitials(team);
  if (team.kind === 'national' && team.countryCode) {
    return <CountryFlag countryCode={team.countryCode} size={size} />;
  }
  if (team.kind === 'athlete') {
    return (
      <View style={[styles.disc, { backgroundColor: primaryColor }]}>
        <Initials
          text={size < 28 ? initials.at(-1) : initials}
          fontSize={Math.max(11, size * 0.36)}
          backgroundColor={primaryColor}
        />
      </View>
    );
  }
  const hasLetters = size >= LETTERED_SIZE;
  return (
    <>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 24 24"
        style={StyleSheet.absoluteFill}
      >
        <Path d={SHIELD_PATH} fill={primaryColor} />
        <Path
          d={hasLetters ? CHEVRON_PATH : RIGHT_HALF_PATH}
          fill={secondaryColor}
        />
        <Path
          d={SHIELD_PATH}
          fill="none"
          stroke={colors.crestOutline}
          strokeWidth={20 / size}
        />
      </Svg>
      {hasLetters && (
        <View style={{ marginBottom: size * 0.1 }}>
          <Initials
            text={initials}
            fontSize={Math.max(11, size * (initials.length > 2 ? 0.23 : 0.29))}
            backgroundColor={primaryColor}
          />
        </View>
      )}
    </>
  );
}

/** The uploaded crest, else a shield in the team's colours, an athlete's initials or a flag. */
export function TeamCrest({ team, size = 22 }) {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <UploadedImage path={team.crestUrl} width={size}>
        <GeneratedCrest team={team} size={size} />
      </UploadedImage>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: '92%',
    height: '92%',
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: { fontFamily: fonts.extrabold },
});
