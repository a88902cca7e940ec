import { STROKE_LABELS } from '../../constants/labels.constants';
import { PHASES } from '../../constants/session.constants';
import { CALLED } from '../../domain/workout/blocks';
import { countOf, formatClock } from '../../helpers/format.helper';
import { blockPluralOf } from '../../helpers/workoutText.helper';
import { isCountingDown } from '../../reducers/run.reducer';
import { calledSideOf, stageOf } from '../../reducers/workoutRun';
import { BigReadout } from '../Session/BigReadout';
import { Countdown } from '../Session/Countdown';

const timerOf = (seconds) =>
  seconds < 60 ? { value: seconds, unit: 's' } : { value: formatClock(seconds) };

function headingOf(run) {
  const block = run.blocks[run.index];
  if (run.phase === PHASES.paused) return 'Paused';
  if (run.phase === PHASES.rest) return 'Rest';
  return block.stroke === CALLED ? `${STROKE_LABELS[calledSideOf(run)]}!` : blockPluralOf(block);
}

export function WorkoutReadout({ run }) {
  if (isCountingDown(run)) return <Countdown run={run} />;

  const { phase, secondsLeft } = stageOf(run);
  const { type, target } = run.blocks[run.index];
  const reps = run.reps[run.index];
  const common = { heading: headingOf(run), isLit: run.phase === PHASES.work };

  if (phase === PHASES.rest) {
    return <BigReadout {...common} {...timerOf(secondsLeft)} caption="until the next block" />;
  }
  if (type === 'reps') return <BigReadout {...common} value={reps} caption={`of ${target}`} />;
  return (
    <BigReadout
      {...common}
      {...timerOf(secondsLeft)}
      caption={`left · ${countOf(reps, 'swing')} so far`}
    />
  );
}
