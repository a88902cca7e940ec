import { Color, Mesh, MeshBasicMaterial, PlaneGeometry, Shape, ShapeGeometry } from 'three';
import { COURTS, netHeightAt } from '../../../domain/replay/courts';
import { colors } from '../../../theme/colors';
import { buildPadelWalls } from './padelWalls';
import {
  BOTH_SIDES,
  evenSteps,
  groupOf,
  linesOf,
  meshOf,
  named,
  rodBetween,
  seeThrough,
  solid,
} from './parts';

const LINE_M = 0.06;
const RUN_OFF_M = 3.5;

const patch = ({ x = 0, z = 0, width, length }) =>
  new PlaneGeometry(width, length).rotateX(-Math.PI / 2).translate(x, 0, z);

// A phone's 16-bit depth buffer cannot tell layers of paint apart, so they are drawn in order.
const paintInOrder = (layers) =>
  layers.map(([name, patches, color], index) => {
    const mesh = meshOf(
      patches,
      new MeshBasicMaterial({ color, depthWrite: false, depthTest: false }),
    );
    mesh.renderOrder = index - layers.length;
    return named(name, mesh);
  });

function linePatches({ halfLength, halfWidth, outerHalfWidth, crossLine, centreLine }) {
  return BOTH_SIDES.flatMap((side) => [
    patch({ z: side * halfLength, width: 2 * outerHalfWidth + LINE_M, length: LINE_M }),
    patch({ z: side * crossLine, width: 2 * halfWidth, length: LINE_M }),
    patch({ x: side * halfWidth, width: LINE_M, length: 2 * halfLength }),
    patch({ x: side * outerHalfWidth, width: LINE_M, length: 2 * halfLength }),
    patch({
      z: (side * (centreLine.from + centreLine.to)) / 2,
      width: LINE_M,
      length: centreLine.to - centreLine.from,
    }),
  ]);
}

function buildFloor(sport) {
  const court = COURTS[sport];
  const [width, length] = [2 * court.outerHalfWidth, 2 * court.halfLength];
  const shaded = (share) => new Color(colors.court[sport]).lerp(new Color(colors.charcoal), share);
  const kitchen = ['kitchen', [patch({ width, length: 2 * court.crossLine })], shaded(0.72)];

  return paintInOrder([
    [
      'run-off',
      [patch({ width: width + RUN_OFF_M, length: length + 2 * RUN_OFF_M })],
      shaded(0.88),
    ],
    ['court', [patch({ width, length })], shaded(0.45)],
    ...(sport === 'pickleball' ? [kitchen] : []),
    ['lines', linePatches(court), colors.white],
  ]);
}

function buildNet(court) {
  const { halfWidth, postHeight, centreHeight } = court.net;
  const outline = new Shape()
    .moveTo(-halfWidth, 0)
    .lineTo(-halfWidth, postHeight)
    .lineTo(0, centreHeight)
    .lineTo(halfWidth, postHeight)
    .lineTo(halfWidth, 0);
  const cords = [
    ...evenSteps(-halfWidth, halfWidth, 0.15).map((x) => [
      [x, 0, 0],
      [x, netHeightAt(court, x), 0],
    ]),
    ...evenSteps(0, centreHeight, 0.15).map((y) => [
      [-halfWidth, y, 0],
      [halfWidth, y, 0],
    ]),
  ];
  const tapeAndPosts = BOTH_SIDES.flatMap((side) => {
    const postTop = [side * halfWidth, postHeight, 0];
    return [
      rodBetween([0, centreHeight, 0], postTop, 0.03),
      rodBetween([side * halfWidth, 0, 0], postTop, 0.045),
    ];
  });

  return [
    new Mesh(new ShapeGeometry(outline), seeThrough(colors.charcoal, 0.45)),
    linesOf(cords, colors.white, 0.2),
    meshOf(tapeAndPosts, solid(colors.white)),
  ];
}

export function buildCourt(sport) {
  const court = COURTS[sport];
  return groupOf(
    ...buildFloor(sport),
    ...buildNet(court),
    ...(court.glass ? buildPadelWalls(court) : []),
  );
}
