/** A 4 pt grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const GUTTER = spacing.lg;
export const corners = {
  chip: 8,
  control: 14,
  panel: 16,
  sheet: 24,
  pill: 999,
};
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
