import { useNavigation } from '@react-navigation/native';
import { Text, ThemeProvider } from 'react-native-paper';
import { ROUTES } from '../../constants/routes.constants';
import { usePlanQuery } from '../../hooks/queries/usePlanQuery';
import { useAccess } from '../../hooks/useAccess';
import { styles } from '../../styles/workouts.styles';
import { charcoalTheme } from '../../theme';
import { Chevron } from '../ListRow';
import { Meter } from '../Meter';
import { Note } from '../Note';
import { QueryResult } from '../QueryResult';
import { Fill, Row } from '../Row';
import { LockedTag } from '../Tag';
import { Tappable } from '../Tappable';
import { nextSessionTextOf, PLAN_TITLE } from './planText';

function statusOf(plan) {
  if (!plan) return 'Twelve short sessions, with speed tests along the way';
  return plan.next ? nextSessionTextOf(plan) : 'Complete. See your first test against your last';
}

export function PlanCard({ sport }) {
  const navigation = useNavigation();
  const { plan: isOpen } = useAccess();

  return (
    <QueryResult query={usePlanQuery(sport)} height={98}>
      {(plan) => (
        <ThemeProvider theme={charcoalTheme}>
          <Tappable
            style={styles.planCard}
            onPress={() => navigation.navigate(ROUTES.plan, { sport })}
          >
            <Row>
              <Fill>
                <Text variant="titleLarge">{PLAN_TITLE}</Text>
                <Note>{statusOf(plan)}</Note>
              </Fill>
              {isOpen ? <Chevron /> : <LockedTag />}
            </Row>
            {plan && <Meter share={plan.doneCount / plan.workouts.length} />}
          </Tappable>
        </ThemeProvider>
      )}
    </QueryResult>
  );
}
