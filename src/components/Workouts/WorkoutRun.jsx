import { STROKE_LABELS } from '../../constants/labels.constants';
import { countsAsFinished, overallShareOf, workedSecOf } from '../../domain/workout/progress';
import { countOf, formatPercent } from '../../helpers/format.helper';
import { useLeave } from '../../hooks/useLeave';
import { useSession } from '../../hooks/useSession';
import { useBackGuard, useTouchGuard } from '../../hooks/useTouchGuard';
import { createWorkoutSession } from '../../session/workoutSession';
import { Meter } from '../Meter';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { SensorWarning } from '../Session/SensorWarning';
import { SessionControls } from '../Session/SessionControls';
import { SessionHeading } from '../Session/SessionHeading';
import { SessionSummary } from '../Session/SessionSummary';
import { BlockList } from './BlockList';
import { WorkoutReadout } from './WorkoutReadout';
import { targetTextOf } from './workoutText';

function resultTextOf(player, block, index) {
  const reps = player.reps[index];
  if (block.type === 'reps') return `${reps} of ${targetTextOf(block)}`;
  return `${countOf(reps, 'swing')} in ${Math.round(workedSecOf(player, index))} s`;
}

function nextTextOf({ blocks, index, phase, upNext }) {
  const isWorking = (phase === 'paused' ? upNext.phase : phase) === 'work';
  const next = blocks[isWorking ? index + 1 : index];
  return next ? `Next: ${STROKE_LABELS[next.stroke]}s, ${targetTextOf(next)}` : 'Last block';
}

export function WorkoutRun({ workout }) {
  const { session, live } = useSession((core) => createWorkoutSession(core, workout));
  const { player } = live;
  const isOver = player.phase === 'ended' || player.phase === 'finished';
  const guard = useTouchGuard(session);
  const leave = useLeave();
  useBackGuard(session, !isOver, session.end);

  if (isOver) {
    return (
      <SessionSummary
        session={session}
        kind="workout"
        title={countsAsFinished(player) ? 'Workout complete' : 'Workout ended'}
        onKeepGoing={player.phase === 'ended' && session.start}
        onDone={leave}
      >
        <BlockList
          blocks={workout.blocks}
          textOf={(block, index) => resultTextOf(player, block, index)}
        />
      </SessionSummary>
    );
  }

  const share = overallShareOf(player);
  const end = { icon: 'stop', label: 'End', action: session.end };
  const controls =
    player.phase === 'paused'
      ? [{ icon: 'play', label: 'Resume', action: session.start, isMain: true }, end]
      : [
          { icon: 'pause', label: 'Pause', action: session.pause },
          { icon: 'skip-next', label: 'Skip', action: session.skip },
          end,
        ];

  return (
    <Screen>
      <SessionHeading
        sport={workout.sport}
        title={workout.name}
        detail={`Block ${player.index + 1} of ${workout.blocks.length}`}
      />
      <ScreenBody>
        <Meter
          share={share}
          accessible
          aria-label={`${formatPercent(share)} of the workout done`}
        />
        <SensorWarning health={live.sensorHealth} />
        <WorkoutReadout player={player} />
        <Panel>
          <Note variant="titleLarge" centered>
            {nextTextOf(player)}
          </Note>
        </Panel>
      </ScreenBody>
      <ScreenFooter>
        <SessionControls guard={guard} controls={controls} />
      </ScreenFooter>
    </Screen>
  );
}
