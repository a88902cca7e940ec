import { Button } from 'react-native-paper';
import { styles } from '../styles/controls.styles';

/** Paper's button at a thumb's size. */
export const ActionButton = ({ style, ...props }) => (
  <Button
    mode="contained"
    style={[styles.button, style]}
    contentStyle={styles.buttonContent}
    {...props}
  />
);
