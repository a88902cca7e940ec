import { countOf, formatPercent, strokesOf } from '../../helpers/format.helper';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useLeave } from '../../hooks/useLeave';
import { useSession } from '../../hooks/useSession';
import { isOver } from '../../reducers/run.reducer';
import { countsAsFinished, overallShareOf, stageOf, workedSecOf } from '../../reducers/workoutRun';
import { workoutMode } from '../../session/modes/workoutMode';
import { Meter } from '../Meter';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { HaltReason } from '../Session/HaltReason';
import { SessionControls } from '../Session/SessionControls';
import { SessionHeading } from '../Session/SessionHeading';
import { SessionSummary } from '../Session/SessionSummary';
import { BlockList } from './BlockList';
import { WorkoutReadout } from './WorkoutReadout';
import { targetTextOf } from './workoutText';

function resultTextOf(run, block, index) {
  const reps = run.reps[index];
  if (block.type === 'reps') return `${reps} of ${targetTextOf(block)}`;
  return `${countOf(reps, 'swing')} in ${Math.round(workedSecOf(run, index))} s`;
}

function nextTextOf(run) {
  const next = run.blocks[stageOf(run).phase === 'work' ? run.index + 1 : run.index];
  return next ? `Next: ${strokesOf(next)}, ${targetTextOf(next)}` : 'Last block';
}

export function WorkoutRun({ workout }) {
  const { session, live } = useSession(() => workoutMode(workout));
  const { run } = live;
  const leave = useLeave();
  useBackGuard(session, isOver(run) ? null : session.stop);

  if (isOver(run)) {
    return (
      <SessionSummary
        session={session}
        title={countsAsFinished(run) ? 'Workout complete' : 'Workout ended'}
        onDone={leave}
      >
        <BlockList
          blocks={workout.blocks}
          textOf={(block, index) => resultTextOf(run, block, index)}
        />
      </SessionSummary>
    );
  }

  const share = overallShareOf(run);
  const end = { icon: 'stop', label: 'End', action: session.stop };
  const controls =
    run.phase === 'paused'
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
        detail={`Block ${run.index + 1} of ${workout.blocks.length}`}
      />
      <ScreenBody>
        <Meter
          share={share}
          accessible
          aria-label={`${formatPercent(share)} of the workout done`}
        />
        <HaltReason run={run} />
        <WorkoutReadout run={run} />
        <Panel>
          <Note variant="titleLarge" centered>
            {nextTextOf(run)}
          </Note>
        </Panel>
      </ScreenBody>
      <ScreenFooter>
        <SessionControls session={session} controls={controls} />
      </ScreenFooter>
    </Screen>
  );
}
