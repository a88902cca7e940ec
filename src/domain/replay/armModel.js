import { CatmullRomCurve3, MathUtils, Vector3 } from 'three';
import { clamp, lerp } from '../math';
import { isTouchStroke, SPORTS } from '../sports';
import { UP } from './orientation';
import { shotOf } from './shots';

// A gyroscope knows how the racket turned, but not where the hand went. This model carries the
// hand along a textbook path for the stroke. It is written for a right-hander at the origin.

export const SHOULDER_HALF_WIDTH_M = 0.19;
export const ARM_REACH_M = 0.66;

const SHOULDER_HEIGHT_M = 1.4;
const HAND_BELOW_SHOULDER_M = 0.52;
const BODY_CLEARANCE_M = 0.3;

// `turn` is the shoulders' turn to the left, in radians.
const READY = { hand: [0.1, 1.05, -0.35], turn: 0 };
const PATHS = {
  forehand: {
    back: { hand: [0.45, 1.05, 0.45], turn: -1.4 },
    contactTurn: 0.1,
    finish: { hand: [-0.25, 1.4, -0.42], turn: 1.1 },
  },
  backhand: {
    back: { hand: [-0.42, 1.05, 0.22], turn: 2 },
    contactTurn: 1.2,
    finish: { hand: [0.25, 1.55, -0.6], turn: 0.5 },
  },
  overhead: {
    back: { hand: [0.3, 1.72, 0.35], turn: -1.2 },
    contactTurn: 0.3,
    finish: { hand: [-0.1, 1.1, -0.55], turn: 1 },
  },
  underarm: {
    back: { hand: [0.4, 0.9, 0.4], turn: -1 },
    contactTurn: -0.1,
    finish: { hand: [0.1, 1.3, -0.6], turn: 0.6 },
  },
};

// `shaft` is where the racket should point at contact. `size` shortens the path round contact.
const ACTIONS = {
  drive: { shaft: [1, -0.15, -0.1], size: 1 },
  volley: { shaft: [0.8, 0.6, 0], size: 0.35 },
  dink: { shaft: [0.6, -0.8, -0.2], size: 0.25 },
  overhead: { shaft: [-0.15, 1, -0.1], size: 1 },
  underarm: { shaft: [0.6, -0.8, 0], size: 1 },
};

// The body crouches for a low hand and stretches for a high one.
const shoulderHeightFor = (hand) =>
  clamp(SHOULDER_HEIGHT_M, hand.y - 0.95 * ARM_REACH_M, hand.y + HAND_BELOW_SHOULDER_M);

/** The factor on x that turns a right-hander's pose into this hand's. */
export const mirrorOf = (playingHand) => (playingHand === 'left' ? -1 : 1);

/** 1 on the forehand side and -1 on the backhand side. */
function wingOf(stroke, shaftX) {
  if (isTouchStroke(stroke)) return shaftX < 0 ? -1 : 1;
  return stroke === 'backhand' ? -1 : 1;
}

function keepClearOfBody(hand, shoulderHeight) {
  const fromSpine = Math.hypot(hand.x, hand.z);
  const clearance =
    BODY_CLEARANCE_M * (1 - MathUtils.smoothstep(hand.y - shoulderHeight, 0.3, 0.6));
  const push = Math.max(1, clearance / fromSpine);
  return new Vector3(hand.x * push, hand.y, hand.z * push);
}

/** `shaftAtContact` is measured. `poseAt` takes the progress that phases.js gives. */
export function createArmModel({ sport, stroke, hand }, shaftAtContact) {
  const mirror = mirrorOf(hand);
  const wing = wingOf(stroke, shaftAtContact.x * mirror);
  const shot = shotOf(sport, stroke);
  const { shaft, size } = ACTIONS[shot.action];
  const path = PATHS[shot.action] ?? (wing === 1 ? PATHS.forehand : PATHS.backhand);

  const [sideM, heightM, forwardM] = shot.contact;
  const zone = new Vector3(sideM * wing, heightM, -forwardM);
  const toHead = new Vector3(shaft[0] * wing, shaft[1], shaft[2]).setLength(
    SPORTS[sport].sweetSpotM,
  );
  const contact = { hand: zone.clone().sub(toHead), turn: path.contactTurn };

  const sized = (key) => ({
    hand: contact.hand.clone().lerp(new Vector3(...key.hand), size),
    turn: lerp(contact.turn, key.turn, size),
  });
  const keys = [sized(READY), sized(path.back), contact, sized(path.finish), sized(READY)];
  const hands = new CatmullRomCurve3(keys.map((key) => key.hand));

  // A serve is hit from beside the centre line, so that it can go across.
  const stance = new Vector3(stroke === 'serve' ? 0.9 : 0, 0, shot.fromNetM + forwardM);
  const onCourt = (point) =>
    new Vector3((stance.x + point.x) * mirror, point.y, stance.z + point.z);

  function poseAt(progress) {
    const [from, to] = [keys[Math.floor(progress)], keys[Math.ceil(progress)]];
    const turn = lerp(from.turn, to.turn, progress % 1);
    const height = lerp(shoulderHeightFor(from.hand), shoulderHeightFor(to.hand), progress % 1);
    const shoulder = new Vector3(SHOULDER_HALF_WIDTH_M, height, 0).applyAxisAngle(UP, turn);
    const arm = keepClearOfBody(hands.getPoint(progress / (keys.length - 1)), height)
      .sub(shoulder)
      .clampLength(0, ARM_REACH_M);
    return { shoulder: onCourt(shoulder), hand: onCourt(arm.add(shoulder)) };
  }

  return {
    poseAt,
    stance: onCourt(new Vector3()),
    contactZone: onCourt(zone),
    side: wing * mirror,
  };
}
