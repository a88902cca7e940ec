import { Quaternion, Vector3 } from 'three';
import { firstIndexAfter, turnRateAt } from './resample';

// The court's axes: y is up, x is the player's right, and the net lies toward -z.
export const UP = new Vector3(0, 1, 0);

// The phone's axes: its top edge points to the racket's tip, and its screen is the string face.
export const shaftOf = (orientation) => new Vector3(0, 1, 0).applyQuaternion(orientation);
export const faceOf = (orientation) => new Vector3(0, 0, 1).applyQuaternion(orientation);

const HEADING_SPAN_MS = 30;

const vectorOf = ({ x, y, z }) => new Vector3(x, y, z);

function turned(orientation, fromRate, toRate, elapsedMs) {
  const meanRate = vectorOf(fromRate).lerp(toRate, 0.5);
  const angle = meanRate.length() * (elapsedMs / 1000);
  return orientation
    .clone()
    .multiply(new Quaternion().setFromAxisAngle(meanRate.normalize(), angle));
}

/**
 * Integrates the gyroscope from a still pose in which `up` was measured. Returns the phone's
 * orientation as a function of time.
 */
export function trackOrientation(samples, up) {
  const orientations = [new Quaternion().setFromUnitVectors(vectorOf(up).normalize(), UP)];
  for (let index = 1; index < samples.length; index += 1) {
    const [before, after] = [samples[index - 1], samples[index]];
    orientations.push(turned(orientations.at(-1), before, after, after.tMs - before.tMs));
  }

  return (tMs) => {
    const index = Math.max(0, firstIndexAfter(samples, tMs) - 1);
    const before = samples[index];
    return turned(
      orientations[index],
      before,
      turnRateAt(samples, tMs),
      tMs - before.tMs,
    ).normalize();
  };
}

/** Gravity does not show where the net is. This turn puts it where the head goes at the peak. */
export function turnTowardNet(orientationAt, peakMs) {
  const travel = shaftOf(orientationAt(peakMs + HEADING_SPAN_MS)).sub(
    shaftOf(orientationAt(peakMs - HEADING_SPAN_MS)),
  );
  return new Quaternion().setFromAxisAngle(UP, Math.atan2(travel.x, -travel.z));
}
