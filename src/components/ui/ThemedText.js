import { Text } from 'react-native';
import { textVariants, useAppTheme } from '../../theme';

/** `variant` is a key of `textVariants`; `color` is a role in the palette. */
export function ThemedText({
  variant = 'item',
  color = 'text',
  align,
  style,
  ...props
}) {
  const { colors } = useAppTheme();
  const { style: variantStyle, maxFontScale } = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
