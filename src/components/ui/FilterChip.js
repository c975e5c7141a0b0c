import { createStylesHook, corners, spacing } from '../../theme';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** `leading` replaces the icon with any element. */
export function FilterChip({
  title,
  icon,
  leading,
  isSelected = false,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      label={title}
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, isSelected && styles.selected]}
      {...props}
    >
      {leading}
      {icon && <Glyph name={icon} size={17} color={color} />}
      <ThemedText variant="label" color={color} numberOfLines={1}>
        {title}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
