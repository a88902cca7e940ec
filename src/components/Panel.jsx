import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { styles } from '../styles/layout.styles';

/** A rounded card. A `flush` one has no padding, for rows that run from edge to edge. */
export function Panel({ title, flush = false, style, children }) {
  const backgroundColor = useTheme().colors.surface;

  return (
    <View style={[styles.panel, !flush && styles.padded, { backgroundColor }, style]}>
      {title && (
        <Text variant="titleMedium" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
