import { KEYS } from '../../constants/queries.constants';
import { selectReplaySamples } from '../../database/replays.sql';
import { replayModelOf } from '../../domain/replay/replayModel';
import { useDatabaseQuery } from './useDatabaseQuery';

/**
 * A replay's motion never changes, so only correcting its stroke builds the model again. It stays
 * subscribed under another screen, or the viewer would come back to a new one.
 */
export const useReplayModelQuery = (replay) =>
  useDatabaseQuery(
    KEYS.replayModel(replay?.id, replay?.stroke),
    async (db) => replayModelOf(replay, await selectReplaySamples(db, replay.id)),
    { enabled: replay !== null, subscribed: true, staleTime: 'static', gcTime: 0 },
  );
