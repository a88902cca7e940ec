import { PLAN_LABELS } from '../../constants/labels.constants';
import { RENEWAL_UNITS } from '../../domain/access/playPurchases';
import { styles } from '../../styles/paywall.styles';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { RadioMark } from '../RadioMark';
import { Tag } from '../Tag';

export const priceOf = (plan) => `${plan.price} a ${RENEWAL_UNITS[plan.productId]}`;

export function PlanOption({ plan, isChosen, onChoose }) {
  return (
    <Panel flush style={[styles.plan, isChosen && styles.chosen]}>
      <ListRow
        role="radio"
        aria-checked={isChosen}
        left={<RadioMark isChosen={isChosen} />}
        title={PLAN_LABELS[plan.productId]}
        detail={priceOf(plan)}
        right={plan.trialDays > 0 && <Tag icon="gift">{plan.trialDays} days free</Tag>}
        onPress={onChoose}
      />
    </Panel>
  );
}
