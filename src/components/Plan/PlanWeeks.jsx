import { groups } from 'd3-array';
import { Icon } from 'react-native-paper';
import { SESSIONS_A_WEEK } from '../../domain/workout/plan';
import { durationSecOf } from '../../domain/workout/workout';
import { formatDuration } from '../../helpers/format.helper';
import { colors } from '../../theme';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { RowGroup } from '../RowGroup';

export function PlanWeeks({ workouts, doneCount }) {
  const rowOf = (workout, index) => (
    <ListRow
      key={workout.id}
      left={
        <Icon
          source={index < doneCount ? 'check-circle' : 'circle-outline'}
          size={24}
          color={index < doneCount ? colors.court[workout.sport] : colors.silver}
        />
      }
      title={`${index + 1}. ${workout.focus}`}
      right={
        <Note>{index < doneCount ? 'Done' : formatDuration(durationSecOf(workout.blocks))}</Note>
      }
    />
  );

  return groups(workouts.map(rowOf), (_, index) => Math.floor(index / SESSIONS_A_WEEK)).map(
    ([week, rows]) => (
      <RowGroup key={week} title={`Week ${week + 1}`}>
        {rows}
      </RowGroup>
    ),
  );
}
