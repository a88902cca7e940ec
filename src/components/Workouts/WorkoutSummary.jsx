import { PHASES } from '../../constants/session.constants';
import { CALLED } from '../../domain/workout/blocks';
import { callScoreOf } from '../../domain/workout/calls';
import { testResultOf } from '../../domain/workout/speedTest';
import { countOf, formatCount } from '../../helpers/format.helper';
import { targetTextOf } from '../../helpers/workoutText.helper';
import { blockShareOf, countsAsFinished, spansOf, workedSecOf } from '../../reducers/workoutRun';
import { Figure } from '../Figure';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { SessionSummary } from '../Session/SessionSummary';
import { BlockList } from './BlockList';
import { TestTable } from './TestTable';

function resultTextOf(run, block, index) {
  const reps = run.reps[index];
  const isBehind = index < run.index || run.phase === PHASES.finished;
  if (spansOf(run, index).length === 0) return 'Not reached';
  if (reps === 0 && isBehind && blockShareOf(run, index) < 1) return 'Skipped';
  if (block.type === 'reps') return `${reps} of ${targetTextOf(block)}`;
  return `${countOf(reps, 'swing')} in ${Math.round(workedSecOf(run, index))} s`;
}

function warningOf(run) {
  if (countsAsFinished(run)) return null;
  const reason =
    run.phase === PHASES.finished ? 'With under half the work done' : 'If you end here';
  return `${reason}, it won’t count as a workout in Stats. Any swings still count.`;
}

function CallsPanel({ swings }) {
  const { right, calls, longestRun } = callScoreOf(swings);

  return (
    <Panel>
      <Row>
        <Figure label="Calls answered" value={`${right} of ${calls}`} />
        <Figure label="Longest run" value={formatCount(longestRun)} />
      </Row>
    </Panel>
  );
}

export function WorkoutSummary({ session, live: { run, swings, past }, onDone }) {
  const called = swings.filter(({ block }) => run.blocks[block].stroke === CALLED);

  const results = (
    <>
      {swings.some(({ isTest }) => isTest) && (
        <TestTable
          title="Speed test"
          headings={['First', 'Last', 'Today']}
          resultsOf={(stroke) => [
            past?.tests[stroke].first,
            past?.tests[stroke].last,
            testResultOf(swings, stroke),
          ]}
        />
      )}
      {called.length > 0 && <CallsPanel swings={called} />}
    </>
  );

  return (
    <SessionSummary
      session={session}
      title={countsAsFinished(run) ? 'Workout complete' : 'Workout ended'}
      message={warningOf(run)}
      results={results}
      onDone={onDone}
    >
      <BlockList blocks={run.blocks} textOf={(block, index) => resultTextOf(run, block, index)} />
    </SessionSummary>
  );
}
