import { Pressable } from 'react-native';
import { styles } from '../styles/controls.styles';

/** A button of any shape that dims while it is pressed or disabled. */
export function Tappable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}
