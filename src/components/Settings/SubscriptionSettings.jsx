import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, Icon } from 'react-native-paper';
import { LAPSE_TEXTS, PRODUCT_LABELS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { useEntitlement, useStanding } from '../../hooks/useAccess';
import { useBilling } from '../../hooks/useBilling';
import { useLinks } from '../../hooks/useLinks';
import { colors } from '../../theme';
import { Chevron, ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Tag } from '../Tag';

// Play does not tell an app when a plan renews, so no date is shown.
function statusOf(standing, { productId, inTrial, isPending }) {
  if (standing === 'pro') {
    return {
      title: 'Thwock Pro',
      detail: `${PRODUCT_LABELS[productId]} plan${inTrial ? ', in its free trial' : ''}`,
    };
  }
  if (isPending) {
    return { title: 'Payment pending', detail: 'Pro starts when Google Play confirms it' };
  }
  return LAPSE_TEXTS[standing] ?? { title: 'Free plan', detail: 'See what Pro adds' };
}

export function SubscriptionSettings() {
  const standing = useStanding();
  const entitlement = useEntitlement();
  const navigation = useNavigation();
  const { restore, busyWith, message } = useBilling();
  const { openSubscription } = useLinks();

  const statusProps =
    standing === 'pro'
      ? { right: <Tag icon="star-four-points">Active</Tag> }
      : { right: <Chevron />, onPress: () => navigation.navigate(ROUTES.paywall) };

  return (
    <RowGroup title="Subscription">
      <ListRow {...statusOf(standing, entitlement)} {...statusProps} />
      <ListRow
        title="Restore purchases"
        detail={message}
        aria-live="polite"
        right={busyWith && <ActivityIndicator size={20} />}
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
