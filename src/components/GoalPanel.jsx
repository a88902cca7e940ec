import { Text } from 'react-native-paper';
import { formatCount, formatSpeed } from '../helpers/format.helper';
import { useRecordsQuery } from '../hooks/queries/useRecordsQuery';
import { useTodaySwingsQuery } from '../hooks/queries/useTodaySwingsQuery';
import { useAccess } from '../hooks/useAccess';
import { useSettings } from '../hooks/useSettings';
import { space } from '../theme';
import { GoalRing } from './GoalRing';
import { Note } from './Note';
import { Panel } from './Panel';
import { QueryResult } from './QueryResult';
import { Fill, Row } from './Row';

export function GoalPanel() {
  const { goalSwings: goal, sport, units } = useSettings().settings;
  const showsSpeeds = useAccess().speeds;
  const record = useRecordsQuery().data?.[sport];

  return (
    <Panel>
      <QueryResult query={useTodaySwingsQuery()}>
        {(swings) => (
          <Row style={{ gap: space.lg }}>
            <GoalRing swings={swings} goal={goal} />
            <Fill>
              <Note>Today’s goal</Note>
              <Text variant="headlineSmall">
                {swings >= goal ? 'Ring closed!' : `${formatCount(goal - swings)} to go`}
              </Text>
              {showsSpeeds && record && <Note>Record {formatSpeed(record, units)}</Note>}
            </Fill>
          </Row>
        )}
      </QueryResult>
    </Panel>
  );
}
