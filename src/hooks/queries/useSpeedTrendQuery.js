import { KEYS } from '../../constants/queries.constants';
import { selectSpeedTrend } from '../../database/graphs.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useSpeedTrendQuery = (period, sport) =>
  useDatabaseQuery(KEYS.speedTrend(period, sport), (db) => selectSpeedTrend(db, period, sport));
