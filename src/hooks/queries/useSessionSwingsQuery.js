import { KEYS } from '../../constants/queries.constants';
import { selectSessionSwings } from '../../database/swings.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useSessionSwingsQuery = ({ number }) =>
  useDatabaseQuery(KEYS.sessionSwings(number), (db) => selectSessionSwings(db, number));
