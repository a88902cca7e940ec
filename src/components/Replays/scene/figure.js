import {
  CylinderGeometry,
  InstancedMesh,
  Matrix4,
  Quaternion,
  SphereGeometry,
  Vector3,
} from 'three';
import { ARM_REACH_M, mirrorOf, SHOULDER_HALF_WIDTH_M } from '../../../domain/replay/armModel';
import { UP } from '../../../domain/replay/orientation';
import { colors } from '../../../theme/colors';
import { BOTH_SIDES, groupOf, solid } from './parts';

const TORSO_M = 0.5;
const LEG_M = 0.98;
const NECK_M = 0.24;

/** The elbow or knee of a limb `lengthM` long, bent toward `bendsToward`. */
function jointBetween(from, to, lengthM, bendsToward) {
  const along = to.clone().sub(from);
  const bendM = Math.sqrt(Math.max(0, lengthM ** 2 - along.lengthSq())) / 2;
  return bendsToward
    .clone()
    .projectOnPlane(along.clone().normalize())
    .setLength(bendM)
    .add(from)
    .addScaledVector(along, 0.5);
}

/** The figure's limbs, each `[from, to, radius]`, and its head. */
function skeletonOf({ stance, hand: playingHand }, { shoulder, hand }) {
  const neck = stance.clone().setY(shoulder.y);
  const across = shoulder.clone().sub(neck);
  const facing = UP.clone().cross(across).setLength(mirrorOf(playingHand));
  const down = UP.clone().negate();

  const hips = neck.clone().addScaledVector(down, TORSO_M).addScaledVector(facing, -0.08);
  const elbow = jointBetween(shoulder, hand, ARM_REACH_M, across.clone().normalize().add(down));
  const freeShoulder = neck.clone().sub(across);
  const freeHand = freeShoulder.clone().addScaledVector(facing, 0.28).addScaledVector(down, 0.36);
  const freeElbow = jointBetween(
    freeShoulder,
    freeHand,
    0.58,
    down.clone().sub(across).sub(facing),
  );

  // The feet turn half as far as the shoulders, and leave the floor when the body stretches.
  const feetAcross = across
    .clone()
    .add(new Vector3(mirrorOf(playingHand) * SHOULDER_HALF_WIDTH_M, 0, 0))
    .normalize();
  const legs = BOTH_SIDES.flatMap((side) => {
    const hip = hips.clone().addScaledVector(feetAcross, side * 0.07);
    const foot = stance
      .clone()
      .addScaledVector(feetAcross, side * 0.3)
      .setY(Math.max(0.05, hips.y - 0.95));
    const knee = jointBetween(hip, foot, LEG_M - 0.06, facing);
    return [
      [hip, knee, 0.068],
      [knee, foot, 0.052],
      [foot, foot.clone().addScaledVector(facing, 0.12), 0.045],
    ];
  });

  return {
    head: neck.clone().addScaledVector(UP, NECK_M),
    limbs: [
      [hips, neck.clone().addScaledVector(down, 0.07), 0.135],
      [freeShoulder, shoulder, 0.06],
      [shoulder, elbow, 0.043],
      [elbow, hand, 0.037],
      [freeShoulder, freeElbow, 0.043],
      [freeElbow, freeHand, 0.037],
      ...legs,
    ],
  };
}

/** A mannequin of rods and balls, which takes two draw calls. */
export function buildFigure(model) {
  const limbCount = skeletonOf(model, model.contact).limbs.length;
  const material = solid(colors.silver);
  const rods = new InstancedMesh(
    new CylinderGeometry(1, 1, 1, 14, 1, true).translate(0, 0.5, 0),
    material,
    limbCount,
  );
  const balls = new InstancedMesh(new SphereGeometry(1, 14, 10), material, 2 * limbCount + 1);
  rods.frustumCulled = false;
  balls.frustumCulled = false;

  const matrix = new Matrix4();
  const ballAt = (point, radius) => matrix.makeScale(radius, radius, radius).setPosition(point);

  function show(pose) {
    const { head, limbs } = skeletonOf(model, pose);
    limbs.forEach(([from, to, radius], index) => {
      const along = to.clone().sub(from);
      const size = new Vector3(radius, along.length(), radius);
      rods.setMatrixAt(
        index,
        matrix.compose(from, new Quaternion().setFromUnitVectors(UP, along.normalize()), size),
      );
      balls.setMatrixAt(2 * index, ballAt(from, radius));
      balls.setMatrixAt(2 * index + 1, ballAt(to, radius));
    });
    balls.setMatrixAt(2 * limbCount, ballAt(head, 0.115));
    rods.instanceMatrix.needsUpdate = true;
    balls.instanceMatrix.needsUpdate = true;
  }

  return { object: groupOf(rods, balls), show };
}
