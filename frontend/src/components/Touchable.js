import { Pressable, StyleSheet } from 'react-native';
import { SIZE } from '../config/theme';

/** The base of all that can be tapped: big enough for a thumb, and it shows the press. */
export function Touchable({ role = 'button', label, onPress, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.base, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: SIZE.touch, minWidth: SIZE.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
