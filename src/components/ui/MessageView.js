import { View } from 'react-native';
import { createStylesHook, corners, spacing } from '../../theme';
import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';

/** An empty or failed state: an icon, one line and a next step. `action` is `{ title, onPress }`. */
export function MessageView({ icon, title, hint, action }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Glyph name={icon} size={44} color="accent" />
      </View>
      <ThemedText variant="title" role="heading" align="center">
        {title}
      </ThemedText>
      {Boolean(hint) && (
        <ThemedText variant="paragraph" color="textSubdued" align="center">
          {hint}
        </ThemedText>
      )}
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  badge: {
    width: 96,
    height: 96,
    marginBottom: spacing.sm,
    borderRadius: corners.pill,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: spacing.md },
}));
