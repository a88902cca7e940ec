import { KEYS } from '../../constants/queries.constants';
import { selectVolume } from '../../database/graphs.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useVolumeQuery = (period) =>
  useDatabaseQuery(KEYS.volume(period), (db) => selectVolume(db, period));
