import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, ThemedText, Touchable } from '../components/ui';
import {
  createStylesHook,
  GUTTER,
  corners,
  spacing,
  TAB_BAR_HEIGHT,
} from '../theme';
import { PUSHED_SCREENS, TAB_SCREENS } from './routes';
import { useTabBarOffset } from './useBottomClearance';

export function FloatingTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useTabBarOffset();
  if (
    PUSHED_SCREENS[getFocusedRouteNameFromRoute(state.routes[state.index])]
      ?.hidesTabBar
  ) {
    return null;
  }

  const selectTab = route => {
    // The event also pops the tab's stack and scrolls its list to the top.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const { icon, activeIcon } = TAB_SCREENS[route.name];
        const color = isActive ? 'accent' : 'textSubdued';
        const title = t(`tabs.${route.name}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={isActive}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Glyph
                name={isActive ? activeIcon : icon}
                size={24}
                color={color}
              />
            </View>
            <ThemedText variant="tabLabel" color={color} numberOfLines={1}>
              {title}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    height: TAB_BAR_HEIGHT,
    paddingHorizontal: spacing.xs,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceFloating,
    flexDirection: 'row',
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  pill: {
    width: 48,
    height: 30,
    borderRadius: corners.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  activePill: { backgroundColor: colors.accentTint },
}));
