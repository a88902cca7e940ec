import { greatest } from 'd3-array';
import { holdStill, inSequence, samplesOf, withinRange } from '../../dev/motion/motion';
import { sampleSwing } from '../../dev/sampleHistory';
import { lengthOf } from '../../src/domain/motion/vector';
import { recordMotion } from '../../src/domain/replay/recordMotion';
import { replayModelOf } from '../../src/domain/replay/replayModel';
import { WINDOW_MS } from '../../src/domain/replay/window';
import { measuresOf } from '../../src/domain/swing/measures';

/** The replay that a capture of `motion` would store. */
export function replayOf(
  motion,
  { rangeRadS = Infinity, grip = (sample) => sample, ...fields } = {},
) {
  const samples = samplesOf(inSequence(holdStill(3000), motion, holdStill(WINDOW_MS))).map(grip);
  const { tMs: peakMs, turn } = greatest(samples, (sample) => lengthOf(sample.turn));
  const clip = withinRange(samples, rangeRadS);
  const { contactMs, pathDeg, faceDeg } = measuresOf(clip, { peakMs, rangeRadS, sport: 'tennis' });

  return {
    ...sampleSwing({ at: 0, peakAngVel: lengthOf(turn), ...fields }),
    ...recordMotion(clip, { peakMs, contactMs, rangeRadS }),
    pathDeg,
    faceDeg,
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
