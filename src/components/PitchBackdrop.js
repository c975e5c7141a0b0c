import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { useAppTheme } from '../theme';

const MARKINGS_PATH =
  'M180 0V240M0 50H52V190H0M0 88H20V152H0M52 96a32 32 0 0 1 0 48M360 50H308V190H360M360 88H340V152H360M308 96a32 32 0 0 0 0 48';

/** Fills its parent with a wash of the accent colour. Markings are for areas with no small text. */
export function PitchBackdrop({ hasMarkings = false }) {
  const { colors } = useAppTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 240"
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.24} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Rect width="360" height="240" fill={`url(#${gradientId})`} />
        {hasMarkings && (
          <G
            fill="none"
            stroke={colors.accent}
            strokeOpacity={0.16}
            strokeWidth={1.5}
          >
            <Path d={MARKINGS_PATH} />
            <Circle cx="180" cy="120" r="44" />
          </G>
        )}
      </Svg>
    </View>
  );
}
