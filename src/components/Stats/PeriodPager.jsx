import { Choices } from '../Choices';
import { Pager } from './Pager';
import { periodTextOf } from './periodText';

const PERIOD_LABELS = { day: 'Days', week: 'Weeks', month: 'Months' };

export const PeriodChoices = ({ periods }) => (
  <Choices label="Period" labels={PERIOD_LABELS} value={periods.unit} onChange={periods.setUnit} />
);

/** Pages through `periods`. `children(period, width)` draws one. */
export function PeriodPager({ periods: { unit, page, pageCount, periodAt, setPage }, children }) {
  return (
    <Pager
      key={unit}
      page={page}
      pageCount={pageCount}
      title={periodTextOf(periodAt(page))}
      onPage={setPage}
    >
      {(index, width) => children(periodAt(index), width)}
    </Pager>
  );
}
