import { useAccess } from './useAccess';

/**
 * Whether an activity shows its speeds. One that `beganWithSpeeds` keeps them until it is closed,
 * though it spends the last of the demo or outlasts Pro.
 */
export const useShowsSpeeds = ({ beganWithSpeeds = false }) =>
  useAccess().speeds || beganWithSpeeds;
