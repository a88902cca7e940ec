import {
  InstancedMesh,
  Matrix4,
  Mesh,
  MeshBasicMaterial,
  RingGeometry,
  SphereGeometry,
} from 'three';
import { clamp } from '../../../domain/math';
import { BALL_STEP_MS } from '../../../domain/replay/ballPhysics';
import { BALLS } from '../../../domain/replay/courts';
import { colors } from '../../../theme/colors';
import { groupOf, meshOf, seeThrough } from './parts';

const STEPS_PER_DOT = 3;
// At its true size the ball would vanish across the court, so it grows as it leaves the player.
const GROWTH_PER_M = 0.22;

export function buildBall({ sport, flight, contact, contactPoint }) {
  const radiusAt = (step) =>
    BALLS[sport].radiusM * (1 + GROWTH_PER_M * contactPoint.distanceTo(step));
  const sphere = new SphereGeometry(1, 12, 8);
  const material = new MeshBasicMaterial({ color: colors.ball });
  const ball = new Mesh(sphere, material);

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
    const position = clamp((tMs - contact.tMs) / BALL_STEP_MS, 0, flight.steps.length - 1);
    ball.position.lerpVectors(
      flight.steps[Math.floor(position)],
      flight.steps[Math.ceil(position)],
      position % 1,
    );
    ball.scale.setScalar(radiusAt(ball.position));
    trail.count = Math.ceil(position / STEPS_PER_DOT);
  }

  return { object: groupOf(ball, trail, meshOf(marks, seeThrough(colors.ball, 0.7))), show };
}
