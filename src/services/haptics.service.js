import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const createHaptics = (report) => ({
  hit: () => impactAsync(ImpactFeedbackStyle.Heavy).catch(report),
});
