import { KEYS } from '../../constants/queries.constants';
import { selectLastDone } from '../../database/workoutResults.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useLastDoneQuery = ({ id }) =>
  useDatabaseQuery(KEYS.lastDone(id), (db) => selectLastDone(db, id));
