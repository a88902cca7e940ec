import { useState } from 'react';
import { spanCountOf, spanOf } from '../../domain/progress/periods';
import { useToday } from '../../hooks/useToday';
import { DAY_LEGEND } from '../DayTile';
import { Legend } from '../Legend';
import { Panel } from '../Panel';
import { CalendarMonth } from './CalendarMonth';
import { Pager } from './Pager';
import { bucketTextOf } from './periodText';

export function CalendarPanel({ firstDate }) {
  const today = useToday();
  const [page, setPage] = useState(0);
  const monthAt = (index) => spanOf('month', index, today);

  return (
    <Panel title="Practice calendar">
      <Pager
        page={page}
        pageCount={spanCountOf('month', firstDate, today)}
        title={bucketTextOf('month', monthAt(page))}
        onPage={setPage}
      >
        {(index) => <CalendarMonth month={monthAt(index)} />}
      </Pager>
      <Legend entries={DAY_LEGEND} />
    </Panel>
  );
}
