import { durationSecOf } from '../../domain/workout/workout';
import { countOf, formatDuration } from '../../helpers/format.helper';

export const targetTextOf = ({ type, target }) =>
  type === 'reps' ? countOf(target, 'rep') : `${target} s`;

export const blockTextOf = (block) =>
  block.restSec > 0 ? `${targetTextOf(block)} · rest ${block.restSec} s` : targetTextOf(block);

export const lengthTextOf = (blocks) =>
  `${formatDuration(durationSecOf(blocks))} · ${countOf(blocks.length, 'block')}`;
