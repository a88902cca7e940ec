import { deleteSwing } from '../../database/swings.sql';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useDeleteSwing = () => useDatabaseMutation(deleteSwing);
