import * as fc from 'fast-check';
import { MathUtils, Vector3 } from 'three';
import { createArmModel } from '../../../src/domain/replay/armModel';
import { flyToFloor, launch } from '../../../src/domain/replay/ballPhysics';
import { BALLS, COURTS, netHeightAt } from '../../../src/domain/replay/courts';
import { flightOf } from '../../../src/domain/replay/flight';
import { HANDS, SPORT_IDS, SPORTS, STROKES, strokesIn } from '../../../src/domain/sports';

const direction = fc
  .tuple(fc.integer({ min: 0, max: 180 }), fc.integer({ min: 0, max: 359 }))
  .map((angles) => new Vector3().setFromSphericalCoords(1, ...angles.map(MathUtils.degToRad)));

/** Checks flights for either hand, at any speed, with the racket pointing anywhere at contact. */
function forAnyFlight(sport, stroke, check) {
  fc.assert(
    fc.property(
      fc.constantFrom(...HANDS),
      fc.integer({ min: 1, max: 70 }),
      direction,
      (hand, ballSpeedMps, shaft) => {
        const from = createArmModel({ sport, stroke, hand }, shaft)
          .poseAt(2)
          .hand.addScaledVector(shaft, SPORTS[sport].sweetSpotM);
        check(flightOf({ sport, stroke, ballSpeedMps, from }), from);
      },
    ),
    { numRuns: 40 },
  );
}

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
