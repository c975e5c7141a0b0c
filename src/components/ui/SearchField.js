import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import {
  createStylesHook,
  fonts,
  MIN_TOUCH_SIZE,
  corners,
  spacing,
  useAppTheme,
} from '../../theme';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, scheme } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Glyph name="magnify" color="textSubdued" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSubdued}
        selectionColor={colors.accent}
        keyboardAppearance={scheme}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={60}
        maxFontSizeMultiplier={1.4}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <GlyphButton
          icon="close-circle"
          size={18}
          color="textSubdued"
          label={t('clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  field: {
    paddingLeft: spacing.md,
    borderRadius: corners.control,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: 16,
  },
}));
