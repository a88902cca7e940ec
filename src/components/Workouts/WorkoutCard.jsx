import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ROUTES } from '../../constants/routes.constants';
import { addDays } from '../../domain/progress/dates';
import { formatDate } from '../../helpers/format.helper';
import { lengthTextOf, purposeOf } from '../../helpers/workoutText.helper';
import { useLastDoneQuery } from '../../hooks/queries/useLastDoneQuery';
import { useToday } from '../../hooks/useToday';
import { styles } from '../../styles/workouts.styles';
import { Note } from '../Note';
import { Tappable } from '../Tappable';
import { BlockStrip } from './BlockStrip';

export function WorkoutCard({ workout }) {
  const navigation = useNavigation();
  const today = useToday();
  const { data: last } = useLastDoneQuery(workout);
  const recently = { [today]: 'today', [addDays(today, -1)]: 'yesterday' };

  return (
    <Tappable style={styles.card} onPress={() => navigation.navigate(ROUTES.player, { workout })}>
      <View>
        <Text variant="titleLarge">{workout.name}</Text>
        <Note numberOfLines={2}>{purposeOf(workout)}</Note>
      </View>
      <BlockStrip workout={workout} />
      <View style={styles.cardFoot}>
        <Note variant="bodySmall">{lengthTextOf(workout.blocks)}</Note>
        {last === null && <Note variant="bodySmall">Not done yet</Note>}
        {last && (
          <Note variant="bodySmall">Last done {recently[last.date] ?? formatDate(last.date)}</Note>
        )}
      </View>
    </Tappable>
  );
}
