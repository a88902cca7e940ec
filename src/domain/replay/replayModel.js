import { min } from 'd3-array';
import { Quaternion, Vector3 } from 'three';
import { SHAFT } from '../motion/rotation';
import { between, valueAt } from '../motion/series';
import { ZERO } from '../motion/vector';
import { SPORTS } from '../sports';
import { hittingFaceOf, turnsAnticlockwise } from '../swing/measures';
import { bodyFor, mirrorOf } from './body';
import { flightOf } from './flight';
import { decodeMotion } from './frames';
import { shotOf } from './shots';
import { stanceOf } from './stance';
import { swingSpanOf } from './swingSpan';

// The court's axes: y is up, x is the player's right, and the net lies toward -z.

const SIMPLE_ARM_M = 0.5;
const TOES_CLEAR_M = 0.3;
// A serve is hit from beside the centre line, so that it can go across.
const SERVE_FROM_CENTRE_M = 1.4;

/** The point `alongM` from the hand toward the racket's tip. */
export const pointOnRacket = ({ hand, orientation }, alongM) =>
  new Vector3().copy(SHAFT).applyQuaternion(orientation).multiplyScalar(alongM).add(hand);

// Format 1 has no path, so there the hand is put on a stiff arm in line with the racket.
const poseOf = ({ tMs, turn, orientation, hand }) => ({
  tMs,
  turn,
  orientation: new Quaternion().copy(orientation).normalize(),
  hand: new Vector3().copy(hand ?? pointOnRacket({ hand: ZERO, orientation }, SIMPLE_ARM_M)),
});

/** 1 if contact is on the player's right, and -1 if on their left. */
function sideOf(frames, contact, { shot, mirror }) {
  if (shot.action === 'overhead' || shot.action === 'underarm') return mirror;
  return turnsAnticlockwise(frames, contact.tMs) ? 1 : -1;
}

/** Where on the court the player stands. A server's feet stay behind the line until contact. */
function placeOnCourt(shot, { poses, contact, build }) {
  if (!shot.servesBehindM) return new Vector3(0, 0, shot.fromNetM + shot.contact[2]);

  const feet = between(poses, 0, contact.tMs).flatMap(
    ({ hand, tMs }) => bodyFor(hand, tMs - contact.tMs, build).feet,
  );
  const foremostZ = min(feet, (foot) => foot.z);
  return new Vector3(
    SERVE_FROM_CENTRE_M * build.mirror,
    0,
    shot.servesBehindM + TOES_CLEAR_M - foremostZ,
  );
}

/**
 * All that the viewer draws, from a stored replay and its blob, or null if the blob is damaged. The
 * flight is on the court. The rest is measured from `stance`, where the player stands on it.
 */
export function replayModelOf(replay, blob) {
  const { sport, stroke, hand, peakIndex } = replay;
  const { frames = [], contactIndex } = decodeMotion(blob) ?? {};
  const poses = frames.map(poseOf);
  const [peak, contact] = [poses[peakIndex], poses[contactIndex ?? peakIndex]];
  if (!peak || !contact) return null;

  const shot = shotOf(sport, stroke);
  const mirror = mirrorOf(hand);
  const side = sideOf(frames, contact, { shot, mirror });
  const build = { side, mirror, tosses: sport === 'tennis' && stroke === 'serve' };
  const swingPoses = swingSpanOf(poses, peak, contact);
  const contactPoint = pointOnRacket(contact, SPORTS[sport].sweetSpotM);

  const feet = stanceOf({
    hands: swingPoses.map((pose) => pose.hand),
    lowestY: min(poses, (pose) => pose.hand.y),
    contactHand: contact.hand,
    contactPoint,
    shot,
    side,
  });
  for (const point of [contactPoint, ...poses.map((pose) => pose.hand)]) point.sub(feet);

  const stance = placeOnCourt(shot, { poses, contact, build });
  const flight = flightOf({ ...replay, from: contactPoint.clone().add(stance) });

  return {
    sport,
    stroke,
    build,
    stance,
    poses,
    swingPoses,
    peak,
    contact,
    contactPoint,
    flight,
    face: hittingFaceOf(contact.orientation, { x: 0, y: 0, z: -1 }),
    hasOwnPath: contactIndex !== null,
    durationMs: Math.max(poses.at(-1).tMs, contact.tMs + flight.durationMs),
  };
}

const mixedPoses = (from, to, share) => ({
  orientation: from.orientation.clone().slerp(to.orientation, share),
  hand: from.hand.clone().lerp(to.hand, share),
});

/** The racket and the body at any moment, so that slow motion stays smooth. */
export function poseAtTime({ poses, contact, build }, tMs) {
  const pose = valueAt(poses, tMs, mixedPoses);
  return { ...pose, ...bodyFor(pose.hand, tMs - contact.tMs, build) };
}
