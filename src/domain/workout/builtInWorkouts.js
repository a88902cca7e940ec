import { PADEL_WORKOUTS } from './builtIn/padel';
import { PICKLEBALL_WORKOUTS } from './builtIn/pickleball';
import { TENNIS_WORKOUTS } from './builtIn/tennis';
import { SPEED_TEST } from './speedTest';

const BY_SPORT = {
  tennis: TENNIS_WORKOUTS,
  padel: PADEL_WORKOUTS,
  pickleball: PICKLEBALL_WORKOUTS,
};

export const builtInWorkoutsOf = (sport) =>
  [SPEED_TEST, ...BY_SPORT[sport]].map((workout) => ({
    ...workout,
    sport,
    id: `${sport}-${workout.kind}`,
    builtIn: true,
  }));
