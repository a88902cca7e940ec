import { updateReplay } from '../../database/replays.sql';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useUpdateReplay = () => useDatabaseMutation(updateReplay);
