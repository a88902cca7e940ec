import { TRANSITIONS } from '../../constants/session.constants';
import { workoutReducer } from '../../reducers/workout.reducer';
import { countsAsFinished, initialWorkoutRun, workoutPickAt } from '../../reducers/workoutRun';
import { closingCue, repCue, restCue, secondCue, workCue } from '../coach';

const EFFECTS = {
  [TRANSITIONS.workBegan]({ run, demo, voice }, { isFirst }) {
    if (isFirst) demo.spend('workoutsLeft');
    voice.say(workCue(run));
  },

  [TRANSITIONS.secondBegan]: ({ run, voice }) => voice.say(secondCue(run)),

  [TRANSITIONS.swingCounted]({ run, log, voice }, { swing }) {
    voice.say(repCue(run, swing));
    // A slow last stroke is counted after the end, and can be the one that makes half the work.
    if (countsAsFinished(run)) log.finishWorkout();
  },

  [TRANSITIONS.restBegan]: ({ run, voice }) => voice.say(restCue(run)),

  [TRANSITIONS.finished]({ run, log, voice }) {
    voice.say(closingCue(run));
    if (countsAsFinished(run)) log.finishWorkout();
  },
};

export const workoutMode = (workout) => ({
  kind: 'workout',
  workout,
  initialRun: initialWorkoutRun(workout.blocks),
  reducer: workoutReducer,
  pickAt: workoutPickAt,
  effects: EFFECTS,
});
