import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { range } from '../../domain/math';
import { addDays } from '../../domain/progress/dates';
import { weekdayOf } from '../../domain/progress/periods';
import { countOf, formatDate } from '../../helpers/format.helper';
import { useDaysQuery } from '../../hooks/queries/useDaysQuery';
import { styles } from '../../styles/Stats/calendarMonth.styles';
import { colors } from '../../theme';
import { Note } from '../Note';
import { QueryResult } from '../QueryResult';
import { Tappable } from '../Tappable';

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

export const DAY_COLORS = {
  Practised: colors.ballPale,
  'Goal met': colors.ball,
  'Twice the goal': colors.ballRich,
};

function colorOf(day) {
  if (!day) return colors.ground;
  if (day.swings >= 2 * day.goal) return DAY_COLORS['Twice the goal'];
  return day.goalMet ? DAY_COLORS['Goal met'] : DAY_COLORS.Practised;
}

function Grid({ month, days }) {
  const [selected, setSelected] = useState(null);
  const dates = range(dayjs(month.from).daysInMonth()).map((index) => addDays(month.from, index));
  const dayOn = (date) => days.find((day) => day.date === date);

  function textOf(date) {
    const day = dayOn(date);
    return `${formatDate(date)}: ${day ? `${countOf(day.swings, 'swing')}, goal ${day.goal}` : 'no practice'}`;
  }

  return (
    <>
      <Note centered aria-live="polite">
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
        {dates.map((date, index) => (
          <Tappable
            key={date}
            aria-label={textOf(date)}
            style={styles.column}
            onPress={() => setSelected(date === selected ? null : date)}
          >
            <View
              style={[
                styles.day,
                { backgroundColor: colorOf(dayOn(date)) },
                date === selected && styles.selected,
              ]}
            >
              <Text variant="labelMedium">{index + 1}</Text>
            </View>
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
