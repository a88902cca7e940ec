import { inverseOf, rotated } from '../../src/domain/motion/rotation';
import { mixedSamples } from '../../src/domain/motion/samples';
import { between, valueAt } from '../../src/domain/motion/series';
import { traceOf } from '../../src/domain/motion/trace';
import { CLIP_MS } from '../../src/domain/motion/tracker';
import { mixed, UP } from '../../src/domain/motion/vector';
import { createHeldPhone, onArm } from './motion';

export const hasOwnAcceleration = (recording) => 'acceleration' in recording[0];

/** A recording's samples. One of the gyroscope alone is given the acceleration of a modelled arm. */
export function samplesOfRecording(recording) {
  if (hasOwnAcceleration(recording)) return recording;

  const turnAt = (tMs) =>
    valueAt(recording, tMs, (from, to, share) => mixed(from.turn, to.turn, share));
  const arm = onArm({ turnAt });
  const phone = createHeldPhone();
  return recording.map(({ tMs }) => phone.feel(tMs, arm.at(tMs)));
}

/** Whatever acceleration lasts is gravity, so its first seconds show which way was up. */
function startUpOf(samples) {
  const { tMs } = samples[0];
  const [first] = traceOf(between(samples, tMs, tMs + CLIP_MS.before), {
    peakMs: tMs,
    rangeRadS: Infinity,
  });
  return rotated(UP, inverseOf(first.orientation));
}

export function motionOfRecording(recording) {
  const samples = samplesOfRecording(recording);
  return {
    durationMs: samples.at(-1).tMs - samples[0].tMs,
    startUp: startUpOf(samples),
    at: (tMs) => valueAt(samples, samples[0].tMs + tMs, mixedSamples),
  };
}
