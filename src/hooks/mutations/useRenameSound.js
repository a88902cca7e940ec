import { renameSound } from '../../database/sounds.sql';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useRenameSound = () => useDatabaseMutation(renameSound);
