import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

export function GlyphButton({ icon, color, size = 24, style, ...props }) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Glyph name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
