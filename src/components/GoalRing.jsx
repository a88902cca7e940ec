import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { Text } from 'react-native-paper';
import { countOf } from '../helpers/format.helper';
import { styles } from '../styles/goal.styles';
import { colors } from '../theme';

export function GoalRing({ swings, goal }) {
  return (
    <View
      accessible
      aria-label={`Today: ${swings} of ${countOf(goal, 'swing')}`}
      style={styles.disc}
    >
      <AnimatedCircularProgress
        size={108}
        width={10}
        rotation={0}
        lineCap="round"
        fill={Math.min(100, (100 * swings) / goal)}
        tintColor={colors.ball}
        backgroundColor={colors.steel}
      >
        {() => (
          <>
            <Text
              variant="displaySmall"
              style={styles.swings}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {swings}
            </Text>
            <Text variant="labelMedium" style={styles.goal}>
              / {goal}
            </Text>
          </>
        )}
      </AnimatedCircularProgress>
    </View>
  );
}
