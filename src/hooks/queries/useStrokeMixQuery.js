import { KEYS } from '../../constants/queries.constants';
import { selectStrokeMix } from '../../database/graphs.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useStrokeMixQuery = (period) =>
  useDatabaseQuery(KEYS.strokeMix(period), (db) => selectStrokeMix(db, period));
