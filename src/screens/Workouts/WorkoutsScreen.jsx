import { QueryResult } from '../../components/QueryResult';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenBody } from '../../components/Screen';
import { SportPicker } from '../../components/SportPicker';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { TabTitle } from '../../components/TopBar';
import { WorkoutRow } from '../../components/Workouts/WorkoutRow';
import { ROUTES } from '../../constants/routes.constants';
import { BUILT_IN_WORKOUTS } from '../../domain/workout/builtInWorkouts';
import { useWorkoutsQuery } from '../../hooks/queries/useWorkoutsQuery';
import { useAccess } from '../../hooks/useAccess';
import { useGate } from '../../hooks/useGate';
import { useSettings } from '../../hooks/useSettings';
import { space } from '../../theme';

const rowsOf = (workouts) =>
  workouts.map((workout) => <WorkoutRow key={workout.id} workout={workout} />);

export function WorkoutsScreen({ navigation }) {
  const { settings, change } = useSettings();
  const { sport } = settings;
  const ownWorkouts = useWorkoutsQuery(sport);
  const { builder: canBuild } = useAccess();
  const gate = useGate();
  const build = () =>
    navigation.navigate(ROUTES.builder, { draft: { name: '', sport, blocks: [] } });

  return (
    <Screen isTab>
      <TabTitle title="Workouts">
        <Tappable
          aria-label="New workout"
          style={{ paddingVertical: space.md }}
          onPress={() => gate('builder', build)}
        >
          <Tag icon={canBuild ? 'plus' : 'lock'}>New workout</Tag>
        </Tappable>
      </TabTitle>
      <ScreenBody>
        <SportPicker value={sport} onChange={(next) => change({ sport: next })} />
        <QueryResult query={ownWorkouts} height={0}>
          {(workouts) =>
            workouts.length > 0 && <RowGroup title="Your workouts">{rowsOf(workouts)}</RowGroup>
          }
        </QueryResult>
        <RowGroup title="With the coach">
          {rowsOf(BUILT_IN_WORKOUTS.filter((workout) => workout.sport === sport))}
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
