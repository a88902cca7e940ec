import { KEYS } from '../../constants/queries.constants';
import { selectStrokeDays } from '../../database/graphs.sql';
import { strokesIn } from '../../domain/sports';
import { useToday } from '../useToday';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The latest days of each stroke that has been played in a sport, keyed by stroke. */
export function useStrokeDaysQuery(sport) {
  const today = useToday();

  return useDatabaseQuery(KEYS.strokeDays(sport, today), async (db) => {
    const played = {};
    for (const stroke of strokesIn(sport)) {
      const days = await selectStrokeDays(db, { sport, stroke, today });
      if (days.length > 0) played[stroke] = days;
    }
    return played;
  });
}
