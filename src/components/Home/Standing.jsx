import { useNavigation } from '@react-navigation/native';
import { Text } from 'react-native-paper';
import { LAPSE_TEXTS } from '../../constants/labels.constants';
import { ROUTES } from '../../constants/routes.constants';
import { countOf } from '../../helpers/format.helper';
import { useAllowance, useIsAwaitingRenewal, useStanding } from '../../hooks/useAccess';
import { styles } from '../../styles/home.styles';
import { Note } from '../Note';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';

/** Pro, what is left of the demo, or what has become of Pro. */
export function Standing() {
  const standing = useStanding();
  const isAwaitingRenewal = useIsAwaitingRenewal();
  const { swingsLeft, workoutsLeft, replaysLeft } = useAllowance();
  const navigation = useNavigation();

  if (standing === 'pro') return <Tag icon="star-four-points">Pro</Tag>;
  if (isAwaitingRenewal) return null;

  const counters = [
    countOf(swingsLeft, 'swing'),
    countOf(workoutsLeft, 'workout'),
    countOf(replaysLeft, 'replay'),
  ];
  const { title, detail } = LAPSE_TEXTS[standing] ?? {
    title: 'Left in your demo',
    detail: counters.join(' · '),
  };

  return (
    <Tappable
      accessibilityHint="Opens Thwock Pro"
      style={styles.counters}
      onPress={() => navigation.navigate(ROUTES.paywall)}
    >
      <Note variant="bodySmall">{title}</Note>
      <Text variant="labelSmall">{detail}</Text>
    </Tappable>
  );
}
