import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, Icon } from 'react-native-paper';
import { PLAN_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { useAccess, useEntitlement } from '../../hooks/useAccess';
import { useBilling } from '../../hooks/useBilling';
import { useLinks } from '../../hooks/useLinks';
import { colors } from '../../theme';
import { Chevron, ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Tag } from '../Tag';

// Play does not tell an app when a plan renews, so no date is shown.
function statusOf(isPro, { productId, inTrial, isPending }) {
  if (isPro) {
    return {
      title: 'Thwock Pro',
      detail: `${PLAN_LABELS[productId]} plan${inTrial ? ', in its free trial' : ''}`,
    };
  }
  if (isPending) {
    return { title: 'Payment pending', detail: 'Pro starts when Google Play confirms it' };
  }
  return { title: 'Free plan', detail: 'See what Pro adds' };
}

export function SubscriptionSettings() {
  const { isPro } = useAccess();
  const entitlement = useEntitlement();
  const navigation = useNavigation();
  const { restore, isBusy } = useBilling();
  const { openSubscription } = useLinks();

  const statusProps = isPro
    ? { right: <Tag icon="star-four-points">Active</Tag> }
    : { right: <Chevron />, onPress: () => navigation.navigate(ROUTES.paywall) };

  return (
    <RowGroup title="Subscription">
      <ListRow {...statusOf(isPro, entitlement)} {...statusProps} />
      <ListRow
        title="Restore purchases"
        right={isBusy && <ActivityIndicator size={20} />}
        onPress={restore}
      />
      <ListRow
        title="Manage in Google Play"
        right={<Icon source="open-in-new" size={22} color={colors.grey} />}
        onPress={() => openSubscription(entitlement.productId)}
      />
    </RowGroup>
  );
}
