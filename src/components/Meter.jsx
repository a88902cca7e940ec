import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { styles } from '../styles/display.styles';

/** A bar that is `share` full. */
export function Meter({ share, ...props }) {
  const theme = useTheme();

  return (
    <View style={[styles.meter, { backgroundColor: theme.colors.surfaceVariant }]} {...props}>
      <View
        style={[styles.meter, { width: `${share * 100}%`, backgroundColor: theme.colors.primary }]}
      />
    </View>
  );
}
