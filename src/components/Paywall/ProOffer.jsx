import { useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useEntitlement } from '../../hooks/useAccess';
import { PENDING_MESSAGE, useBilling } from '../../hooks/useBilling';
import { styles } from '../../styles/paywall.styles';
import { ActionButton } from '../ActionButton';
import { IconLine } from '../IconLine';
import { ScreenBody } from '../Screen';
import { PlanPicker } from './PlanPicker';

const REASONS = {
  freeHitting: 'You’ve used your demo swings',
  workouts: 'You’ve used your demo workout',
  capture: 'You’ve used your demo replays',
  speeds: 'See the speed of every swing',
  builder: 'Build your own workouts',
  graphs: 'See your progress in graphs',
  customGoal: 'Set any daily goal',
  sounds: 'Choose your own hit sound',
  sensitivity: 'Fine-tune what counts as a hit',
};

export function ProOffer({ feature }) {
  const [message, setMessage] = useState(null);
  const { purchase, restore, isBusy } = useBilling(setMessage);
  const { isPending } = useEntitlement();

  return (
    <ScreenBody>
      <View style={styles.pitch}>
        <Text variant="headlineSmall">{REASONS[feature] ?? 'Practise without limits'}</Text>
        <IconLine icon="infinity">Unlimited swings, workouts and 3D replays</IconLine>
        <IconLine icon="speedometer">Every speed, with records and graphs</IconLine>
        <IconLine icon="playlist-edit">Your own workouts and daily goal</IconLine>
        <IconLine icon="waveform">All hit sounds, your own, and sensitivity</IconLine>
      </View>
      <PlanPicker
        isBusy={isBusy}
        message={isPending ? PENDING_MESSAGE : message}
        onBuy={purchase}
      />
      <ActionButton mode="text" onPress={restore}>
        Restore purchases
      </ActionButton>
    </ScreenBody>
  );
}
