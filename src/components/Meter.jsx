import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { styles } from '../styles/meter.styles';

/** A bar that is `share` full. */
export function Meter({ share, ...props }) {
  const theme = useTheme();

  return (
    <View style={[styles.track, { backgroundColor: theme.colors.surfaceVariant }]} {...props}>
      <View
        style={[styles.track, { width: `${share * 100}%`, backgroundColor: theme.colors.primary }]}
      />
    </View>
  );
}
