import { View } from 'react-native';
import { createStylesHook, GUTTER, corners, spacing } from '../../theme';

/** One row of a card in a virtualized list: the first and last rows draw the card's ends. */
export function PanelSlice({ isFirst, isLast, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
      {...props}
    />
  );
}

/** A whole card, with gutters and a bottom margin. */
export function Panel(props) {
  return <PanelSlice isFirst isLast {...props} />;
}

export function RowDivider() {
  return <View style={useStyles().separator} />;
}

const useStyles = createStylesHook(colors => ({
  slice: {
    marginHorizontal: GUTTER,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: {
    borderTopLeftRadius: corners.panel,
    borderTopRightRadius: corners.panel,
  },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: corners.panel,
    borderBottomRightRadius: corners.panel,
    boxShadow: `0 3px 4px -3px ${colors.shadow}`,
  },
  separator: { height: 1, backgroundColor: colors.border },
}));
