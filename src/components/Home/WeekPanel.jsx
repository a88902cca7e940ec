import dayjs from 'dayjs';
import { View } from 'react-native';
import { datesOf, spanOf } from '../../domain/progress/periods';
import { useDaysQuery } from '../../hooks/queries/useDaysQuery';
import { useToday } from '../../hooks/useToday';
import { styles } from '../../styles/home.styles';
import { TOUCH_TARGET } from '../../theme';
import { dayTextOf, DayTile } from '../DayTile';
import { Panel } from '../Panel';
import { QueryResult } from '../QueryResult';
import { Fill } from '../Row';

export function WeekPanel() {
  const today = useToday();
  const week = spanOf('week', 0, today);

  function tileOf(date, days) {
    const day = days.find((each) => each.date === date);
    return (
      <Fill key={date} accessible aria-label={dayTextOf(date, day)}>
        <DayTile day={day} isToday={date === today}>
          {dayjs(date).format('dd')}
        </DayTile>
      </Fill>
    );
  }

  return (
    <Panel title="This week">
      <QueryResult query={useDaysQuery(week)} height={TOUCH_TARGET}>
        {(days) => (
          <View style={styles.week}>{datesOf(week).map((date) => tileOf(date, days))}</View>
        )}
      </QueryResult>
    </Panel>
  );
}
