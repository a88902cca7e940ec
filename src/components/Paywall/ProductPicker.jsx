import { useState } from 'react';
import { View } from 'react-native';
import { PRODUCT_IDS } from '../../domain/access/entitlement';
import { yearlySavingOf } from '../../domain/access/playOffers';
import { useProductsQuery } from '../../hooks/queries/useProductsQuery';
import { useCore } from '../../hooks/useCore';
import { useTapShield } from '../../hooks/useTapShield';
import { styles } from '../../styles/paywall.styles';
import { ActionButton } from '../ActionButton';
import { Callout } from '../Callout';
import { Note } from '../Note';
import { Skeleton } from '../QueryResult';
import { priceOf, ProductOption } from './ProductOption';

// Google Play requires each of these statements beside the button.
function termsOf(product) {
  const cost =
    product.trialDays > 0
      ? `Free for ${product.trialDays} days, then ${priceOf(product)} unless you cancel before the trial ends.`
      : `${priceOf(product)}, starting today.`;
  return `${cost} Renews automatically. Cancel any time under Subscriptions in Google Play. Rally, the daily goal and your totals work without Pro.`;
}

export function ProductPicker({ billing: { busyWith, message, purchase } }) {
  const { check } = useCore().stores.entitlement.getState();
  const { data: products, isFetching, refetch } = useProductsQuery();
  const [chosenId, setChosenId] = useState(null);
  const outcome = message && <Callout icon="information" message={message} />;
  useTapShield(isFetching);

  if (isFetching) return <Skeleton height={190} />;
  if (!products) {
    return (
      <>
        <Callout
          isProblem
          title="Couldn’t get the prices"
          message="Check your connection, and that you are signed in to Google Play."
          actionLabel="Try again"
          onAction={() => Promise.all([check(), refetch()])}
        />
        {outcome}
      </>
    );
  }

  const chosen = products.find((product) => product.productId === chosenId) ?? products[0];
  return (
    <>
      <View collapsable={false} role="radiogroup" aria-label="Subscription" style={styles.products}>
        {products.map((product) => (
          <ProductOption
            key={product.productId}
            product={product}
            savingPercent={product.productId === PRODUCT_IDS.yearly ? yearlySavingOf(products) : 0}
            isChosen={product === chosen}
            onChoose={() => setChosenId(product.productId)}
          />
        ))}
      </View>
      <Note variant="bodySmall">{termsOf(chosen)}</Note>
      {outcome}
      <ActionButton loading={busyWith === 'purchase'} onPress={() => purchase(chosen.productId)}>
        {chosen.trialDays > 0 ? 'Start free trial' : 'Subscribe'}
      </ActionButton>
    </>
  );
}
