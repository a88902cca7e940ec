import { KEYS } from '../../constants/queries.constants';
import { selectReplay } from '../../database/replays.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useReplayQuery = (id) =>
  useDatabaseQuery(KEYS.replay(id), (db) => selectReplay(db, id));
