import { KEYS } from '../../constants/queries.constants';
import { selectCurrentStreak } from '../../database/days.sql';
import { useToday } from '../useToday';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useStreakQuery() {
  const today = useToday();
  return useDatabaseQuery(KEYS.streak(today), (db) => selectCurrentStreak(db, today));
}
