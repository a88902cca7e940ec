import { PlaneGeometry } from 'three';
import { lerp } from '../../../domain/math';
import { colors } from '../../../theme/colors';
import { BOTH_SIDES, evenSteps, linesOf, meshOf, named, seeThrough } from './parts';

const GLASS_COLOR = '#A8DCFF';
const WIRE_GAP_M = 0.25;

// A panel stands between two [x, z] points on the floor, from `bottom` up to `top`.
const panel = (from, to, bottom, top) => ({ from, to, bottom, top });
const widthOf = ({ from, to }) => Math.hypot(to[0] - from[0], to[1] - from[1]);
const pointOn = ({ from, to }, share, y) => [
  lerp(from[0], to[0], share),
  y,
  lerp(from[1], to[1], share),
];

/** The walls of one quarter of the court. */
function quarterOf({ halfWidth, halfLength, glass }, side, end) {
  const { height, stepHeight, panelLength, meshHeight } = glass;
  const alongSide = (fromCorner) => [side * halfWidth, end * (halfLength - fromCorner)];
  const [backMiddle, corner, step, lastGlass] = [
    [0, end * halfLength],
    alongSide(0),
    alongSide(panelLength),
    alongSide(2 * panelLength),
  ];

  return {
    glass: [
      panel(backMiddle, corner, 0, height),
      panel(corner, step, 0, height),
      panel(step, lastGlass, 0, stepHeight),
    ],
    mesh: [
      panel(backMiddle, corner, height, meshHeight),
      panel(corner, step, height, meshHeight),
      panel(step, lastGlass, stepHeight, height),
      panel(lastGlass, alongSide(halfLength), 0, height),
    ],
  };
}

const paneOf = (wall) =>
  new PlaneGeometry(widthOf(wall), wall.top - wall.bottom)
    .rotateY(wall.from[0] === wall.to[0] ? Math.PI / 2 : 0)
    .translate(...pointOn(wall, 0.5, (wall.bottom + wall.top) / 2));

const gridOf = (wall, gapM) => [
  ...evenSteps(0, 1, gapM / widthOf(wall)).map((share) => [
    pointOn(wall, share, wall.bottom),
    pointOn(wall, share, wall.top),
  ]),
  ...evenSteps(wall.bottom, wall.top, gapM).map((y) => [pointOn(wall, 0, y), pointOn(wall, 1, y)]),
];

export function buildPadelWalls(court) {
  const quarters = BOTH_SIDES.flatMap((side) =>
    BOTH_SIDES.map((end) => quarterOf(court, side, end)),
  );
  const glass = quarters.flatMap((quarter) => quarter.glass);
  const mesh = quarters.flatMap((quarter) => quarter.mesh);

  return [
    named('glass', meshOf(glass.map(paneOf), seeThrough(GLASS_COLOR, 0.16))),
    linesOf(
      glass.flatMap((wall) => gridOf(wall, Infinity)),
      GLASS_COLOR,
      0.8,
    ),
    linesOf(
      mesh.flatMap((wall) => gridOf(wall, WIRE_GAP_M)),
      colors.silver,
      0.2,
    ),
  ];
}
