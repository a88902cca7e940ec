import { lengthOf, unitOf } from './vector';

// A rotation is a unit quaternion, `{ x, y, z, w }`. An orientation is the rotation from the
// phone's axes to the room's.

export const NO_ROTATION = { x: 0, y: 0, z: 0, w: 1 };

// The grip: the phone's top edge points to the racket's tip, and its screen is the string face.
export const SHAFT = { x: 0, y: 1, z: 0 };
export const FACE = { x: 0, y: 0, z: 1 };

export function rotationAbout(axis, radians) {
  const size = Math.sin(radians / 2) / (lengthOf(axis) || 1);
  return { x: axis.x * size, y: axis.y * size, z: axis.z * size, w: Math.cos(radians / 2) };
}

/** `b` first, and then `a`. */
export const composed = (a, b) => ({
  x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
  y: a.w * b.y + a.y * b.w + a.z * b.x - a.x * b.z,
  z: a.w * b.z + a.z * b.w + a.x * b.y - a.y * b.x,
  w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
});

export const inverseOf = ({ x, y, z, w }) => ({ x: -x, y: -y, z: -z, w });

export function rotated(vector, { x, y, z, w }) {
  const sweptX = y * vector.z - z * vector.y + w * vector.x;
  const sweptY = z * vector.x - x * vector.z + w * vector.y;
  const sweptZ = x * vector.y - y * vector.x + w * vector.z;
  return {
    x: vector.x + 2 * (y * sweptZ - z * sweptY),
    y: vector.y + 2 * (z * sweptX - x * sweptZ),
    z: vector.z + 2 * (x * sweptY - y * sweptX),
  };
}

/** The orientation after the phone has turned at `turn`, in rad/s on its own axes, for `seconds`. */
export const turned = (orientation, turn, seconds) =>
  composed(orientation, rotationAbout(turn, lengthOf(turn) * seconds));

/** The least rotation that points `up` along y. */
export function uprightFrom({ x, y, z }) {
  const axis = x === 0 && z === 0 ? FACE : unitOf({ x: -z, y: 0, z: x });
  return rotationAbout(axis, Math.atan2(Math.hypot(x, z), y));
}
