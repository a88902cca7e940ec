import { easy, flatOut, named, reps, timed } from '../blocks';
import { calledBallsWorkout } from './calledBalls';

export const PADEL_WORKOUTS = [
  {
    kind: 'warmup',
    name: 'Before the Match',
    tip: 'Keep the backswing compact.',
    blocks: [
      easy(reps('forehand', 8, 10)),
      easy(reps('backhand', 8, 10)),
      reps('volley', 12, 15),
      easy(reps('forehand', 6, 20)),
      easy(reps('serve', 6, 0)),
    ],
  },
  {
    kind: 'ladder',
    name: 'Back-Glass Ladder',
    tip: 'Prepare early and stay low. The last set takes you to the net.',
    blocks: [
      easy(reps('forehand', 6, 10)),
      easy(reps('backhand', 6, 15)),
      reps('forehand', 9, 15),
      reps('backhand', 9, 20),
      reps('forehand', 12, 20),
      reps('backhand', 12, 30),
      flatOut(reps('forehand', 6, 10)),
      flatOut(reps('backhand', 6, 20)),
      reps('volley', 12, 0),
    ],
  },
  {
    kind: 'serve',
    name: 'Serve and Take the Net',
    tip: 'Serve underarm, and meet the ball no higher than your waist.',
    blocks: [
      easy(reps('forehand', 6, 10)),
      reps('serve', 8, 15),
      reps('volley', 8, 25),
      reps('serve', 8, 15),
      reps('volley', 8, 25),
      reps('backhand', 6, 30),
      reps('serve', 8, 15),
      reps('volley', 8, 0),
    ],
  },
  {
    kind: 'cardio',
    name: 'Wall to Net',
    tip: 'Step in for one swing and back for the next.',
    blocks: [
      timed('forehand', 30, 15),
      timed('backhand', 30, 15),
      timed('volley', 40, 20),
      timed('forehand', 20, 25),
      timed('backhand', 30, 15),
      timed('volley', 60, 0),
    ],
  },
  {
    kind: 'overhead',
    name: 'Bandeja and Smash',
    tip: 'Check the ceiling. Guide the bandeja, and let the smash go.',
    blocks: [
      easy(reps('mixed', 8, 15)),
      named('Bandeja', easy(reps('overhead', 8, 25))),
      named('Bandeja', easy(reps('overhead', 8, 25))),
      reps('volley', 10, 20),
      named('Smash', reps('overhead', 6, 30)),
      named('Smash', flatOut(reps('overhead', 5, 0))),
    ],
  },
  calledBallsWorkout({ name: 'Either Corner', touch: 'volley' }),
];
