import { View } from 'react-native';
import { workSecOf } from '../../domain/workout/workout';
import { styles } from '../../styles/workouts.styles';
import { colors } from '../../theme';

const HEIGHTS = { easy: 6, match: 12, flatOut: 20 };

/** A workout's shape: a bar for each block, as long as it takes and as tall as it is hard. */
export const BlockStrip = ({ workout: { blocks, sport } }) => (
  <View style={styles.strip}>
    {blocks.map((block, index) => (
      <View
        key={index}
        style={[
          styles.stripBar,
          {
            flex: workSecOf(block),
            height: HEIGHTS[block.effort],
            backgroundColor: colors.court[sport],
          },
        ]}
      />
    ))}
  </View>
);
