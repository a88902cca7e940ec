import { COUNTDOWN_SEC } from '../../constants/session.constants';
import { stageOf } from '../../domain/workout/progress';
import { countOf, formatClock, strokesOf } from '../../helpers/format.helper';
import { BigReadout } from '../Session/BigReadout';
import { Countdown } from '../Session/Countdown';

const timerOf = (seconds) => (seconds < 60 ? seconds : formatClock(seconds));

export function WorkoutReadout({ run }) {
  const { blocks, index, reps } = run;
  if (run.phase === 'ready' || run.phase === 'countdown') {
    return <Countdown secondsLeft={run.secondsLeft ?? COUNTDOWN_SEC} />;
  }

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
