import { KEYS } from '../../constants/queries.constants';
import { selectLongestStreak, selectTotals } from '../../database/days.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useTotalsQuery = () =>
  useDatabaseQuery(KEYS.totals, async (db) => ({
    ...(await selectTotals(db)),
    longestStreak: await selectLongestStreak(db),
  }));
