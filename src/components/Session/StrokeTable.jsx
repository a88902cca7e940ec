import { STROKE_LABELS } from '../../constants/labels.constants';
import { averageOf, byStroke, fastestOf, paceOf } from '../../domain/swing/summary';
import { speedChangeOf } from '../../domain/swing/units';
import { formatChange, formatCount, formatSpeedNumber } from '../../helpers/format.helper';
import { useLastTimeQuery } from '../../hooks/queries/useLastTimeQuery';
import { useSettings } from '../../hooks/useSettings';
import { Table } from '../Table';

/** A row for each stroke of a session, with its average against the last session that had any. */
export function StrokeTable({ session, swings, showsSpeeds }) {
  const { units } = useSettings().settings;
  const lastTime =
    useLastTimeQuery({ id: session.id, sport: session.sport, date: swings[0].date }).data ?? {};

  function speedCellsOf(stroke, played) {
    const [before, now] = [lastTime[stroke] ?? [], played].map(paceOf);
    return [
      formatSpeedNumber(now ?? averageOf(played), units),
      formatSpeedNumber(fastestOf(played), units),
      formatChange(speedChangeOf(before, now, units)),
    ];
  }

  return (
    <Table
      headings={showsSpeeds ? ['Swings', 'Average', 'Best', 'Change'] : ['Swings']}
      rows={byStroke(swings).map(([stroke, played]) => [
        STROKE_LABELS[stroke],
        formatCount(played.length),
        ...(showsSpeeds ? speedCellsOf(stroke, played) : []),
      ])}
    />
  );
}
