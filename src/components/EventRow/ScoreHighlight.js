import { useEffect, useState } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createStylesHook, corners, spacing } from '../../theme';

/** A fade is not motion, so it also runs under Reduce Motion. */
const FADE_OUT = {
  duration: 3000,
  easing: Easing.in(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

function FadingTint() {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withTiming(0, FADE_OUT);
  }, [opacity]);
  return (
    <Animated.View
      testID="score-highlight"
      style={[useStyles().tint, fadeStyle]}
    />
  );
}

/** Tints its parent briefly when `score` changes. A recycled row changes `eventId` instead. */
export function ScoreHighlight({ eventId, score }) {
  const [shown, setShown] = useState({ eventId, score, hasChanged: false });
  if (shown.eventId !== eventId || shown.score !== score) {
    setShown({ eventId, score, hasChanged: shown.eventId === eventId });
  }
  return shown.hasChanged && <FadingTint key={score} />;
}

const useStyles = createStylesHook(colors => ({
  tint: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    left: -spacing.xs,
    right: -spacing.xs,
    borderRadius: corners.chip,
    backgroundColor: colors.liveTint,
  },
}));
