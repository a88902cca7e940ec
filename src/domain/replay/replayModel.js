import { MathUtils, Quaternion } from 'three';
import { clamp } from '../math';
import { FRAME_MS } from '../motion/trace';
import { lengthOf } from '../motion/vector';
import { SPORTS } from '../sports';
import { createArmModel } from './armModel';
import { flightOf } from './flight';
import { decodeFrames } from './frames';
import { faceOf, shaftOf } from './orientation';
import { phasesOf } from './phases';

/** The point `alongM` from the hand toward the racket's tip. */
export const pointOnRacket = (pose, alongM) =>
  shaftOf(pose.orientation).multiplyScalar(alongM).add(pose.hand);

/** All that the viewer draws, from a stored replay and its blob. Null if the blob is damaged. */
export function replayModelOf(replay, blob) {
  const { sport, stroke, hand, peakIndex } = replay;
  const frames = decodeFrames(blob);
  if (!frames?.[peakIndex]) return null;

  const orientations = frames.map((frame) => new Quaternion(...frame.orientation).normalize());
  const angVels = frames.map((frame) => lengthOf(frame.turnRate));
  const fastest = Math.max(...angVels);
  const { backIndex, finishIndex, progress } = phasesOf(angVels, peakIndex);
  const { poseAt, stance, contactZone, side } = createArmModel(
    replay,
    shaftOf(orientations[peakIndex]),
  );

  const poses = frames.map(({ tMs }, index) => ({
    tMs,
    orientation: orientations[index],
    speedShare: angVels[index] / fastest,
    ...poseAt(progress[index]),
  }));

  const contact = poses[peakIndex];
  const contactPoint = pointOnRacket(contact, SPORTS[sport].sweetSpotM);
  // Either side of the racket can hit. The one toward the net does.
  const face = faceOf(contact.orientation);
  if (face.z > 0) face.negate();
  const flight = flightOf({ ...replay, from: contactPoint });

  return {
    sport,
    stroke,
    hand,
    side,
    stance,
    poses,
    contact,
    contactPoint,
    contactZone,
    face,
    flight,
    swingPoses: poses.slice(backIndex, finishIndex + 1),
    faceOpenDeg: MathUtils.radToDeg(Math.asin(face.y)),
    durationMs: Math.max(poses.at(-1).tMs, contact.tMs + flight.durationMs),
  };
}

/** The pose between two frames, so that slow motion stays smooth. */
export function poseAtTime({ poses }, tMs) {
  const position = clamp(tMs / FRAME_MS, 0, poses.length - 1);
  const [from, to] = [poses[Math.floor(position)], poses[Math.ceil(position)]];
  const share = position % 1;

  return {
    orientation: from.orientation.clone().slerp(to.orientation, share),
    hand: from.hand.clone().lerp(to.hand, share),
    shoulder: from.shoulder.clone().lerp(to.shoulder, share),
  };
}
