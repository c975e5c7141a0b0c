import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { getContrastRatio, getTeamColors, useAppTheme } from '../../../theme';
import { hasSides } from '../useMatch';

const CENTERS = ['0%', '100%'];
const MIN_VISIBLE_CONTRAST = 1.15;

/** The first of a team's colours that differs from the background, such as a black kit's white. */
function selectTint(team, colors) {
  const teamColors = getTeamColors(team);
  return (
    teamColors.find(
      color =>
        getContrastRatio(color, colors.background) >= MIN_VISIBLE_CONTRAST,
    ) ?? teamColors[0]
  );
}

/** A tint close to the text's colour is fainter, so that the text keeps its contrast. */
const getOpacity = (tint, colors) =>
  getContrastRatio(tint, colors.text) >= 4.5 ? 0.7 : 0.28;

/** A glow of each side's colour in the header's upper corners. */
export function Backdrop({ match, height }) {
  const id = useId().replace(/\W/g, '');
  const { colors } = useAppTheme();
  const tints = hasSides(match)
    ? [
        selectTint(match.teams.home, colors),
        selectTint(match.teams.away, colors),
      ]
    : [colors.accent, colors.info];
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={styles.backdrop}
    >
      <Defs>
        {tints.map((tint, index) => (
          <RadialGradient
            key={index}
            id={id + index}
            cx={CENTERS[index]}
            fx={CENTERS[index]}
            cy="22%"
            fy="22%"
            r="78%"
          >
            <Stop
              offset={0}
              stopColor={tint}
              stopOpacity={getOpacity(tint, colors)}
            />
            <Stop offset={1} stopColor={tint} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {tints.map((_tint, index) => (
        <Rect
          key={index}
          width={100}
          height={100}
          fill={`url(#${id}${index})`}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0 },
});
