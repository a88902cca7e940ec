import { deleteSession } from '../../database/sessions.sql';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useDeleteSession = () => useDatabaseMutation(deleteSession);
