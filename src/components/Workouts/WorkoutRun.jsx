import { EFFORT_LABELS } from '../../constants/labels.constants';
import { PHASES } from '../../constants/session.constants';
import { formatPercent } from '../../helpers/format.helper';
import { blockPluralOf, targetTextOf } from '../../helpers/workoutText.helper';
import { useBackGuard } from '../../hooks/useBackGuard';
import { useLeave } from '../../hooks/useLeave';
import { useSession } from '../../hooks/useSession';
import { isOver } from '../../reducers/run.reducer';
import { overallShareOf, stageOf } from '../../reducers/workoutRun';
import { workoutMode } from '../../session/modes/workoutMode';
import { Meter } from '../Meter';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Screen, ScreenBody, ScreenFooter } from '../Screen';
import { HaltReason } from '../Session/HaltReason';
import { SessionControls } from '../Session/SessionControls';
import { SessionHeading } from '../Session/SessionHeading';
import { WorkoutReadout } from './WorkoutReadout';
import { WorkoutSummary } from './WorkoutSummary';

function nextTextOf(run, { tip }) {
  if (tip && run.spans.length === 0) return tip;
  const next = run.blocks[stageOf(run).phase === PHASES.work ? run.index + 1 : run.index];
  return next ? `Next: ${blockPluralOf(next)}, ${targetTextOf(next)}` : 'Last block';
}

export function WorkoutRun({ workout }) {
  const { session, live } = useSession(() => workoutMode(workout));
  const { run } = live;
  const leave = useLeave();
  useBackGuard(session, isOver(run) ? null : session.stop);

  if (isOver(run)) return <WorkoutSummary session={session} live={live} onDone={leave} />;

  const share = overallShareOf(run);
  const end = { icon: 'stop', label: 'End', action: session.stop };
  const controls =
    run.phase === PHASES.paused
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
        detail={`Block ${run.index + 1} of ${workout.blocks.length} · ${EFFORT_LABELS[run.blocks[run.index].effort]}`}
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
            {nextTextOf(run, workout)}
          </Note>
        </Panel>
      </ScreenBody>
      <ScreenFooter>
        <SessionControls session={session} controls={controls} />
      </ScreenFooter>
    </Screen>
  );
}
