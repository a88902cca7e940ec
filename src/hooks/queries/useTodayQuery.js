import { KEYS } from '../../constants/queries.constants';
import { selectDay } from '../../database/days.sql';
import { useSettings } from '../useSettings';
import { useToday } from '../useToday';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTodayQuery() {
  const day = { date: useToday(), goal: useSettings().settings.goalSwings };
  return useDatabaseQuery(KEYS.day(day), (db) => selectDay(db, day));
}
