import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStanding } from '../../hooks/useAccess';
import { useBilling } from '../../hooks/useBilling';
import { styles } from '../../styles/paywall.styles';
import { ActionButton } from '../ActionButton';
import { IconLine } from '../IconLine';
import { Note } from '../Note';
import { ScreenBody } from '../Screen';
import { DemoLeft } from './DemoLeft';
import { ProductPicker } from './ProductPicker';
import { ProPicture } from './ProPicture';

const REASONS = {
  freeHitting: 'You’ve used your demo swings',
  workouts: 'You’ve used your demo workout',
  capture: 'You’ve used your demo replays',
  speeds: 'See the speed of every swing',
  builder: 'Build your own workouts',
  plan: 'Follow the four-week plan',
  graphs: 'See your progress in graphs',
  customGoal: 'Set any daily goal',
  sounds: 'Choose your own hit sound',
  sensitivity: 'Fine-tune what counts as a hit',
};

export function ProOffer({ feature }) {
  const billing = useBilling();
  const hasEnded = useStanding() === 'ended';

  return (
    <ScreenBody>
      <ProPicture />
      <View style={styles.pitch}>
        <Text variant="titleLarge">
          {hasEnded ? 'Pro has ended' : (REASONS[feature] ?? 'Practise without limits')}
        </Text>
        {hasEnded && <Note>Everything you saved is kept.</Note>}
        <IconLine icon="infinity">Unlimited swings, with every speed</IconLine>
        <IconLine icon="calendar-check">The four-week plan, and all workouts</IconLine>
        <IconLine icon="compare">3D replays to compare, then and now</IconLine>
        <IconLine icon="chart-line">Graphs, and your own drills and sounds</IconLine>
      </View>
      <ProductPicker billing={billing} />
      <DemoLeft />
      <ActionButton mode="text" loading={billing.busyWith === 'restore'} onPress={billing.restore}>
        Restore purchases
      </ActionButton>
    </ScreenBody>
  );
}
