import { deleteReplay } from '../../database/replays.sql';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useDeleteReplay = () => useDatabaseMutation(deleteReplay);
