import { STROKE_LABELS, UNIT_LABELS } from '../../constants/labels.constants';
import { GROUNDSTROKES } from '../../domain/sports';
import { speedChangeOf } from '../../domain/swing/units';
import { MIN_TEST_SWINGS } from '../../domain/workout/speedTest';
import { formatChange, formatSpeedNumber, NO_FIGURE } from '../../helpers/format.helper';
import { inWords } from '../../helpers/words.helper';
import { useSettings } from '../../hooks/useSettings';
import { Note } from '../Note';
import { Panel } from '../Panel';
import { Table } from '../Table';

/** Test results of each side. `resultsOf(stroke)` gives them oldest first; the last two make the change. */
export function TestTable({ title, headings, resultsOf }) {
  const { units } = useSettings().settings;

  const rowOf = (stroke) => [
    STROKE_LABELS[stroke],
    ...resultsOf(stroke).map((result) => (result ? formatSpeedNumber(result, units) : NO_FIGURE)),
    formatChange(speedChangeOf(...resultsOf(stroke).slice(-2), units)),
  ];

  return (
    <Panel title={title}>
      <Table headings={[...headings, 'Change']} rows={GROUNDSTROKES.map(rowOf)} />
      <Note variant="bodySmall">
        The middle ball speed of your five, in {UNIT_LABELS[units]}. At least{' '}
        {inWords(MIN_TEST_SWINGS)} must be on the side that was asked for.
      </Note>
    </Panel>
  );
}
