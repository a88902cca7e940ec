import { KEYS } from '../../constants/queries.constants';
import { selectPlan } from '../../database/plans.sql';
import { selectTests } from '../../database/workoutResults.sql';
import { planProgressOf } from '../../domain/workout/plan';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Where the player stands in a sport's plan, with its tests, or null if they are not on it. */
export const usePlanQuery = (sport) =>
  useDatabaseQuery(KEYS.plan(sport), async (db) => {
    const plan = await selectPlan(db, sport);
    return (
      plan && { ...planProgressOf(plan), tests: await selectTests(db, { sport, planId: plan.id }) }
    );
  });
