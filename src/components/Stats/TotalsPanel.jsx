import { Divider, ThemeProvider } from 'react-native-paper';
import { formatCount, nounFor } from '../../helpers/format.helper';
import { useStreakQuery } from '../../hooks/queries/useStreakQuery';
import { charcoalTheme, colors } from '../../theme';
import { Figure } from '../Figure';
import { Panel } from '../Panel';
import { Row } from '../Row';

const Total = ({ noun, count }) => (
  <Figure label={nounFor(count, noun)} value={formatCount(count)} />
);

const Streak = ({ label, days }) => (
  <Figure label={label} value={formatCount(days)} unit={nounFor(days, 'day')} />
);

export function TotalsPanel({ totals }) {
  const streak = useStreakQuery().data ?? 0;

  return (
    <ThemeProvider theme={charcoalTheme}>
      <Panel style={{ backgroundColor: colors.charcoal }}>
        <Row>
          <Total noun="Swing" count={totals.swings} />
          <Total noun="Session" count={totals.sessions} />
        </Row>
        <Row>
          <Total noun="Workout" count={totals.workouts} />
          <Figure
            label={`${nounFor(totals.days, 'Day')} practised`}
            value={formatCount(totals.days)}
          />
        </Row>
        <Divider />
        <Row>
          <Streak label="Current streak" days={streak} />
          <Streak label="Longest streak" days={totals.longestStreak} />
        </Row>
      </Panel>
    </ThemeProvider>
  );
}
