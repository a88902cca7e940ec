import { View } from 'react-native';
import { styles } from '../styles/display.styles';
import { Note } from './Note';
import { Row } from './Row';

/** What each colour of a graph means. `entries` maps a label to its colour. */
export function Legend({ entries }) {
  return (
    <Row style={styles.legend}>
      {Object.entries(entries).map(([label, backgroundColor]) => (
        <View key={label} style={styles.legendEntry}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <Note variant="bodySmall">{label}</Note>
        </View>
      ))}
    </Row>
  );
}
