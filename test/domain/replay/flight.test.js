import { max } from 'd3-array';
import * as fc from 'fast-check';
import { MathUtils } from 'three';
import { SHAPES } from '../../../dev/motion/shapes';
import { dink, volley, whip } from '../../../dev/motion/strokes';
import { flyToFloor, launch } from '../../../src/domain/replay/ballPhysics';
import { BALLS, COURTS, netHeightAt } from '../../../src/domain/replay/courts';
import { replayModelOf } from '../../../src/domain/replay/replayModel';
import { GROUNDSTROKES, HANDS, SPORT_IDS, STROKES, strokesIn } from '../../../src/domain/sports';
import { SPINS } from '../../../src/domain/swing/measures';
import { modelOf, replayOf } from '../../support/replays';

const MOTIONS = [...Object.keys(SHAPES).map((shape) => whip(shape)), volley(), dink(1)].map(
  (motion) => replayOf(motion),
);

/** Checks flights from any motion, as a replay's stroke can be corrected to any other. */
function forAnyFlight(sport, stroke, check) {
  const anyFields = fc.record({
    hand: fc.constantFrom(...HANDS),
    ballSpeedMps: fc.integer({ min: 1, max: 70 }),
    spin: fc.constantFrom(null, ...(GROUNDSTROKES.includes(stroke) ? SPINS : [])),
  });

  fc.assert(
    fc.property(fc.constantFrom(...MOTIONS.keys()), anyFields, (index, fields) => {
      const { flight } = replayModelOf(
        { ...MOTIONS[index], ...fields, sport, stroke },
        MOTIONS[index].blob,
      );
      check(flight, flight.steps[0]);
    }),
    { numRuns: 60 },
  );
}

test('a topspin ball flies higher than a slice at the same speed', () => {
  const [topspinM, sliceM] = ['topspin', 'slice'].map((spin) =>
    max(modelOf(whip(), { spin }).flight.steps, ({ y }) => y),
  );

  expect(topspinM).toBeGreaterThan(sliceM + 0.3);
});

describe.each(SPORT_IDS)('in %s', (sport) => {
  const court = COURTS[sport];

  test.each(strokesIn(sport))('every %s clears the net and lands in', (stroke) => {
    forAnyFlight(sport, stroke, ({ steps, landing }) => {
      const atNet = steps.find(({ z }) => z <= 0);
      expect(atNet.y).toBeGreaterThan(netHeightAt(court, atNet.x) + BALLS[sport].radiusM);
      expect(Math.abs(landing.x)).toBeLessThan(court.halfWidth);
      expect(landing.z).toBeGreaterThan(-court.halfLength);
      expect(landing.z).toBeLessThan(0);
    });
  });

  test('every serve lands in the box across from the server', () => {
    forAnyFlight(sport, 'serve', ({ landing }, from) => {
      expect(Math.sign(landing.x)).toBe(-Math.sign(from.x));
      // Pickleball's line is the kitchen's, which a serve must pass.
      expect(-landing.z > court.crossLine).toBe(sport === 'pickleball');
    });
  });
});

test.each(STROKES)('a padel %s comes off the glass, unless it is a dink', (stroke) => {
  forAnyFlight('padel', stroke, ({ glassBounce }) => {
    expect(glassBounce?.y < COURTS.padel.glass.height).toBe(stroke !== 'dink');
  });
});

test('a pickleball drop from the baseline at 12 m/s and 19° lands in the kitchen', () => {
  const start = launch({ x: 0, y: 0.9, z: 6.7 }, { x: 0, z: -1 }, 12, MathUtils.degToRad(19));
  const landsM = -flyToFloor(start, BALLS.pickleball, 0).at(-1).z;

  expect(landsM).toBeGreaterThan(0);
  expect(landsM).toBeLessThan(COURTS.pickleball.crossLine);
});
