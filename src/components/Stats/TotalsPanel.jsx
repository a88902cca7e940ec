import { Divider, ThemeProvider } from 'react-native-paper';
import { formatCount } from '../../helpers/format.helper';
import { charcoalTheme, colors } from '../../theme';
import { Figure } from '../Figure';
import { Panel } from '../Panel';
import { Row } from '../Row';

const Streak = ({ label, days }) => (
  <Figure label={label} value={formatCount(days)} unit={days === 1 ? 'day' : 'days'} />
);

export function TotalsPanel({ totals }) {
  return (
    <ThemeProvider theme={charcoalTheme}>
      <Panel style={{ backgroundColor: colors.charcoal }}>
        <Row>
          <Figure label="Swings" value={formatCount(totals.swings)} />
          <Figure label="Sessions" value={formatCount(totals.sessions)} />
        </Row>
        <Row>
          <Figure label="Workouts" value={formatCount(totals.workouts)} />
          <Figure label="Days practised" value={formatCount(totals.days)} />
        </Row>
        <Divider />
        <Row>
          <Streak label="Current streak" days={totals.currentStreak} />
          <Streak label="Longest streak" days={totals.longestStreak} />
        </Row>
      </Panel>
    </ThemeProvider>
  );
}
