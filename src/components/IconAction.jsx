import { IconButton, useTheme } from 'react-native-paper';
import { styles } from '../styles/controls.styles';

/** Paper's icon button at a thumb's size. */
export function IconAction({ label, ...props }) {
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={useTheme().colors.onSurface}
      style={styles.iconButton}
      {...props}
    />
  );
}
