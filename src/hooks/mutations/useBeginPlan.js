import { beginPlan } from '../../database/plans.sql';
import { useCore } from '../useCore';
import { useDatabaseMutation } from './useDatabaseMutation';

export function useBeginPlan() {
  const { ids } = useCore().services;
  return useDatabaseMutation((db, sport) => beginPlan(db, { sport, id: ids.next() }));
}
