import { KEYS } from '../../constants/queries.constants';
import { selectWorkoutPage } from '../../database/workouts.sql';
import { usePagedQuery } from './useDatabaseQuery';

export const useWorkoutsQuery = (sport) =>
  usePagedQuery(KEYS.workouts(sport), (db, after) => selectWorkoutPage(db, after, sport));
