import { useState } from 'react';
import { View } from 'react-native';
import { range } from '../../domain/math';
import { datesOf, weekdayOf } from '../../domain/progress/periods';
import { countOf } from '../../helpers/format.helper';
import { useDaysQuery } from '../../hooks/queries/useDaysQuery';
import { useToday } from '../../hooks/useToday';
import { styles } from '../../styles/stats.styles';
import { dayTextOf, DayTile } from '../DayTile';
import { Note } from '../Note';
import { QueryResult } from '../QueryResult';
import { Tappable } from '../Tappable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

function Grid({ month, days }) {
  const [selected, setSelected] = useState(null);
  const today = useToday();
  const dayOn = (date) => days.find((day) => day.date === date);
  const textOf = (date) => dayTextOf(date, dayOn(date));

  return (
    <>
      <Note centered accessibilityLiveRegion="polite">
        {selected ? textOf(selected) : `${countOf(days.length, 'day')} practised`}
      </Note>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <Note key={weekday} variant="bodySmall" centered style={styles.column}>
            {weekday}
          </Note>
        ))}
        {range(weekdayOf(month.from)).map((blank) => (
          <View key={blank} style={styles.column} />
        ))}
        {datesOf(month).map((date, index) => (
          <Tappable
            key={date}
            aria-label={textOf(date)}
            accessibilityHint={date === today ? 'Today' : undefined}
            style={[styles.column, date === selected && styles.selectedDay]}
            onPress={() => setSelected(date === selected ? null : date)}
          >
            <DayTile day={dayOn(date)} isToday={date === today}>
              {index + 1}
            </DayTile>
          </Tappable>
        ))}
      </View>
    </>
  );
}

export const CalendarMonth = ({ month }) => (
  <QueryResult query={useDaysQuery(month)} height={290}>
    {(days) => <Grid month={month} days={days} />}
  </QueryResult>
);
