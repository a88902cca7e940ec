import { BLOCK_LABELS, EFFORT_LABELS } from '../constants/labels.constants';
import { durationSecOf } from '../domain/workout/workout';
import { capitalised, countOf, formatDuration } from './format.helper';

const ODD_PLURALS = { Mixed: 'Mixed balls', Called: 'Called balls', Smash: 'Smashes' };

const PURPOSES = {
  test: 'Measure your forehand and backhand',
  warmup: 'Get loose before you play',
  ladder: 'Hold your form through longer sets',
  serve: 'Groove the serve and what follows it',
  cardio: 'Keep moving against the clock',
  overhead: 'Answer the lob, softly and hard',
  called: 'React to the side that the coach calls',
};

/** "Backhand", "Bandeja" */
const blockNameOf = ({ name, stroke }) => name ?? BLOCK_LABELS[stroke];

export const blockPluralOf = (block) => ODD_PLURALS[blockNameOf(block)] ?? `${blockNameOf(block)}s`;

/** "2. Backhand, easy" */
export function blockTitleOf(block, index) {
  const effort = block.effort === 'match' ? '' : `, ${EFFORT_LABELS[block.effort].toLowerCase()}`;
  return `${index + 1}. ${blockNameOf(block)}${effort}`;
}

export const targetTextOf = ({ type, target }) =>
  type === 'reps' ? countOf(target, 'rep') : `${target} s`;

export const blockTextOf = (block) =>
  block.restSec > 0 ? `${targetTextOf(block)} · rest ${block.restSec} s` : targetTextOf(block);

export const lengthTextOf = (blocks) =>
  `${formatDuration(durationSecOf(blocks))} · ${countOf(blocks.length, 'block')}`;

/** What a workout is for. One of the player's own is told by its strokes. */
export const purposeOf = ({ focus, kind, blocks }) =>
  focus ??
  PURPOSES[kind] ??
  capitalised([...new Set(blocks.map(blockPluralOf))].join(', ').toLowerCase());
