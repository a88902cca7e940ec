import { CALLED, easy, MIXED, reps } from '../blocks';

/** Every sport has this workout, with a `touch` stroke of its own as the break from the calls. */
export const calledBallsWorkout = ({ name, touch }) => ({
  kind: 'called',
  name,
  tip: 'Come back to ready after each swing, and wait for the call.',
  blocks: [
    easy(reps(MIXED, 8, 15)),
    reps(CALLED, 12, 20),
    reps(touch, 10, 15),
    reps(CALLED, 16, 25),
    reps(CALLED, 12, 0),
  ],
});
