import { STROKE_LABELS } from '../../constants/labels.constants';
import { PHASES } from '../../constants/session.constants';
import { CALLED } from '../../domain/workout/blocks';
import { needsReminding } from '../../domain/workout/calls';
import { capitalised, recordNameOf } from '../../helpers/format.helper';
import { ballSpeedInWords, inWords } from '../../helpers/words.helper';
import { blockPluralOf } from '../../helpers/workoutText.helper';
import { calledSideOf } from '../../reducers/workoutRun';

const COUNTS_TO_GO = { 2: 'Two more', 1: 'Last one' };

export const speedCue = (swing, units) => ({ text: ballSpeedInWords(swing, units), kind: 'count' });

export const recordCue = (swing, units) => ({
  text: `${recordNameOf(swing)}! ${ballSpeedInWords(swing, units)}.`,
  kind: 'record',
  tone: 'chime',
});

function callCue(run, swing, swings) {
  const block = run.blocks[swing.block];
  if (block.stroke === CALLED) {
    return { text: `${STROKE_LABELS[calledSideOf(run)]}!`, kind: 'side' };
  }

  const isAstray = needsReminding(swings.filter((each) => each.block === swing.block));
  return isAstray ? { text: `${blockPluralOf(block)}!`, kind: 'side' } : null;
}

function countCue({ blocks, reps }, { block }) {
  if (blocks[block].type !== 'reps') return null;
  const text =
    COUNTS_TO_GO[blocks[block].target - reps[block]] ?? capitalised(inWords(reps[block]));
  return { text, kind: 'count', tone: 'tick' };
}

/** The one thing that the coach says for a rep: a call, else a record, else a speed, else the count. */
export function repCue({ run, swings, settings: { units } }, swing) {
  const goesOn = run.phase === PHASES.work && run.index === swing.block;

  const call = goesOn && callCue(run, swing, swings);
  if (call) return call;
  if (swing.record) return recordCue(swing, units);
  if (swing.effort === 'flatOut') return speedCue(swing, units);
  return goesOn ? countCue(run, swing) : null;
}
