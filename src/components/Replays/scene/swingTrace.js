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
  Quaternion,
  SphereGeometry,
  TorusGeometry,
  Vector3,
} from 'three';
import { range } from '../../../domain/math';
import { UP } from '../../../domain/replay/orientation';
import { pointOnRacket } from '../../../domain/replay/replayModel';
import { SPORTS } from '../../../domain/sports';
import { colors } from '../../../theme/colors';
import { BOTH_SIDES, groupOf, meshOf, placeAtPose, rodBetween, seeThrough, solid } from './parts';
import { faceGeometryOf, outlineGeometryOf } from './racket';

const GHOST_EVERY_MS = 40;
const RIBBON_HALF_WIDTH_M = 0.13;
const CONTACT_ZONE_RADIUS_M = 0.24;

/** Blue where the stroke is slowest, and red where it is fastest. */
function colorOfSpeed(share) {
  const position = share * (colors.speedScale.length - 1);
  const [from, to] = [Math.floor(position), Math.ceil(position)].map(
    (index) => new Color(colors.speedScale[index]),
  );
  return from.lerp(to, position % 1);
}

function buildRibbon({ sport, swingPoses }) {
  const edgesOf = (pose) =>
    BOTH_SIDES.flatMap((side) =>
      pointOnRacket(pose, SPORTS[sport].sweetSpotM + side * RIBBON_HALF_WIDTH_M).toArray(),
    );
  const colorsOf = (pose) => BOTH_SIDES.flatMap(() => colorOfSpeed(pose.speedShare).toArray());
  const quadAt = (index) => [0, 1, 2, 1, 3, 2].map((corner) => 2 * index + corner);

  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(swingPoses.flatMap(edgesOf), 3))
    .setAttribute('color', new Float32BufferAttribute(swingPoses.flatMap(colorsOf), 3))
    .setIndex(range(swingPoses.length - 1).flatMap(quadAt));
  return new Mesh(geometry, seeThrough(colors.white, 0.8, { vertexColors: true }));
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
  const pointing = new Quaternion().setFromUnitVectors(UP, face);
  const arrow = [
    rodBetween([0, 0, 0], [0, 0.32, 0], 0.007),
    new ConeGeometry(0.025, 0.08, 10).translate(0, 0.36, 0),
  ].map((geometry) => geometry.applyQuaternion(pointing).translate(...contactPoint.toArray()));

  return [
    placeAtPose(new Mesh(faceGeometryOf(sport), seeThrough(colors.white, 0.3)), contact),
    meshOf(arrow, new MeshBasicMaterial({ color: colors.white })),
  ];
}

function buildPeakMarker({ sport, contact }) {
  const marker = new Mesh(new OctahedronGeometry(0.05), solid(colors.speedScale.at(-1)));
  marker.position.copy(pointOnRacket(contact, SPORTS[sport].sweetSpotM + 0.27));
  return marker;
}

function buildContactZone({ contactZone }) {
  const zone = groupOf(
    new Mesh(new SphereGeometry(CONTACT_ZONE_RADIUS_M, 24, 16), seeThrough(colors.white, 0.07)),
    new Mesh(new TorusGeometry(CONTACT_ZONE_RADIUS_M, 0.005, 6, 48), seeThrough(colors.white, 0.9)),
  );
  zone.position.copy(contactZone);
  return zone;
}

export const buildSwingTrace = (model) =>
  groupOf(
    buildRibbon(model),
    buildGhosts(model),
    ...buildContactFace(model),
    buildPeakMarker(model),
    buildContactZone(model),
  );
