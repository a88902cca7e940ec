import { countsAsFinished } from '../domain/workout/progress';
import { strokesOf } from '../helpers/format.helper';
import { capitalised, inWords } from '../helpers/words.helper';

const LAST_SECONDS = 3;

const amountOf = (type, amount) =>
  capitalised(type === 'timed' ? secondsInWords(amount) : inWords(amount));

const secondsInWords = (seconds) => `${inWords(seconds)} ${seconds === 1 ? 'second' : 'seconds'}`;

function cueForNewPhase(state) {
  const block = state.blocks[state.index];

  switch (state.phase) {
    case 'work': {
      // After a pause, the call names what is left of the block.
      const left =
        block.type === 'timed' ? state.secondsLeft : block.target - state.reps[state.index];
      const isResumed = state.spans.filter((span) => span.index === state.index).length > 1;
      const amount = amountOf(block.type, isResumed ? left : block.target);
      return { text: `${strokesOf(block)}. ${amount}. Go.`, kind: 'call', tone: 'go' };
    }
    case 'rest':
      return {
        text: `Rest. Next, ${strokesOf(block).toLowerCase()}.`,
        kind: 'note',
        tone: 'chime',
      };
    case 'finished':
      return {
        text: countsAsFinished(state) ? 'Workout complete. Well played.' : 'Workout over.',
        kind: 'call',
        tone: 'chime',
      };
    default:
      return null;
  }
}

const countCue = (number) => ({ text: capitalised(inWords(number)), kind: 'count', tone: 'tick' });

/** What the coach says as the workout goes from one state to the next, or null. */
export function cueBetween(before, after) {
  if (before.phase !== after.phase || before.index !== after.index) return cueForNewPhase(after);
  if (after.phase !== 'work') return null;

  const { type, target } = after.blocks[after.index];
  if (type === 'reps') {
    const count = after.reps[after.index];
    return count === before.reps[after.index] ? null : countCue(count);
  }

  if (after.secondsLeft === before.secondsLeft) return null;
  if (after.secondsLeft <= LAST_SECONDS) return countCue(after.secondsLeft);
  const passedHalfway = before.secondsLeft > target / 2 && after.secondsLeft <= target / 2;
  return passedHalfway ? { text: 'Halfway.', kind: 'note', tone: 'tick' } : null;
}

/** Whether one of the last seconds before work has just begun. These tick instead of speaking. */
export const ticksBetween = (before, after) =>
  ['countdown', 'rest'].includes(after.phase) &&
  after.secondsLeft <= LAST_SECONDS &&
  after.secondsLeft !== before.secondsLeft;
