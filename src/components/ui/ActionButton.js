import { ActivityIndicator } from 'react-native';
import { createStylesHook, corners, spacing, useAppTheme } from '../../theme';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: 'accentForeground',
  secondary: 'text',
  plain: 'accent',
  danger: 'danger',
};

/** `kind` is `primary`, `secondary`, `plain` or `danger`. */
export function ActionButton({
  title,
  icon,
  kind = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = TEXT_COLORS[kind];
  return (
    <Touchable
      label={title}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Glyph name={icon} color={color} />}
      <ThemedText
        variant="heading"
        color={color}
        align="center"
        style={styles.title}
      >
        {title}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 48,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: corners.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  plain: {},
  danger: { backgroundColor: colors.liveTint },
  disabled: { opacity: 0.4 },
}));
