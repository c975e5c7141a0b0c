import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useAppTheme } from '../../theme';

/** A decorative icon. `color` is a role in the palette, or a team's or channel's own colour. */
export function Glyph({ name, size = 20, color = 'text', style }) {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
      aria-hidden
    />
  );
}
