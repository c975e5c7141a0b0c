/** Flags the first and last of `items`, which `PanelSlice` then draws as one card. */
export const markPanelEnds = items =>
  items.map((item, index) => ({
    ...item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
