import { MathUtils, Vector3 } from 'three';
import { clamp } from '../math';
import { UP } from '../motion/vector';
import { NECK_HEIGHT_M } from './stance';

// An illustrative player of 1.78 m, who stands at the origin, faces -z, and follows the hand.

export const ARM_M = 0.66;
const TORSO_M = 0.5;
const SHOULDER_M = 0.19;
const TORSO_RADIUS_M = 0.22;
const MAX_LEAN_M = 0.18;
const FEET_APART_M = 0.6;
const ANKLE_M = 0.05;

/** When the tossing arm rises, lets the ball go and comes down, counted from contact. */
export const TOSS_MS = { rises: -1200, lets: -700, drops: -350, isDown: 0 };

/** The factor on x that turns a right-hander's pose into this hand's. */
export const mirrorOf = (playingHand) => (playingHand === 'left' ? -1 : 1);

/** How far the shoulders have turned to the left. A hand behind the body has gone round it. */
function turnOf(hand, sinceContactMs, { side, mirror }) {
  const behindM = Math.max(0, hand.z + 0.3);
  const wing = side * clamp(-sinceContactMs / 100, -1, 1);
  return clamp(-1.4 * (hand.x - 0.3 * mirror) - 1.8 * behindM * wing, -2, 2);
}

/** How far the body has to move for the arm to reach the hand, and for the hand to miss the chest. */
function giveOf(hand, shoulder) {
  const arm = hand.clone().sub(shoulder);
  const stretch = arm.clone().sub(arm.clampLength(0, ARM_M));

  const level = hand.clone().setY(0);
  const roomM = TORSO_RADIUS_M * (1 - MathUtils.smoothstep(hand.y - shoulder.y, 0.25, 0.5));
  return stretch.sub(level.clone().setLength(Math.max(0, roomM - level.length())));
}

/** The free hand goes out as the hitting one does, to the other side. */
function balancingHandOf({ hand, neck, across, facing }) {
  const reach = hand.clone().sub(neck).setY(0);
  return neck
    .clone()
    .addScaledVector(across, -0.3 - 0.2 * reach.length())
    .addScaledVector(facing, 0.22)
    .addScaledVector(reach, -0.25)
    .addScaledVector(UP, 0.3 * reach.length() - 0.42);
}

const tossShareAt = (sinceContactMs) =>
  MathUtils.smoothstep(sinceContactMs, TOSS_MS.rises, TOSS_MS.lets) -
  MathUtils.smoothstep(sinceContactMs, TOSS_MS.drops, TOSS_MS.isDown);

/** The body whose arm reaches `hand`. It turns first, then leans, and then steps or jumps. */
export function bodyFor(hand, sinceContactMs, { side, mirror, tosses }) {
  const turn = turnOf(hand, sinceContactMs, { side, mirror });
  const acrossAt = (angle) => new Vector3(mirror, 0, 0).applyAxisAngle(UP, angle);
  const across = acrossAt(turn);
  const facing = new Vector3(0, 0, -1).applyAxisAngle(UP, turn);

  const neck = new Vector3(0, NECK_HEIGHT_M, 0);
  const give = giveOf(hand, neck.clone().addScaledVector(across, SHOULDER_M));
  neck.add(give);

  const lean = give.clone().setY(0).clampLength(0, MAX_LEAN_M);
  const hips = neck.clone().sub(lean).addScaledVector(UP, -TORSO_M).addScaledVector(facing, -0.05);
  const feet = [-0.5, 0.5].map((share) =>
    acrossAt(turn / 2)
      .multiplyScalar(share * FEET_APART_M)
      .add(hips)
      .setY(Math.max(ANKLE_M, give.y)),
  );

  const freeHand = balancingHandOf({ hand, neck, across, facing });
  if (tosses) freeHand.lerp(new Vector3(0, 0.6, -0.3).add(neck), tossShareAt(sinceContactMs));

  return {
    neck,
    hips,
    facing,
    feet,
    freeHand,
    shoulder: neck.clone().addScaledVector(across, SHOULDER_M),
  };
}
