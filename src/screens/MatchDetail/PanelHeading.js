import { View } from 'react-native';
import { ThemedText } from '../../components/ui';
import { createStylesHook, spacing } from '../../theme';

/** A tinted band inside a panel; `children` are the labels on its right. */
export function PanelHeading({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <HeadingLabel role="heading" style={styles.title}>
        {title}
      </HeadingLabel>
      {children}
    </View>
  );
}

export function HeadingLabel(props) {
  return <ThemedText variant="detail" color="textSubdued" {...props} />;
}

const useStyles = createStylesHook(colors => ({
  band: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  title: { flex: 1 },
}));
