import { lengthOf, ZERO } from '../../src/domain/motion/vector';
import { END_RAD_S } from '../../src/domain/swing/bursts';
import { hitAngVelOf } from '../../src/domain/swing/speed';

const BARE_START_RAD_S = 4;
const BARE_GAP_MS = 150;
const FULL_HIT_ANG_VEL = hitAngVelOf({ sport: 'tennis', level: 'tour', sensitivity: 1 });

/** The baseline that the detector is scored beside: every burst is a swing, at the full threshold. */
export function bareRuleSwingsIn(samples) {
  const swings = [];
  let open = null;

  for (const sample of [...samples, { ...samples.at(-1), turn: ZERO }]) {
    const { tMs } = sample;
    const angVel = lengthOf(sample.turn);
    const isInGap = tMs - swings.at(-1)?.timing.countedMs < BARE_GAP_MS;
    if (!open && angVel > BARE_START_RAD_S && !isInGap) open = { peakAngVel: 0, soundMs: null };
    if (!open) continue;

    if (angVel > open.peakAngVel) Object.assign(open, { peakAngVel: angVel, peakMs: tMs });
    if (angVel >= FULL_HIT_ANG_VEL) open.soundMs ??= tMs;
    if (angVel < END_RAD_S) {
      swings.push({ hit: open.soundMs !== null, timing: { ...open, countedMs: tMs } });
      open = null;
    }
  }
  return swings;
}
