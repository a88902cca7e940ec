import { presetGoalFor } from '../progress/goal';
import { DEFAULT_SETTINGS } from '../settings';
import { isProAt } from './entitlement';

/** What is open to the player. Screens ask this and hold no rules of their own. */
export function accessFor({ allowance, entitlement, now }) {
  const isPro = isProAt(entitlement, now);
  const freeHitting = isPro || allowance.swingsLeft > 0;
  const workouts = isPro || allowance.workoutsLeft > 0;
  const capture = isPro || allowance.replaysLeft > 0;
  // These have no counter of their own, and stay open while any part of the demo is left.
  const extras = freeHitting || workouts || capture;

  return {
    isPro,
    freeHitting,
    workouts,
    capture,
    rally: true,
    speeds: extras,
    builder: extras,
    plan: extras,
    graphs: extras,
    customGoal: extras,
    sounds: extras,
    sensitivity: extras,
  };
}

/** The settings that apply. Locked ones stay stored, and their defaults stand in for them. */
export function settingsInForce(settings, access) {
  const { sensitivity, soundId, shuffle, dynamicHit, speakSpeed } = DEFAULT_SETTINGS;

  return {
    ...settings,
    ...(!access.customGoal && { goalSwings: presetGoalFor(settings.goalSwings) }),
    ...(!access.sensitivity && { sensitivity }),
    ...(!access.sounds && { soundId, shuffle, dynamicHit }),
    ...(!access.speeds && { speakSpeed }),
  };
}
