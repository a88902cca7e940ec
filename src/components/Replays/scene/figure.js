import { CylinderGeometry, InstancedMesh, Matrix4, SphereGeometry, Vector3 } from 'three';
import { UP } from '../../../domain/motion/vector';
import { ARM_M } from '../../../domain/replay/body';
import { poseAtTime } from '../../../domain/replay/replayModel';
import { colors } from '../../../theme/colors';
import { groupOf, pointingAlong, solid } from './parts';

const LEG_M = 0.92;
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
function skeletonOf({ hand, shoulder, neck, hips, facing, feet, freeHand }) {
  const down = new Vector3(0, -1, 0);
  const across = shoulder.clone().sub(neck);
  const freeShoulder = neck.clone().sub(across);
  const elbow = jointBetween(shoulder, hand, ARM_M, across.clone().normalize().add(down));
  const freeElbow = jointBetween(
    freeShoulder,
    freeHand,
    0.9 * ARM_M,
    down.clone().sub(across).sub(facing),
  );

  const legs = feet.flatMap((foot) => {
    const hip = hips.clone().lerp(foot, 0.22).setY(hips.y);
    const knee = jointBetween(hip, foot, LEG_M, facing);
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
  const limbCount = skeletonOf(poseAtTime(model, 0)).limbs.length;
  const material = solid(colors.line);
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
    const { head, limbs } = skeletonOf(pose);
    limbs.forEach(([from, to, radius], index) => {
      const along = to.clone().sub(from);
      const size = new Vector3(radius, along.length(), radius);
      rods.setMatrixAt(index, matrix.compose(from, pointingAlong(along), size));
      balls.setMatrixAt(2 * index, ballAt(from, radius));
      balls.setMatrixAt(2 * index + 1, ballAt(to, radius));
    });
    balls.setMatrixAt(2 * limbCount, ballAt(head, 0.115));
    rods.instanceMatrix.needsUpdate = true;
    balls.instanceMatrix.needsUpdate = true;
  }

  return { object: groupOf(rods, balls), show };
}
