import { easy, named, reps, timed } from '../blocks';
import { calledBallsWorkout } from './calledBalls';

export const PICKLEBALL_WORKOUTS = [
  {
    kind: 'warmup',
    name: 'Kitchen First',
    tip: 'Keep the wrist calm and let the shoulder do the lifting.',
    blocks: [
      reps('dink', 12, 10),
      reps('volley', 10, 10),
      easy(reps('forehand', 8, 10)),
      easy(reps('backhand', 8, 15)),
      easy(reps('serve', 6, 0)),
    ],
  },
  {
    kind: 'ladder',
    name: 'Drive and Dink Ladder',
    tip: 'Hit through the drives, then take the pace off for the dinks.',
    blocks: [
      easy(reps('forehand', 5, 10)),
      easy(reps('backhand', 5, 10)),
      reps('dink', 6, 15),
      reps('forehand', 8, 15),
      reps('backhand', 8, 15),
      reps('dink', 10, 20),
      reps('forehand', 12, 20),
      reps('backhand', 12, 20),
      reps('dink', 14, 0),
    ],
  },
  {
    kind: 'serve',
    name: 'Serve and Third Shot',
    tip: 'Serve underarm and deep, then lift the third shot softly.',
    blocks: [
      easy(reps('forehand', 6, 10)),
      reps('serve', 8, 15),
      named('Third-shot drop', reps('dink', 8, 25)),
      reps('serve', 8, 15),
      named('Third-shot drop', reps('dink', 8, 25)),
      reps('serve', 8, 15),
      reps('dink', 10, 0),
    ],
  },
  {
    kind: 'cardio',
    name: 'Fast Hands',
    tip: 'Bring the paddle back up after every volley.',
    blocks: [
      timed('dink', 40, 15),
      timed('volley', 20, 20),
      timed('forehand', 30, 15),
      timed('backhand', 30, 20),
      timed('dink', 40, 15),
      timed('volley', 20, 15),
      timed('forehand', 20, 0),
    ],
  },
  calledBallsWorkout({ name: 'Left or Right', touch: 'dink' }),
];
