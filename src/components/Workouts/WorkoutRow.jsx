import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from 'react-native-paper';
import { ROUTES } from '../../constants/routes.constants';
import { styles } from '../../styles/workouts.styles';
import { colors } from '../../theme';
import { Chevron, ListRow } from '../ListRow';
import { lengthTextOf } from './workoutText';

const KINDS = {
  warmup: { icon: 'weather-sunset-up', label: 'Warm-up' },
  ladder: { icon: 'stairs-up', label: 'Ladder' },
  serve: { icon: 'bullseye-arrow', label: 'Serves' },
  cardio: { icon: 'heart-pulse', label: 'Cardio' },
  custom: { icon: 'account', label: 'Yours' },
};

export function WorkoutRow({ workout }) {
  const navigation = useNavigation();
  const { icon, label } = KINDS[workout.kind];

  return (
    <ListRow
      left={
        <View style={[styles.tile, { backgroundColor: colors.court[workout.sport] }]}>
          <Icon source={icon} size={24} color={colors.white} />
        </View>
      }
      title={workout.name}
      detail={`${label} · ${lengthTextOf(workout.blocks)}`}
      right={<Chevron />}
      onPress={() => navigation.navigate(ROUTES.player, { workout })}
    />
  );
}
