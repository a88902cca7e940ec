import { KEYS } from '../../constants/queries.constants';
import { selectPlan } from '../../database/plans.sql';
import { selectTests } from '../../database/workoutResults.sql';
import { planProgressOf } from '../../domain/workout/plan';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Where the player stands in a sport's plan, or null if they are not on it. A complete one has its `tests`. */
export const usePlanQuery = (sport) =>
  useDatabaseQuery(KEYS.plan(sport), async (db) => {
    const plan = await selectPlan(db, sport);
    if (!plan) return null;

    const progress = planProgressOf(plan);
    if (progress.next) return progress;
    return { ...progress, tests: await selectTests(db, { sport, planId: plan.id }) };
  });
