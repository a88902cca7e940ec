import { TouchableRipple } from 'react-native-paper';
import { styles } from '../styles/controls.styles';

/** A button of any shape, with Android's ripple. */
export function Tappable({ style, disabled, children, ...props }) {
  return (
    // `borderless` keeps the ripple inside rounded corners. Paper takes exactly one child.
    <TouchableRipple
      borderless
      role="button"
      disabled={disabled}
      style={[style, disabled && styles.disabled]}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
