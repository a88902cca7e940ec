import {
  CatmullRomCurve3,
  ExtrudeGeometry,
  Mesh,
  Shape,
  ShapeGeometry,
  TubeGeometry,
  Vector3,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';
import { SPORTS } from '../../../domain/sports';
import { colors } from '../../../theme/colors';
import { BOTH_SIDES, evenSteps, groupOf, linesOf, meshOf, rodBetween, solid } from './parts';

// A racket lies in its own x-y plane, with the middle of the hand at the origin and the tip up y.
const BUTT_M = -0.06;

const TENNIS_HEAD = { halfWidth: 0.125, halfLength: 0.165 };

const HEAD_SHAPES = {
  tennis: () =>
    new Shape().absellipse(
      0,
      SPORTS.tennis.sweetSpotM,
      TENNIS_HEAD.halfWidth,
      TENNIS_HEAD.halfLength,
    ),
  padel: () =>
    new Shape()
      .moveTo(-0.018, 0.09)
      .lineTo(0.018, 0.09)
      .bezierCurveTo(0.04, 0.15, 0.13, 0.18, 0.13, 0.265)
      .absarc(0, 0.265, 0.13, 0, Math.PI)
      .bezierCurveTo(-0.13, 0.18, -0.04, 0.15, -0.018, 0.09),
  pickleball: () =>
    new Shape()
      .moveTo(-0.018, 0.07)
      .lineTo(0.018, 0.07)
      .quadraticCurveTo(0.1, 0.1, 0.1, 0.14)
      .absarc(0.055, 0.3, 0.045, 0, Math.PI / 2)
      .absarc(-0.055, 0.3, 0.045, Math.PI / 2, Math.PI)
      .lineTo(-0.1, 0.14)
      .quadraticCurveTo(-0.1, 0.1, -0.018, 0.07),
};

export const faceGeometryOf = (sport) => new ShapeGeometry(HEAD_SHAPES[sport]());

function rimGeometryOf(sport, radius) {
  const points = HEAD_SHAPES[sport]()
    .getSpacedPoints(32)
    .slice(1)
    .map(({ x, y }) => new Vector3(x, y, 0));
  return new TubeGeometry(new CatmullRomCurve3(points, true), 48, radius, 6, true);
}

export const outlineGeometryOf = (sport, radius = 0.004) =>
  mergeGeometries([
    rimGeometryOf(sport, radius),
    rodBetween([0, 0, 0], [0, SPORTS[sport].sweetSpotM - 0.16, 0], radius),
  ]);

const gripUpTo = (topM) =>
  new Mesh(rodBetween([0, BUTT_M, 0], [0, topM, 0], 0.018), solid(colors.white));

const slabOf = (shape, depth) =>
  new ExtrudeGeometry(shape, { depth, bevelEnabled: false, curveSegments: 8 }).translate(
    0,
    0,
    -depth / 2,
  );

function tennisStrings() {
  const { halfWidth, halfLength } = TENNIS_HEAD;
  const at = (across, along) => [
    across * halfWidth,
    SPORTS.tennis.sweetSpotM + along * halfLength,
    0,
  ];

  return evenSteps(-0.85, 0.85, 0.17).flatMap((offset) => {
    const reach = Math.sqrt(1 - offset ** 2);
    return [
      [at(offset, -reach), at(offset, reach)],
      [at(-reach, offset), at(reach, offset)],
    ];
  });
}

function perforated(shape) {
  const offsets = evenSteps(-0.08, 0.08, 0.032);
  shape.holes = offsets
    .flatMap((x) => offsets.map((y) => [x, y]))
    .filter(([x, y]) => Math.hypot(x, y) < 0.095)
    .map(([x, y]) => new Shape().absarc(x, SPORTS.padel.sweetSpotM + y, 0.0065, 0, 2 * Math.PI));
  return shape;
}

const RACKETS = {
  tennis: () => [
    meshOf(
      [
        rimGeometryOf('tennis', 0.012),
        ...BOTH_SIDES.map((side) => rodBetween([0, 0.14, 0], [side * 0.08, 0.325, 0], 0.01)),
      ],
      solid(colors.ball),
    ),
    linesOf(tennisStrings(), colors.white, 0.9),
    gripUpTo(0.15),
  ],
  padel: () => [
    new Mesh(slabOf(perforated(HEAD_SHAPES.padel()), 0.038), [
      solid(colors.ball),
      solid(colors.charcoal),
    ]),
    gripUpTo(0.095),
  ],
  pickleball: () => [
    new Mesh(slabOf(HEAD_SHAPES.pickleball(), 0.016), solid(colors.ball)),
    new Mesh(rimGeometryOf('pickleball', 0.01), solid(colors.charcoal)),
    gripUpTo(0.075),
  ],
};

export const buildRacket = (sport) => groupOf(...RACKETS[sport]());
