import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Confirmation } from '../../components/Confirmation';
import { IconLine } from '../../components/IconLine';
import { Note } from '../../components/Note';
import { Panel } from '../../components/Panel';
import { nextSessionHintOf, nextSessionTextOf, PLAN_TITLE } from '../../components/Plan/planText';
import { PlanWeeks } from '../../components/Plan/PlanWeeks';
import { QueryResult } from '../../components/QueryResult';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { TestTable } from '../../components/Workouts/TestTable';
import { ROUTES } from '../../constants/routes.constants';
import { planWorkoutsOf } from '../../domain/workout/plan';
import { useBeginPlan } from '../../hooks/mutations/useBeginPlan';
import { useLeavePlan } from '../../hooks/mutations/useLeavePlan';
import { usePlanQuery } from '../../hooks/queries/usePlanQuery';
import { useAccess } from '../../hooks/useAccess';
import { useGate } from '../../hooks/useGate';
import { useTapShield } from '../../hooks/useTapShield';
import { useToday } from '../../hooks/useToday';

function PlanResult({ tests }) {
  const { speeds: showsSpeeds } = useAccess();
  const gate = useGate();

  if (!showsSpeeds) {
    return (
      <Callout
        icon="flag-checkered"
        title="Plan complete"
        message="Your test results are kept."
        actionLabel="See speeds"
        onAction={() => gate('speeds')}
      />
    );
  }
  return (
    <TestTable
      title="Plan complete"
      headings={['First test', 'Last test']}
      resultsOf={(stroke) => [tests[stroke].first, tests[stroke].last]}
    />
  );
}

const HowItWorks = () => (
  <Panel>
    <IconLine icon="calendar-check">
      Three short sessions a week, with a day’s rest between them. A missed day loses nothing.
    </IconLine>
    <IconLine icon="speedometer">
      Five end with the speed test, so you can see for yourself what changes.
    </IconLine>
    <IconLine icon="bandage">Each starts easy. Stop if anything hurts.</IconLine>
  </Panel>
);

function LeaveAction({ sport }) {
  const [isAsking, setIsAsking] = useState(false);
  const leavePlan = useLeavePlan();

  return (
    <>
      <ActionButton mode="text" onPress={() => setIsAsking(true)}>
        Leave the plan
      </ActionButton>
      {isAsking && (
        <Confirmation
          title="Leave the plan?"
          message="Your swings and tests are kept. If you begin again, it starts from session 1."
          confirmLabel="Leave"
          onConfirm={() => leavePlan(sport)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function MainAction({ sport, plan }) {
  const navigation = useNavigation();
  const today = useToday();
  const beginPlan = useBeginPlan();
  const gate = useGate();
  useTapShield(plan?.id);

  if (!plan?.next) {
    return (
      <ActionButton onPress={() => gate('plan', () => beginPlan(sport))}>
        {plan ? 'Begin again' : 'Begin the plan'}
      </ActionButton>
    );
  }
  return (
    <>
      <Note centered>{nextSessionHintOf(plan, today)}</Note>
      <ActionButton onPress={() => navigation.navigate(ROUTES.player, { workout: plan.next })}>
        {nextSessionTextOf(plan)}
      </ActionButton>
    </>
  );
}

export function PlanScreen({ route }) {
  const { sport } = route.params;

  return (
    <Screen>
      <TopBar title={`${PLAN_TITLE}: ${sport}`} />
      <QueryResult query={usePlanQuery(sport)}>
        {(plan) => (
          <>
            <ScreenBody>
              {plan && !plan.next ? <PlanResult tests={plan.tests} /> : <HowItWorks />}
              <PlanWeeks workouts={planWorkoutsOf(sport)} doneCount={plan?.doneCount ?? 0} />
              {plan && <LeaveAction sport={sport} />}
            </ScreenBody>
            <ScreenFooter>
              <MainAction sport={sport} plan={plan} />
            </ScreenFooter>
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
