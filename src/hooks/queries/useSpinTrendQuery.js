import { KEYS } from '../../constants/queries.constants';
import { selectSpinTrend } from '../../database/graphs.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useSpinTrendQuery = (period, filter) =>
  useDatabaseQuery(KEYS.spinTrend(period, filter), (db) => selectSpinTrend(db, period, filter));
