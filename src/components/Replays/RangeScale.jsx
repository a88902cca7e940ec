import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { clamp } from '../../domain/math';
import { styles } from '../../styles/replays.styles';
import { Note } from '../Note';
import { Fill, Row } from '../Row';

/** A measure, and where it lies against the `usual` range if there is one. */
export function RangeScale({ label, text, value, usual, usualText }) {
  return (
    <View
      accessible
      aria-label={`${label}: ${text}`}
      accessibilityHint={usualText}
      style={styles.measure}
    >
      <Row>
        <Fill>
          <Note>{label}</Note>
        </Fill>
        <Text variant="titleLarge">{text}</Text>
      </Row>
      {usual && <Track value={value} usual={usual} />}
      {usual && (
        <Note variant="bodySmall" centered>
          {usualText}
        </Note>
      )}
    </View>
  );
}

// The usual range takes the middle half of the track.
function Track({ value, usual }) {
  const percent = clamp(scaleLinear(usual, [25, 75])(value), 2, 98);

  return (
    <View style={styles.track}>
      <View style={styles.usual} />
      <View style={[styles.mark, { left: `${percent}%` }]} />
    </View>
  );
}
