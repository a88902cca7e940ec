import { holdStill, inSequence, samplesOf } from '../../dev/motion/motion';
import { READY_UP } from '../../dev/motion/strokes';
import { sampleSwing } from '../../dev/sampleHistory';
import { lengthOf } from '../../src/domain/math';
import { fastestOf, recordMotion } from '../../src/domain/replay/recordMotion';
import { replayModelOf } from '../../src/domain/replay/replayModel';
import { WINDOW_MS, windowAround } from '../../src/domain/replay/window';

/** The replay that a capture of `motion` would store. */
export function replayOf(motion, fields) {
  const samples = samplesOf(inSequence(holdStill(200), motion, holdStill(WINDOW_MS)));
  const peak = fastestOf(samples);
  const window = windowAround(samples, peak.tMs);

  return {
    ...sampleSwing({ at: 0, peakAngVel: lengthOf(peak), ...fields }),
    ...recordMotion({
      samples,
      up: motion.startUp ?? READY_UP,
      window,
      peakMs: peak.tMs,
      rangeRadS: Infinity,
    }),
    name: 'Replay',
    hand: 'right',
    createdAt: 0,
    ...fields,
  };
}

export function modelOf(motion, fields) {
  const replay = replayOf(motion, fields);
  return replayModelOf(replay, replay.blob);
}
