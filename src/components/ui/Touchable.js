import { Pressable, StyleSheet } from 'react-native';

/** A pressable area that dims while pressed. `label` is what a screen reader says. */
export function Touchable({
  label,
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.55 } });
