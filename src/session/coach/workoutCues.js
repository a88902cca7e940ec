import { STROKE_LABELS } from '../../constants/labels.constants';
import { COUNTDOWN_SEC } from '../../constants/session.constants';
import { GROUNDSTROKES } from '../../domain/sports';
import { isScored, paceOf } from '../../domain/swing/summary';
import { speedChangeOf } from '../../domain/swing/units';
import { testResultOf } from '../../domain/workout/speedTest';
import { durationSecOf } from '../../domain/workout/workout';
import { capitalised, comparisonOf } from '../../helpers/format.helper';
import {
  ballSpeedInWords,
  countInWords,
  inWords,
  withNumbersInWords,
} from '../../helpers/words.helper';
import { countsAsFinished } from '../../reducers/workoutRun';

// A slow voice's pace, and a breath before the first call.
const SEC_PER_LETTER = 0.08;
const BREATH_SEC = 1;

export function openingCue({ name, tip, blocks }) {
  const minutes = Math.max(1, Math.round(durationSecOf(blocks) / 60));
  const parts = [
    `${withNumbersInWords(name)}.`,
    `${capitalised(countInWords(minutes, 'minute'))}.`,
    tip,
  ];
  return { text: parts.filter(Boolean).join(' '), kind: 'note' };
}

export const openingSecOf = (workout) =>
  Math.max(COUNTDOWN_SEC, Math.ceil(openingCue(workout).text.length * SEC_PER_LETTER + BREATH_SEC));

const againstLastTime = (change) =>
  change === null ? '' : `, ${comparisonOf(change, 'last time', inWords)}`;

/** "Average fifty-two, up three on last time." */
function resultOf(label, now, before, units) {
  const change = speedChangeOf(before, now, units);

  return `${label} ${ballSpeedInWords(now, units).toLowerCase()}${againstLastTime(change)}.`;
}

function resultsOf({ swings, past, settings: { units } }) {
  const tested = GROUNDSTROKES.filter((stroke) => testResultOf(swings, stroke));
  if (tested.length > 0) {
    return tested.map((stroke) =>
      resultOf(
        STROKE_LABELS[stroke],
        testResultOf(swings, stroke),
        past?.tests[stroke].last,
        units,
      ),
    );
  }

  const [now, before] = [swings, past?.swings ?? []].map((each) => paceOf(each.filter(isScored)));
  if (now) return [resultOf('Average', now, before, units)];

  const change = past?.swings.length ? swings.length - past.swings.length : null;
  return [`${capitalised(countInWords(swings.length, 'swing'))}${againstLastTime(change)}.`];
}

export function closingCue(context) {
  const parts = countsAsFinished(context.run)
    ? ['Workout complete.', ...resultsOf(context)]
    : ['Workout over.'];
  return { text: parts.join(' '), kind: 'note', tone: 'chime' };
}
