import { KEYS } from '../../constants/queries.constants';
import { selectLastTime } from '../../database/swings.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useLastTimeQuery = (session) =>
  useDatabaseQuery(KEYS.lastTime(session.id), (db) => selectLastTime(db, session));
