import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { isGoalMet } from '../domain/progress/goal';
import { countOf, formatDate } from '../helpers/format.helper';
import { styles } from '../styles/goal.styles';
import { colors } from '../theme';

const FILLS = { practised: colors.ballPale, met: colors.ball, doubled: colors.ballRich };

export const DAY_LEGEND = {
  Practised: FILLS.practised,
  'Goal reached': FILLS.met,
  'Twice the goal': FILLS.doubled,
};

function fillOf(day) {
  if (!day) return colors.ground;
  if (day.swings >= 2 * day.goal) return FILLS.doubled;
  return isGoalMet(day) ? FILLS.met : FILLS.practised;
}

export function dayTextOf(date, day) {
  const practice = day ? `${countOf(day.swings, 'swing')}, goal ${day.goal}` : 'no practice';
  return `${formatDate(date)}: ${practice}`;
}

/** One day, shaded by how much of its goal was done. A day with no practice has no `day`. */
export function DayTile({ day, isToday, children }) {
  return (
    <View style={[styles.tile, { backgroundColor: fillOf(day) }, isToday && styles.marked]}>
      <Text variant="labelMedium">{children}</Text>
    </View>
  );
}
