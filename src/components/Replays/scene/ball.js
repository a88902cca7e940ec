import {
  InstancedMesh,
  Matrix4,
  Mesh,
  MeshBasicMaterial,
  RingGeometry,
  SphereGeometry,
} from 'three';
import { between, valueAt } from '../../../domain/motion/series';
import { lengthOf, minus, mixed, UP } from '../../../domain/motion/vector';
import { TOSS_MS } from '../../../domain/replay/body';
import { BALLS } from '../../../domain/replay/courts';
import { poseAtTime } from '../../../domain/replay/replayModel';
import { colors } from '../../../theme/colors';
import { groupOf, meshOf, named, seeThrough } from './parts';

const STEPS_PER_DOT = 3;
// At its true size the ball would vanish across the court, so it grows as it leaves the player.
const GROWTH_PER_M = 0.22;

const TOSS_ARC_M = 0.6;

/** Where a served ball is before contact: in the free hand, and then in the air. */
function tossAt(model, sinceContactMs) {
  const heldMs = model.contact.tMs + Math.min(sinceContactMs, TOSS_MS.lets);
  const share = Math.max(0, 1 - sinceContactMs / TOSS_MS.lets);
  return poseAtTime(model, heldMs)
    .freeHand.lerp(model.contactPoint, share)
    .addScaledVector(UP, 4 * TOSS_ARC_M * share * (1 - share))
    .add(model.stance);
}

export function buildBall(model) {
  const { sport, flight, contact } = model;
  const radiusAt = (step) =>
    BALLS[sport].radiusM * (1 + GROWTH_PER_M * lengthOf(minus(step, flight.steps[0])));
  const sphere = new SphereGeometry(1, 12, 8);
  const material = new MeshBasicMaterial({ color: colors.ball });
  const ball = named('ball', new Mesh(sphere, material));

  const dots = flight.steps.filter((_, index) => index % STEPS_PER_DOT === 0);
  const trail = new InstancedMesh(sphere, material.clone(), dots.length);
  trail.frustumCulled = false;
  dots.forEach((step, index) => {
    const radius = 0.33 * radiusAt(step);
    trail.setMatrixAt(
      index,
      new Matrix4().makeScale(radius, radius, radius).setPosition(step.x, step.y, step.z),
    );
  });

  const { landing, glassBounce } = flight;
  const ring = () => new RingGeometry(0.24, 0.32, 24);
  const marks = [
    ring()
      .rotateX(-Math.PI / 2)
      .translate(landing.x, 0, landing.z),
  ];
  if (glassBounce) marks.push(ring().translate(glassBounce.x, glassBounce.y, glassBounce.z));

  function show(tMs) {
    const sinceContactMs = tMs - contact.tMs;
    const isTossed = model.build.tosses && sinceContactMs < 0;
    ball.position.copy(
      isTossed ? tossAt(model, sinceContactMs) : valueAt(flight.steps, sinceContactMs, mixed),
    );
    ball.scale.setScalar(radiusAt(ball.position));
    trail.count = between(dots, 0, sinceContactMs).length;
  }

  return { object: groupOf(ball, trail, meshOf(marks, seeThrough(colors.ball, 0.7))), show };
}
