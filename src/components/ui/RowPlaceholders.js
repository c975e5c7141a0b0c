import times from 'lodash/times';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook, corners, spacing } from '../../theme';
import { PanelSlice } from './Panel';

const ROWS_PER_PANEL = 3;
const NAME_WIDTHS = ['62%', '44%', '54%'];

function PlaceholderLine({ index }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={[styles.block, styles.crest]} />
      <View
        style={[
          styles.block,
          { width: NAME_WIDTHS[index % NAME_WIDTHS.length] },
        ]}
      />
    </View>
  );
}

/** Stands in for a loading list. `shape` is `event` (two sides and a chip) or `line`. */
export function RowPlaceholders({ shape = 'event', rowCount = 6 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  // Reanimated skips the animation when Reduce Motion is on.
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.55, { duration: 800 }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      role="progressbar"
      aria-label={t('loading')}
      accessible
      style={pulseStyle}
    >
      {times(rowCount, index => (
        <PanelSlice
          key={index}
          isFirst={index % ROWS_PER_PANEL === 0}
          isLast={(index + 1) % ROWS_PER_PANEL === 0 || index === rowCount - 1}
          style={styles.row}
        >
          {shape === 'event' && <View style={[styles.block, styles.time]} />}
          <View style={styles.lines}>
            <PlaceholderLine index={index} />
            {shape === 'event' && <PlaceholderLine index={index + 1} />}
          </View>
          {shape === 'event' && <View style={[styles.block, styles.chip]} />}
        </PanelSlice>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    padding: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  block: {
    height: 12,
    borderRadius: corners.chip,
    backgroundColor: colors.border,
  },
  crest: { width: 20, height: 20 },
  time: { width: 32 },
  chip: { width: 64, height: 24 },
}));
