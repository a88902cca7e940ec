import { STROKE_LABELS } from '../../constants/labels.constants';
import { COUNTDOWN_SEC } from '../../constants/session.constants';
import { countOf, formatClock } from '../../helpers/format.helper';
import { BigReadout, Countdown } from '../Session/BigReadout';

const timerOf = (seconds) => (seconds < 60 ? seconds : formatClock(seconds));

export function WorkoutReadout({ player }) {
  const { blocks, index, reps, upNext } = player;
  if (player.phase === 'ready' || player.phase === 'countdown')
    return <Countdown secondsLeft={player.secondsLeft ?? COUNTDOWN_SEC} />;

  // A pause shows the phase that it interrupted.
  const isPaused = player.phase === 'paused';
  const phase = isPaused ? upNext.phase : player.phase;
  const secondsLeft = isPaused ? Math.ceil(upNext.leftMs / 1000) : player.secondsLeft;
  if (phase === 'rest')
    return (
      <BigReadout
        heading={isPaused ? 'Paused' : 'Rest'}
        value={timerOf(secondsLeft)}
        caption="until the next block"
      />
    );

  const { stroke, type, target } = blocks[index];
  const work = { heading: isPaused ? 'Paused' : `${STROKE_LABELS[stroke]}s`, isLit: !isPaused };
  if (type === 'reps') return <BigReadout {...work} value={reps[index]} caption={`of ${target}`} />;
  return (
    <BigReadout
      {...work}
      value={timerOf(secondsLeft)}
      caption={`to go · ${countOf(reps[index], 'swing')}`}
    />
  );
}
