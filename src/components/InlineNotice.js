import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStylesHook, MIN_TOUCH_SIZE, corners, spacing } from '../theme';
import { Glyph, ThemedText, Touchable } from './ui';

/** The result of an action, beside its control. `action` is `{ title, onPress }`. */
export function InlineNotice({
  icon,
  title,
  hint,
  isError = false,
  action,
  style,
}) {
  const styles = useStyles();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${hint}`);
  }, [title, hint]);
  return (
    <View role="alert" style={[styles.notice, style]}>
      <Glyph
        name={icon ?? (isError ? 'alert-circle' : 'information')}
        size={22}
        color={isError ? 'danger' : 'textSubdued'}
      />
      <View style={styles.texts}>
        <ThemedText variant="labelStrong">{title}</ThemedText>
        <ThemedText variant="detail" color="textSubdued">
          {hint}
        </ThemedText>
      </View>
      {action && (
        <Touchable
          label={action.title}
          onPress={action.onPress}
          style={styles.action}
        >
          <ThemedText variant="labelStrong" color="accent" align="right">
            {action.title}
          </ThemedText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    padding: spacing.md,
    borderRadius: corners.control,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '30%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
}));
