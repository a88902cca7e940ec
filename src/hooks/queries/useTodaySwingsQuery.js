import { KEYS } from '../../constants/queries.constants';
import { selectDaySwings } from '../../database/days.sql';
import { useToday } from '../useToday';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTodaySwingsQuery() {
  const today = useToday();
  return useDatabaseQuery(KEYS.daySwings(today), (db) => selectDaySwings(db, today));
}
