import { View } from 'react-native';
import { ProgressBar, useTheme } from 'react-native-paper';
import { styles } from '../styles/display.styles';

/** Paper's progress bar, thick enough to read from afar. */
export function Meter({ share, color, ...props }) {
  const backgroundColor = useTheme().colors.outlineVariant;

  return (
    <View style={styles.meter} {...props}>
      <ProgressBar
        animatedValue={share}
        color={color}
        style={[styles.meter, { backgroundColor }]}
      />
    </View>
  );
}
