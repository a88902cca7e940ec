import { GRAVITY_MPS2 } from '../motion/samples';

const AIR_KG_M3 = 1.2;

export const BALL_STEP_MS = 10;

/** The ball, `{ x, y, z, vx, vy, vz }`, one step later under gravity, drag and spin. */
function flyOneStep({ x, y, z, vx, vy, vz }, { massKg, radiusM, drag }, topspin) {
  const seconds = BALL_STEP_MS / 1000;
  const level = Math.hypot(vx, vz);
  const air = (0.5 * AIR_KG_M3 * Math.PI * radiusM ** 2 * Math.hypot(level, vy)) / massKg;
  const levelRate = air * ((topspin * vy) / level - drag);
  const [ax, ay, az] = [
    levelRate * vx,
    -GRAVITY_MPS2 - air * (drag * vy + topspin * level),
    levelRate * vz,
  ];

  return {
    x: x + (vx + (ax * seconds) / 2) * seconds,
    y: y + (vy + (ay * seconds) / 2) * seconds,
    z: z + (vz + (az * seconds) / 2) * seconds,
    vx: vx + ax * seconds,
    vy: vy + ay * seconds,
    vz: vz + az * seconds,
  };
}

/** A ball that leaves `from` toward the spot `target`, `angle` radians above level. */
export function launch(from, target, speedMps, angle) {
  const bearing = Math.atan2(target.x - from.x, target.z - from.z);
  const level = speedMps * Math.cos(angle);
  return {
    x: from.x,
    y: from.y,
    z: from.z,
    vx: level * Math.sin(bearing),
    vy: speedMps * Math.sin(angle),
    vz: level * Math.cos(bearing),
  };
}

/** Each step from `start` until the ball comes down on the floor. `deflect` is for walls. */
export function flyToFloor(start, ball, topspin, deflect = (step) => step) {
  const steps = [start];
  do {
    steps.push(deflect(flyOneStep(steps.at(-1), ball, topspin)));
  } while (steps.at(-1).y > ball.radiusM);
  return steps.with(-1, { ...steps.at(-1), y: ball.radiusM });
}
