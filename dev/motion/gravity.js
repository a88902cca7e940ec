import { clamp, dot, lengthOf } from '../../src/domain/math';
import { holdStill, inSequence } from './motion';

const GENTLE_TURN_RAD_S = 1.8;
const SAME_POSE_RAD = 0.2;

const cross = (a, b) => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const scaled = ({ x, y, z }, factor) => ({ x: x * factor, y: y * factor, z: z * factor });

/** Where "up" is in the phone's axes after it has turned at the rate `turn` for `seconds`. */
export function upAfter(up, turn, seconds) {
  const rate = lengthOf(turn);
  if (rate === 0) return up;

  const axis = scaled(turn, 1 / rate);
  const [sin, cos] = [Math.sin(-rate * seconds), Math.cos(-rate * seconds)];
  const across = cross(axis, up);
  const along = dot(axis, up) * (1 - cos);
  const rotated = (name) => up[name] * cos + across[name] * sin + axis[name] * along;
  return { x: rotated('x'), y: rotated('y'), z: rotated('z') };
}

/** `motion`, after a turn into its starting pose that is too gentle to count as a swing. */
export function fromPose(up, motion) {
  const angle = motion.startUp ? Math.acos(clamp(dot(up, motion.startUp), -1, 1)) : 0;
  if (angle < SAME_POSE_RAD) return motion;

  const axis = cross(motion.startUp, up);
  const turn = scaled(axis, GENTLE_TURN_RAD_S / lengthOf(axis));
  return inSequence(
    { durationMs: (1000 * angle) / GENTLE_TURN_RAD_S, at: () => turn },
    holdStill(700),
    motion,
  );
}
