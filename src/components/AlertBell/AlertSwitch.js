import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { GUTTER, spacing, useAppTheme } from '../../theme';
import { triggerSelectionHaptic } from '../../utils/haptics';
import { Glyph, ThemedText, Touchable } from '../ui';

export const ALERT_ICONS = {
  reminder: 'alarm',
  kickoff: 'whistle-outline',
  goal: 'soccer',
  halftime: 'circle-half-full',
  periodEnd: 'timer-outline',
  fulltime: 'flag-checkered',
};

/** The whole row is the control; the platform's switch only shows its state. */
export function AlertSwitch({
  icon,
  title,
  detail,
  isDetailAccented = false,
  isOn,
  disabled = false,
  onChange,
}) {
  const { colors } = useAppTheme();
  const toggle = () => {
    triggerSelectionHaptic();
    onChange(!isOn);
  };
  return (
    <Touchable
      role="switch"
      label={[title, detail].filter(Boolean).join(', ')}
      aria-checked={isOn}
      disabled={disabled}
      onPress={toggle}
      style={styles.row}
    >
      <Glyph name={icon} size={22} color={isOn ? 'accent' : 'textSubdued'} />
      <View style={styles.texts}>
        <ThemedText color={disabled ? 'textSubdued' : 'text'}>
          {title}
        </ThemedText>
        {Boolean(detail) && (
          <ThemedText
            variant="detail"
            color={isDetailAccented ? 'accent' : 'textSubdued'}
          >
            {detail}
          </ThemedText>
        )}
      </View>
      <View aria-hidden style={[styles.indicator, disabled && styles.dimmed]}>
        <Switch value={isOn} color={colors.accent} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  indicator: { pointerEvents: 'none' },
  dimmed: { opacity: 0.35 },
});
