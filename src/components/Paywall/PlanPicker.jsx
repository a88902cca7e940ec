import { useState } from 'react';
import { View } from 'react-native';
import { useProductsQuery } from '../../hooks/queries/useProductsQuery';
import { space } from '../../theme';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { Note } from '../Note';
import { Skeleton } from '../QueryResult';
import { PlanOption, priceOf } from './PlanOption';

// Google Play requires each of these statements beside the button.
function termsOf(plan) {
  const cost =
    plan.trialDays > 0
      ? `Free for ${plan.trialDays} days, then ${priceOf(plan)} unless you cancel before the trial ends.`
      : `${priceOf(plan)}, starting today.`;
  return `${cost} Renews automatically. Cancel any time under Subscriptions in Google Play. Rally, the daily goal and your totals work without Pro.`;
}

export function PlanPicker({ isBusy, message, onBuy }) {
  const { data: plans, isFetching, refetch } = useProductsQuery();
  const [chosenId, setChosenId] = useState(null);

  const outcome = message && <Callout icon="information" message={message} />;

  if (isFetching) return <Skeleton height={220} />;
  if (!plans) {
    return (
      <>
        <Callout
          isProblem
          title="Couldn’t get the prices"
          message="Check your connection, and that you are signed in to Google Play."
          actionLabel="Try again"
          onAction={() => refetch()}
        />
        {outcome}
      </>
    );
  }

  const chosen = plans.find((plan) => plan.productId === chosenId) ?? plans[0];
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={{ gap: space.sm }}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.productId}
            plan={plan}
            isChosen={plan === chosen}
            onChoose={() => setChosenId(plan.productId)}
          />
        ))}
      </View>
      <Note variant="bodySmall">{termsOf(chosen)}</Note>
      {outcome}
      <ActionButton loading={isBusy} onPress={() => onBuy(chosen.productId)}>
        {chosen.trialDays > 0 ? 'Start free trial' : 'Subscribe'}
      </ActionButton>
    </>
  );
}
