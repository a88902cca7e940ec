import { clamp } from '../../src/domain/math';
import { FACE, SHAFT } from '../../src/domain/motion/rotation';
import { scaled, ZERO } from '../../src/domain/motion/vector';
import { inSequence, onArm, READY_UP } from './motion';

// Motions with no backswing and no recovery. Most of them are not strokes.

const hump = (axis, peakAngVel, durationMs) => (tMs) =>
  scaled(axis, peakAngVel * Math.sin(Math.PI * clamp(tMs / durationMs, 0, 1)) ** 2);

/** One smooth, level turn. A negative peak turns back. */
export const flick = (peakAngVel, durationMs, armM) =>
  onArm({ durationMs, turnAt: hump(READY_UP, peakAngVel, durationMs), armM });

/** One whole turn about the phone's own length, in a hand that stays where it is. */
export const twirl = () => onArm({ durationMs: 628, turnAt: hump(SHAFT, 20, 628) });

/** From the ready pose to where the screen can be read. */
export const raiseToRead = () => onArm({ durationMs: 628, turnAt: hump(SHAFT, 5, 628) });

/** A metre's tumbling fall, and a landing that clips both sensors. */
export const drop = () =>
  inSequence(
    { durationMs: 450, at: () => ({ turn: scaled(FACE, 9), acceleration: ZERO }) },
    {
      durationMs: 150,
      at: (tMs) => ({ turn: hump(FACE, -54, 150)(tMs), acceleration: scaled(SHAFT, 80) }),
    },
  );
