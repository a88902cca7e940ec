import { saveWorkout } from '../../database/workouts.sql';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useSaveWorkout = () => useDatabaseMutation(saveWorkout);
