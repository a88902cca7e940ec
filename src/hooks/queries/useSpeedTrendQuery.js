import { KEYS } from '../../constants/queries.constants';
import { selectSpeedTrend } from '../../database/graphs.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useSpeedTrendQuery = (period, filter) =>
  useDatabaseQuery(KEYS.speedTrend(period, filter), (db) => selectSpeedTrend(db, period, filter));
