import { clamp } from '../math';
import { BALL_STEP_MS, flyToFloor, launch } from './ballPhysics';
import { BALLS, COURTS, netHeightAt } from './courts';
import { shotOf } from './shots';

const LAUNCH_ANGLES_RAD = { lowest: -0.5, highest: 0.7 };
const AIMING_STEPS = 12;
const SPEED_TRIES = 30;
const MORE_PACE = 1.04;
const LESS_PACE = 0.94;
const NET_MARGIN_M = 0.1;
const SHORT_BY_M = 0.25;
const FLOOR_GRIP = 0.75;
const TOPSPIN = { topspin: 0.2, flat: 0.04, slice: -0.08 };

/** The flight at `speedMps` that comes down nearest the target. */
function aim(from, target, speedMps, fly) {
  let { lowest, highest } = LAUNCH_ANGLES_RAD;
  let steps;
  for (let step = 0; step < AIMING_STEPS; step += 1) {
    const angle = (lowest + highest) / 2;
    steps = fly(launch(from, target, speedMps, angle));
    if (steps.at(-1).z > target.z) lowest = angle;
    else highest = angle;
  }
  return steps;
}

function clearsNet(steps, court) {
  const past = steps.findIndex((step) => step.z <= 0);
  return steps
    .slice(past - 1, past + 1)
    .every(({ x, y }) => y > netHeightAt(court, x) + NET_MARGIN_M);
}

// A ball that falls short needs more pace. One that finds the net needs less, and so a higher arc.
function solveShot({ from, target, speedMps, court, fly }) {
  let paceMps = speedMps;
  let steps;
  for (let tries = 0; tries < SPEED_TRIES; tries += 1) {
    steps = aim(from, target, paceMps, fly);
    if (steps.at(-1).z > target.z + SHORT_BY_M) paceMps *= MORE_PACE;
    else if (!clearsNet(steps, court)) paceMps *= LESS_PACE;
    else break;
  }
  return steps;
}

const offWalls =
  ({ glass, halfLength, halfWidth }) =>
  (step) => {
    if (glass && step.z < -halfLength) {
      return { ...step, z: -halfLength, vz: -step.vz * glass.bounce };
    }
    if (glass && Math.abs(step.x) > halfWidth) {
      return { ...step, x: Math.sign(step.x) * halfWidth, vx: -step.vx * glass.bounce };
    }
    return step;
  };

/**
 * A good shot of this stroke from the point `from`, up to its second bounce. It illustrates the
 * estimated speed: a ball launched along the measured face would nearly always miss.
 */
export function flightOf({ sport, stroke, spin, ballSpeedMps, from }) {
  const [court, ball, shot] = [COURTS[sport], BALLS[sport], shotOf(sport, stroke)];
  const crossCourtShare = shot.action === 'dink' ? 0.05 : 0.3;
  const target = { x: -Math.sign(from.x) * crossCourtShare * court.halfWidth, z: -shot.landsM };
  const fly = (start) => flyToFloor(start, ball, TOPSPIN[spin] ?? shot.topspin);

  const toBounce = solveShot({
    from,
    target,
    speedMps: clamp(ballSpeedMps, ...shot.speedsMps),
    court,
    fly,
  });
  const landing = toBounce.at(-1);
  const rebound = {
    ...landing,
    vx: landing.vx * FLOOR_GRIP,
    vy: -landing.vy * ball.bounce,
    vz: landing.vz * FLOOR_GRIP,
  };
  const afterBounce = flyToFloor(rebound, ball, 0, offWalls(court)).slice(1);
  const steps = [...toBounce, ...afterBounce].map((step, index) => ({
    ...step,
    tMs: index * BALL_STEP_MS,
  }));

  return {
    steps,
    landing,
    glassBounce: afterBounce.find((step) => step.vz > 0) ?? null,
    durationMs: steps.at(-1).tMs,
  };
}
