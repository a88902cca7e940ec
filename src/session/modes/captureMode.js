import { TRANSITIONS } from '../../constants/session.constants';
import { capturePickAt, captureReducer, initialCaptureRun } from '../../reducers/capture.reducer';

const EFFECTS = {
  [TRANSITIONS.workBegan]: ({ voice }) => voice.say({ text: 'Ready', kind: 'call', tone: 'go' }),

  [TRANSITIONS.swingCounted]: ({ replays }, { swing }) => replays.save(swing.stroke),

  [TRANSITIONS.stopped]: ({ voice }) => voice.say({ text: 'Nothing recorded.', kind: 'note' }),
};

/** Shot Analysis: takes one stroke, and saves it as a swing and as a replay. */
export const captureMode = ({ picks, sport }, { startsAtOnce = false } = {}) => ({
  kind: 'analysis',
  waitsForStart: !startsAtOnce,
  initialRun: initialCaptureRun(picks[sport]),
  reducer: captureReducer,
  pickAt: capturePickAt,
  effects: EFFECTS,
});
