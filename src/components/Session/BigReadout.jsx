import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { styles } from '../../styles/session.styles';
import { Note } from '../Note';

/** A number that reads from two metres, with a heading above it and a caption below. */
export function BigReadout({ heading, value, unit, caption, isLit = false }) {
  return (
    <View
      accessible
      aria-label={[heading, `${value}`, unit, caption].filter(Boolean).join(' ')}
      style={styles.readout}
    >
      {heading && <Text variant="headlineLarge">{heading}</Text>}
      <View style={styles.amount}>
        <Text
          variant="displayLarge"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.number, isLit && styles.lit]}
        >
          {value}
        </Text>
        {unit && (
          <Note variant="headlineSmall" maxFontSizeMultiplier={1}>
            {unit}
          </Note>
        )}
      </View>
      {caption && (
        <Note variant="headlineSmall" centered>
          {caption}
        </Note>
      )}
    </View>
  );
}
