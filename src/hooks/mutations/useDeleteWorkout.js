import { deleteWorkout } from '../../database/workouts.sql';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useDeleteWorkout = () => useDatabaseMutation(deleteWorkout);
