import { PHASES } from '../constants/session.constants';
import { capitalised, recordNameOf, strokesOf } from '../helpers/format.helper';
import { ballSpeedInWords, inWords } from '../helpers/words.helper';
import { countsAsFinished } from '../reducers/workoutRun';

const LAST_SECONDS = 3;

const amountOf = (type, amount) =>
  capitalised(type === 'timed' ? secondsInWords(amount) : inWords(amount));

const secondsInWords = (seconds) => `${inWords(seconds)} ${seconds === 1 ? 'second' : 'seconds'}`;

const countCue = (number) => ({ text: capitalised(inWords(number)), kind: 'count', tone: 'tick' });

export const speedCue = (swing, units) => ({ text: ballSpeedInWords(swing, units), kind: 'count' });

export const recordCue = (swing, units) => ({
  text: `${recordNameOf(swing)}! ${ballSpeedInWords(swing, units)}.`,
  kind: 'record',
  tone: 'chime',
});

/** After a pause, the call names what is left of the block. */
export function workCue(run) {
  const block = run.blocks[run.index];
  const left = block.type === 'timed' ? run.secondsLeft : block.target - run.reps[run.index];
  return {
    text: `${strokesOf(block)}. ${amountOf(block.type, left)}. Go.`,
    kind: 'call',
    tone: 'go',
  };
}

export function repCue(run, { block }) {
  const isUnderWay = run.phase === PHASES.work && run.index === block;
  return isUnderWay && run.blocks[block].type === 'reps' ? countCue(run.reps[block]) : null;
}

export function secondCue({ phase, blocks, index, secondsLeft }) {
  if (phase !== PHASES.work) return null;
  if (secondsLeft <= LAST_SECONDS) return countCue(secondsLeft);
  const isHalfway = secondsLeft === Math.floor(blocks[index].target / 2);
  return isHalfway ? { text: 'Halfway.', kind: 'note', tone: 'tick' } : null;
}

export const restCue = ({ blocks, index }) => ({
  text: `Rest. Next, ${strokesOf(blocks[index]).toLowerCase()}.`,
  kind: 'note',
  tone: 'chime',
});

export const closingCue = (run) => ({
  text: countsAsFinished(run) ? 'Workout complete. Well played.' : 'Workout over.',
  kind: 'note',
  tone: 'chime',
});
