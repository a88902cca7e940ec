import { TRANSITIONS } from '../../constants/session.constants';
import { selectWorkoutPast } from '../../database/workoutResults.sql';
import { range } from '../../domain/math';
import { workoutReducer } from '../../reducers/workout.reducer';
import { countsAsFinished, initialWorkoutRun, workoutPickAt } from '../../reducers/workoutRun';
import { restCue, secondCue, workCue } from '../coach/blockCues';
import { repCue } from '../coach/swingCues';
import { closingCue, openingCue, openingSecOf } from '../coach/workoutCues';

const SIDES_DRAWN = 200;

const EFFECTS = {
  [TRANSITIONS.opened]: ({ workout, voice }) => voice.say(openingCue(workout)),

  [TRANSITIONS.workBegan]({ run, demo, voice }, { isFirst }) {
    if (isFirst) demo.spend('workoutsLeft');
    voice.say(workCue(run));
  },

  [TRANSITIONS.secondBegan]: ({ run, voice }) => voice.say(secondCue(run)),

  [TRANSITIONS.swingCounted](context, { swing }) {
    context.voice.say(repCue(context, swing));
    // A slow last stroke is counted after the end, and can be the one that makes half the work.
    if (countsAsFinished(context.run)) context.log.finishWorkout();
  },

  [TRANSITIONS.restBegan]: (context) => context.voice.say(restCue(context)),

  [TRANSITIONS.finished](context) {
    context.voice.say(closingCue(context));
    if (countsAsFinished(context.run)) context.log.finishWorkout();
  },
};

export const workoutMode = (workout, random = Math.random) => ({
  kind: 'workout',
  workout,
  initialRun: initialWorkoutRun(workout.blocks, {
    sides: range(SIDES_DRAWN).map(() => (random() < 0.5 ? 'forehand' : 'backhand')),
    openingSec: openingSecOf(workout),
  }),
  reducer: workoutReducer,
  pickAt: workoutPickAt,
  effects: EFFECTS,
  selectPast: (db) => selectWorkoutPast(db, workout),
});
