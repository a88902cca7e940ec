import { KEYS } from '../../constants/queries.constants';
import { selectWorkouts } from '../../database/workouts.sql';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useWorkoutsQuery = (sport) =>
  useDatabaseQuery(KEYS.workouts(sport), (db) => selectWorkouts(db, sport));
