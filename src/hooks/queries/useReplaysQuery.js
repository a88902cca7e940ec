import { KEYS } from '../../constants/queries.constants';
import { selectReplayPage } from '../../database/replays.sql';
import { usePagedQuery } from './useDatabaseQuery';

export const useReplaysQuery = (filter) =>
  usePagedQuery(KEYS.replays(filter), (db, after) => selectReplayPage(db, after, filter));
