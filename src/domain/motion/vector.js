import { degreesOf } from '../math';

// Plain `{ x, y, z }` objects. three.js has all this, but is too heavy to load for a session.

export const ZERO = { x: 0, y: 0, z: 0 };

/** In a trace and on a court. */
export const UP = { x: 0, y: 1, z: 0 };

export const scaled = ({ x, y, z }, factor) => ({ x: x * factor, y: y * factor, z: z * factor });

/** a + b × factor */
export const plus = (a, b, factor = 1) => ({
  x: a.x + b.x * factor,
  y: a.y + b.y * factor,
  z: a.z + b.z * factor,
});

export const minus = (a, b) => ({ x: a.x - b.x, y: a.y - b.y, z: a.z - b.z });

export const mixed = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
  z: from.z + (to.z - from.z) * share,
});

export const dot = (a, b) => a.x * b.x + a.y * b.y + a.z * b.z;

export const cross = (a, b) => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const lengthOf = ({ x, y, z }) => Math.sqrt(x * x + y * y + z * z);

/** The zero vector has no direction, and stays zero. */
export const unitOf = (vector) => scaled(vector, 1 / (lengthOf(vector) || 1));

/** How far a direction points above level, where y is up. */
export const riseDegOf = ({ x, y, z }) => degreesOf(Math.atan2(y, Math.hypot(x, z)));
