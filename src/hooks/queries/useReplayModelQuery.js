import { KEYS } from '../../constants/queries.constants';
import { selectReplaySamples } from '../../database/replays.sql';
import { replayModelOf } from '../../domain/replay/replayModel';
import { useDatabaseQuery } from './useDatabaseQuery';

/** A replay's motion never changes, so renaming or starring it does not build the scene again. */
export const useReplayModelQuery = (replay) =>
  useDatabaseQuery(
    KEYS.replayModel(replay.id),
    async (db) => replayModelOf(replay, await selectReplaySamples(db, replay.id)),
    { staleTime: 'static', gcTime: 0 },
  );
