import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from '../theme';

/** The distance from the screen's bottom edge to the tab bar. */
export const useTabBarOffset = () =>
  Math.max(useSafeAreaInsets().bottom, spacing.md);

/** The bottom padding that keeps a list's last row clear of the floating tab bar. */
export const useBottomClearance = () =>
  useTabBarOffset() + TAB_BAR_HEIGHT + spacing.md;
