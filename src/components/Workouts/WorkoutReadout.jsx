import { countOf, formatClock, strokesOf } from '../../helpers/format.helper';
import { isCountingDown } from '../../reducers/run.reducer';
import { stageOf } from '../../reducers/workoutRun';
import { BigReadout } from '../Session/BigReadout';
import { Countdown } from '../Session/Countdown';

const timerOf = (seconds) => (seconds < 60 ? seconds : formatClock(seconds));

export function WorkoutReadout({ run }) {
  const { blocks, index, reps } = run;
  if (isCountingDown(run)) return <Countdown run={run} />;

  const isPaused = run.phase === 'paused';
  const { phase, secondsLeft } = stageOf(run);
  if (phase === 'rest') {
    return (
      <BigReadout
        heading={isPaused ? 'Paused' : 'Rest'}
        value={timerOf(secondsLeft)}
        caption="until the next block"
      />
    );
  }

  const { type, target } = blocks[index];
  const work = { heading: isPaused ? 'Paused' : strokesOf(blocks[index]), isLit: !isPaused };
  if (type === 'reps') return <BigReadout {...work} value={reps[index]} caption={`of ${target}`} />;
  return (
    <BigReadout
      {...work}
      value={timerOf(secondsLeft)}
      caption={`to go · ${countOf(reps[index], 'swing')}`}
    />
  );
}
