import { Text } from 'react-native-paper';
import { isGoalMet } from '../domain/progress/goal';
import { formatCount } from '../helpers/format.helper';
import { useStreakQuery } from '../hooks/queries/useStreakQuery';
import { useTodayQuery } from '../hooks/queries/useTodayQuery';
import { space } from '../theme';
import { GoalRing } from './GoalRing';
import { Note } from './Note';
import { Panel } from './Panel';
import { QueryResult } from './QueryResult';
import { Fill, Row } from './Row';

export function GoalPanel() {
  const streak = useStreakQuery().data;

  return (
    <Panel>
      <QueryResult query={useTodayQuery()}>
        {(day) => (
          <Row style={{ gap: space.lg }}>
            <GoalRing {...day} />
            <Fill>
              <Note>Today’s goal</Note>
              <Text variant="headlineSmall">
                {isGoalMet(day) ? 'Goal reached' : `${formatCount(day.goal - day.swings)} to go`}
              </Text>
              {streak > 0 && <Note>{formatCount(streak)}-day streak</Note>}
            </Fill>
          </Row>
        )}
      </QueryResult>
    </Panel>
  );
}
