import {
  BufferGeometry,
  Color,
  ConeGeometry,
  Float32BufferAttribute,
  InstancedMesh,
  Matrix4,
  Mesh,
  MeshBasicMaterial,
  OctahedronGeometry,
  TorusGeometry,
  Vector3,
} from 'three';
import { range } from '../../../domain/math';
import { lengthOf } from '../../../domain/motion/vector';
import { pointOnRacket } from '../../../domain/replay/replayModel';
import { SPORTS } from '../../../domain/sports';
import { colors } from '../../../theme/colors';
import { colorOfSpeed } from '../speedScale';
import {
  BOTH_SIDES,
  groupOf,
  meshOf,
  named,
  placeAtPose,
  pointingAlong,
  rodBetween,
  seeThrough,
  solid,
} from './parts';
import { faceGeometryOf, outlineGeometryOf } from './racket';

const GHOST_EVERY_MS = 40;
const RIBBON_HALF_WIDTH_M = 0.13;
const RING = { radiusM: 0.27, dashes: 10 };

/** The strip that the racket's head swept. `colorOf` takes its rate of turn. */
export function buildRibbon({ sport, swingPoses }, colorOf, opacity) {
  const edgesOf = (pose) =>
    BOTH_SIDES.flatMap((side) =>
      pointOnRacket(pose, SPORTS[sport].sweetSpotM + side * RIBBON_HALF_WIDTH_M).toArray(),
    );
  function colorsOf(pose) {
    const rgb = new Color(colorOf(lengthOf(pose.turn))).toArray();
    return [...rgb, ...rgb];
  }
  const quadAt = (index) => [0, 1, 2, 1, 3, 2].map((corner) => 2 * index + corner);

  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(swingPoses.flatMap(edgesOf), 3))
    .setAttribute('color', new Float32BufferAttribute(swingPoses.flatMap(colorsOf), 3))
    .setIndex(range(swingPoses.length - 1).flatMap(quadAt));
  return named(
    'ribbon',
    new Mesh(geometry, seeThrough(colors.white, opacity, { vertexColors: true })),
  );
}

function buildGhosts({ sport, swingPoses, contact }) {
  const poses = swingPoses.filter(({ tMs }) => (tMs - contact.tMs) % GHOST_EVERY_MS === 0);
  const ghosts = new InstancedMesh(
    outlineGeometryOf(sport),
    seeThrough(colors.white, 0.45),
    poses.length,
  );
  const lifeSize = new Vector3(1, 1, 1);
  poses.forEach(({ hand, orientation }, index) =>
    ghosts.setMatrixAt(index, new Matrix4().compose(hand, orientation, lifeSize)),
  );
  return ghosts;
}

/** The string face at contact, with an arrow for where it points. */
function buildContactFace({ sport, contact, contactPoint, face }) {
  const pointing = pointingAlong(face);
  const arrow = [
    rodBetween([0, 0, 0], [0, 0.32, 0], 0.007),
    new ConeGeometry(0.025, 0.08, 10).translate(0, 0.36, 0),
  ].map((geometry) => geometry.applyQuaternion(pointing).translate(...contactPoint.toArray()));

  return [
    placeAtPose(new Mesh(faceGeometryOf(sport), seeThrough(colors.white, 0.3)), contact),
    meshOf(arrow, new MeshBasicMaterial({ color: colors.white })),
  ];
}

function buildPeakMarker({ sport, peak }) {
  const marker = new Mesh(new OctahedronGeometry(0.05), solid(colors.white));
  marker.position.copy(pointOnRacket(peak, SPORTS[sport].sweetSpotM + 0.27));
  return named('peak', marker);
}

// Dashed and pink, so that it is not taken for one of the ghost rackets.
function buildContactRing({ contactPoint }) {
  const stepRad = (2 * Math.PI) / RING.dashes;
  const dashes = range(RING.dashes).map((index) =>
    new TorusGeometry(RING.radiusM, 0.013, 5, 3, 0.55 * stepRad).rotateZ(index * stepRad),
  );
  const ring = meshOf(dashes, new MeshBasicMaterial({ color: colors.guide }));
  ring.position.copy(contactPoint);
  return ring;
}

export const buildSwingTrace = (model) =>
  groupOf(
    buildRibbon(model, colorOfSpeed, 0.8),
    buildGhosts(model),
    ...buildContactFace(model),
    buildPeakMarker(model),
    buildContactRing(model),
  );
