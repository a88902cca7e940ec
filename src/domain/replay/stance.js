import { Vector3 } from 'three';
import { clamp } from '../math';

// The sensors give the shape of the hand's path, but not where the body was. This finds a place.

export const NECK_HEIGHT_M = 1.4;

const NECK_TO_HAND_M = 0.68;
const LOWEST_HAND_M = 0.55;
const FITTING_STEPS = 8;

// Where a hand can be at contact. A short or straight path says little about its centre.
const HAND_AHEAD_M = [0.1, 0.45];
const HAND_LIMITS_M = {
  drive: { aside: [0.3, 0.55], up: [0.9, 1.15] },
  volley: { aside: [0.25, 0.5], up: [1, 1.35] },
  dink: { aside: [0.2, 0.4], up: [0.65, 0.9] },
  underarm: { aside: [0.3, 0.45], up: [0.75, 0.9] },
  overhead: { aside: [0.15, 0.35], up: [1.9, 2.05] },
};

const meanOf = (points) =>
  points.reduce((total, point) => total.add(point), new Vector3()).divideScalar(points.length);

/** The point near `start` that the hands curve round, at arm's length. */
function centreOfCurve(hands, start) {
  let centre = start;
  for (let step = 0; step < FITTING_STEPS; step += 1) {
    centre = meanOf(
      hands.map((hand) => centre.clone().sub(hand).setLength(NECK_TO_HAND_M).add(hand)),
    );
  }
  return centre;
}

/**
 * Where the player stands, in the frames' own coordinates: inside the curve of the path, and as far
 * behind contact as the shot asks. Whether contact was early or late is not measured.
 */
export function stanceOf({ hands, lowestY, contactHand, contactPoint, shot, side }) {
  const [sideM, heightM, forwardM] = shot.contact;
  const usualNeck = contactPoint
    .clone()
    .sub(new Vector3(sideM * side, heightM - NECK_HEIGHT_M, -forwardM));
  const fromNeck = contactHand.clone().sub(centreOfCurve(hands, usualNeck));
  const limits = HAND_LIMITS_M[shot.action];
  const upWithoutSquatting = Math.min(contactHand.y - lowestY + LOWEST_HAND_M, NECK_HEIGHT_M);

  const handFromFeet = new Vector3(
    side * clamp(side * fromNeck.x, ...limits.aside),
    Math.max(clamp(NECK_HEIGHT_M + fromNeck.y, ...limits.up), upWithoutSquatting),
    -clamp(usualNeck.z - contactHand.z, ...HAND_AHEAD_M),
  );
  return contactHand.clone().sub(handFromFeet);
}
