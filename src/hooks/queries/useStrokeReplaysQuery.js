import { KEYS } from '../../constants/queries.constants';
import { selectStrokeReplayPage } from '../../database/replays.sql';
import { usePagedQuery } from './useDatabaseQuery';

export const useStrokeReplaysQuery = ({ sport, stroke, id }) =>
  usePagedQuery(KEYS.replays({ sport, stroke, id }), (db, after) =>
    selectStrokeReplayPage(db, after, { sport, stroke, id }),
  );
