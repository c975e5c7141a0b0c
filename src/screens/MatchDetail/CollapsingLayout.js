import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { createStylesHook, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { Backdrop } from './header/Backdrop';
import { ScoreSummary } from './header/ScoreSummary';
import { TOP_BAR_HEIGHT, TopBar } from './header/TopBar';

const TAB_BAR_INDICES = [1];
/** The scroll distance after which the scoreboard's score is out of view. */
const COLLAPSE_DISTANCE = 80;

function useMeasuredHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}

/** The scoreboard scrolls away under the top bar, and `tabBar` sticks below the bar. */
export function CollapsingLayout({ match, tabBar, contentKey, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const [scoreboardHeight, measureScoreboard] = useMeasuredHeight();
  const [viewportHeight, measureViewport] = useMeasuredHeight();
  const scrollOffset = useSharedValue(0);
  const collapseRatio = useDerivedValue(
    () => scrollOffset.value / COLLAPSE_DISTANCE,
  );
  const trackScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.value = contentOffset.y;
  });

  const scrollToContentTop = useEffectEvent(() => {
    if (scrollOffset.value > scoreboardHeight) {
      scrollRef.current.scrollTo({ y: scoreboardHeight, animated: false });
    }
  });
  useEffect(() => scrollToContentTop(), [contentKey]);

  // Short content still fills the viewport, so that changing tabs never expands the header.
  const contentSize = {
    minHeight: viewportHeight - MIN_TOUCH_SIZE,
    paddingBottom: insets.bottom + spacing.sm,
  };
  return (
    <Screen>
      <Backdrop
        match={match}
        height={insets.top + TOP_BAR_HEIGHT + scoreboardHeight}
      />
      <TopBar match={match} collapseRatio={collapseRatio} />
      <Animated.ScrollView
        ref={scrollRef}
        onLayout={measureViewport}
        onScroll={trackScroll}
        scrollEventThrottle={16}
        stickyHeaderIndices={TAB_BAR_INDICES}
        showsVerticalScrollIndicator={false}
      >
        <View onLayout={measureScoreboard}>
          <ScoreSummary match={match} />
        </View>
        <View style={styles.opaque}>{tabBar}</View>
        <View style={[styles.opaque, contentSize]}>
          <View style={styles.content}>{children}</View>
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  opaque: { backgroundColor: colors.background },
  content: { paddingTop: spacing.md },
}));
