import { KEYS } from '../../constants/queries.constants';
import { selectStrokeReplayPage } from '../../database/replays.sql';
import { usePagedQuery } from './useDatabaseQuery';

/** The replays of a sport and stroke, less the one with `id` if that is given. */
export const useComparableReplaysQuery = ({ sport, stroke, id }) =>
  usePagedQuery(KEYS.replays({ sport, stroke, id }), (db, after) =>
    selectStrokeReplayPage(db, after, { sport, stroke, id }),
  );
