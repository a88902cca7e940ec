import { STROKE_LABELS } from '../../constants/labels.constants';
import { PHASES } from '../../constants/session.constants';
import { averageOf, isScored } from '../../domain/swing/summary';
import { CALLED } from '../../domain/workout/blocks';
import { callScoreOf } from '../../domain/workout/calls';
import { capitalised } from '../../helpers/format.helper';
import { ballSpeedInWords, countInWords, inWords } from '../../helpers/words.helper';
import { blockPluralOf } from '../../helpers/workoutText.helper';
import { calledSideOf } from '../../reducers/workoutRun';
import { recordCue } from './swingCues';

const LAST_SECONDS = 3;
// Any shorter, and the next block's call would cut the report off.
const REST_TO_REPORT_SEC = 8;

const EFFORT_WORDS = { easy: ', easy', match: '', flatOut: ', flat out' };

/** After a pause, the call names what is left of the block. */
export function workCue(run) {
  const block = run.blocks[run.index];
  const left =
    block.type === 'timed'
      ? countInWords(run.secondsLeft, 'second')
      : inWords(block.target - run.reps[run.index]);
  const go = block.stroke === CALLED ? `${STROKE_LABELS[calledSideOf(run)]}!` : 'Go.';

  return {
    text: `${blockPluralOf(block)}${EFFORT_WORDS[block.effort]}. ${capitalised(left)}. ${go}`,
    kind: 'call',
    tone: 'go',
  };
}

/** The clock of a timed block. It keeps quiet where every swing has something said for it. */
export function secondCue({ phase, blocks, index, secondsLeft }) {
  const { stroke, effort, target } = blocks[index];
  if (phase !== PHASES.work || stroke === CALLED || effort === 'flatOut') return null;
  if (secondsLeft <= LAST_SECONDS) {
    return { text: capitalised(inWords(secondsLeft)), kind: 'count', tone: 'tick' };
  }
  return secondsLeft === Math.floor(target / 2)
    ? { text: 'Halfway.', kind: 'note', tone: 'tick' }
    : null;
}

function reportOf(block, swings, units) {
  if (swings.length === 0) return [];
  if (!isScored(block)) return [`That’s ${inWords(swings.length)}.`];
  if (block.stroke !== CALLED) {
    return [`Average ${ballSpeedInWords(averageOf(swings), units).toLowerCase()}.`];
  }

  // The calls left no room for a record at the time, unless it was the last swing.
  const { right, calls } = callScoreOf(swings);
  const record = swings.findLast((swing) => swing.record);
  const wasHeard = block.type === 'reps' && record === swings[block.target - 1];
  return [
    `${capitalised(inWords(right))} of ${inWords(calls)} right.`,
    ...(record && !wasHeard ? [recordCue(record, units).text] : []),
  ];
}

function previewOf(block) {
  const strokes = blockPluralOf(block).toLowerCase();
  if (block.type === 'timed') return `${countInWords(block.target, 'second')} of ${strokes}`;
  return block.target === 1 ? strokes : `${inWords(block.target)} ${strokes}`;
}

/** "Average fifty-two. Rest fifteen. Next, twelve volleys." */
export function restCue({ run: { blocks, index, secondsLeft }, swings, settings: { units } }) {
  const rest = `Rest ${inWords(secondsLeft)}.`;
  const played = swings.filter((swing) => swing.block === index - 1);
  const report = [
    ...reportOf(blocks[index - 1], played, units),
    rest,
    `Next, ${previewOf(blocks[index])}.`,
  ];

  return {
    text: secondsLeft < REST_TO_REPORT_SEC ? rest : report.join(' '),
    kind: 'note',
    tone: 'chime',
  };
}
