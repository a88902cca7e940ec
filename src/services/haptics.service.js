import { selectionAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

const HIT_MS = 80;

export const createHaptics = (report) => ({
  // expo-haptics' heaviest is about a quarter of the motor's strength, and lost in a swinging fist.
  hit: () => Vibration.vibrate(HIT_MS),
  tick: () => selectionAsync().catch(report),
});
