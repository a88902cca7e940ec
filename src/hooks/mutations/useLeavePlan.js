import { leavePlan } from '../../database/plans.sql';
import { useDatabaseMutation } from './useDatabaseMutation';

export const useLeavePlan = () => useDatabaseMutation(leavePlan);
