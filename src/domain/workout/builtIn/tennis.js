import { easy, flatOut, reps, timed } from '../blocks';
import { calledBallsWorkout } from './calledBalls';

export const TENNIS_WORKOUTS = [
  {
    kind: 'warmup',
    name: 'Loosen Up',
    tip: 'Stay loose, and let the pace come by itself.',
    blocks: [
      easy(reps('forehand', 8, 10)),
      easy(reps('backhand', 8, 10)),
      reps('volley', 10, 15),
      easy(reps('forehand', 10, 15)),
      easy(reps('backhand', 10, 20)),
      easy(reps('serve', 6, 0)),
    ],
  },
  {
    kind: 'ladder',
    name: 'Baseline Ladder',
    tip: 'Climb steadily, then add pace as the sets get shorter.',
    blocks: [
      easy(reps('forehand', 5, 10)),
      easy(reps('backhand', 5, 15)),
      reps('forehand', 10, 15),
      reps('backhand', 10, 20),
      reps('forehand', 15, 20),
      reps('backhand', 15, 40),
      reps('forehand', 10, 15),
      reps('backhand', 10, 20),
      flatOut(reps('forehand', 5, 10)),
      flatOut(reps('backhand', 5, 0)),
    ],
  },
  {
    kind: 'serve',
    name: 'Serve Day',
    tip: 'Make sure you have room overhead, and ease into the first set.',
    blocks: [
      easy(reps('forehand', 8, 15)),
      easy(reps('serve', 6, 30)),
      reps('serve', 8, 45),
      reps('serve', 8, 45),
      reps('forehand', 6, 15),
      reps('volley', 8, 30),
      flatOut(reps('serve', 8, 0)),
    ],
  },
  {
    kind: 'cardio',
    name: 'Five-Minute Rally',
    tip: 'Keep your feet alive with a split step after each swing.',
    blocks: [
      easy(timed('mixed', 30, 15)),
      timed('mixed', 30, 15),
      timed('volley', 30, 30),
      timed('mixed', 40, 20),
      timed('mixed', 40, 20),
      timed('volley', 30, 0),
    ],
  },
  calledBallsWorkout({ name: 'Read and React', touch: 'volley' }),
];
