import { TRANSITIONS } from '../../constants/session.constants';
import { hittingPickAt, hittingReducer, initialHittingRun } from '../../reducers/hitting.reducer';
import { recordCue, speedCue } from '../coach/swingCues';

const DEMO_OVER = { text: 'That was your last demo swing.', kind: 'note', tone: 'chime' };

const RALLY_EFFECTS = {
  [TRANSITIONS.workBegan]: ({ soundboard }) => soundboard.playTone('go'),
};

const FREE_EFFECTS = {
  ...RALLY_EFFECTS,

  [TRANSITIONS.swingCounted]({ demo, voice, settings }, { swing }) {
    demo.spend('swingsLeft');
    if (swing.record) voice.say(recordCue(swing, settings.units));
    else if (settings.speakSpeed) voice.say(speedCue(swing, settings.units));
  },

  [TRANSITIONS.finished]: ({ voice }) => voice.say(DEMO_OVER),
};

/** Free Hitting (`kind` "free") or Rally ("rally"). It finishes only when the demo runs out. */
export const hittingMode = (kind, { picks, sport }) => ({
  kind,
  initialRun: initialHittingRun(picks[sport]),
  reducer: hittingReducer,
  pickAt: hittingPickAt,
  effects: kind === 'free' ? FREE_EFFECTS : RALLY_EFFECTS,
});
