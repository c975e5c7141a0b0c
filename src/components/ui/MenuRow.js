import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../theme';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const CHOICE_ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-circle-outline', 'check-circle'],
};

/**
 * A row of a menu or a sheet. With `role` `radio` or `checkbox` it shows `isChecked`; otherwise
 * a pressable row shows a chevron. `trailing` is a separate control, such as a star or a switch.
 */
export function MenuRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color = 'text',
  role,
  isChecked = false,
  onPress,
}) {
  const choiceIcons = CHOICE_ICONS[role];
  const Content = onPress ? Touchable : View;
  const pressProps = onPress && {
    role,
    onPress,
    label: [title, subtitle, value].filter(Boolean).join(', '),
    'aria-checked': choiceIcons && isChecked,
  };
  return (
    <View style={styles.row}>
      <Content
        style={[styles.content, trailing && styles.beforeTrailing]}
        {...pressProps}
      >
        {leading}
        {icon && (
          <Glyph
            name={icon}
            size={22}
            color={color === 'text' ? 'textSubdued' : color}
          />
        )}
        <View style={styles.texts}>
          <ThemedText color={color} numberOfLines={2}>
            {title}
          </ThemedText>
          {Boolean(subtitle) && (
            <ThemedText variant="detail" color="textSubdued">
              {subtitle}
            </ThemedText>
          )}
        </View>
        {Boolean(value) && (
          <ThemedText
            variant="label"
            color="textSubdued"
            numberOfLines={1}
            style={styles.value}
          >
            {value}
          </ThemedText>
        )}
        {choiceIcons && (
          <Glyph
            name={choiceIcons[Number(isChecked)]}
            size={22}
            color={isChecked ? 'accent' : 'textSubdued'}
          />
        )}
        {onPress && !choiceIcons && !trailing && (
          <Glyph name="chevron-right" color="textSubdued" />
        )}
      </Content>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  beforeTrailing: { paddingRight: spacing.xs },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
  trailing: { paddingRight: spacing.sm },
});
