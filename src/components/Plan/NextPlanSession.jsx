import { Text, ThemeProvider } from 'react-native-paper';
import { usePlanQuery } from '../../hooks/queries/usePlanQuery';
import { useAccess } from '../../hooks/useAccess';
import { useToday } from '../../hooks/useToday';
import { styles } from '../../styles/workouts.styles';
import { charcoalTheme } from '../../theme';
import { Note } from '../Note';
import { Fill, Row } from '../Row';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { nextSessionHintOf, nextSessionTextOf } from './planText';

/** On Home, while the player is on the sport's plan. */
export function NextPlanSession({ sport, disabled, onStart }) {
  const { data: plan } = usePlanQuery(sport);
  const today = useToday();
  const { workouts: isOpen } = useAccess();
  if (!plan?.next) return null;

  return (
    <ThemeProvider theme={charcoalTheme}>
      <Tappable
        aria-label={`${nextSessionTextOf(plan)} · Start`}
        accessibilityHint={nextSessionHintOf(plan, today)}
        disabled={disabled}
        style={styles.planCard}
        onPress={() => onStart(plan.next)}
      >
        <Row>
          <Fill>
            <Text variant="titleMedium">{nextSessionTextOf(plan)}</Text>
            <Note>{nextSessionHintOf(plan, today)}</Note>
          </Fill>
          <Tag icon={isOpen ? 'play' : 'lock'}>Start</Tag>
        </Row>
      </Tappable>
    </ThemeProvider>
  );
}
