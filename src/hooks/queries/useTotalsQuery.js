import { KEYS } from '../../constants/queries.constants';
import { selectStreaks, selectTotals } from '../../database/days.sql';
import { useToday } from '../useToday';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTotalsQuery() {
  const today = useToday();
  return useDatabaseQuery(KEYS.totals(today), async (db) => ({
    ...(await selectTotals(db)),
    ...(await selectStreaks(db, today)),
  }));
}
