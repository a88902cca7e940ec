import { PHASES, TRANSITIONS } from '../constants/session.constants';
import { createDemoMeter } from './demoMeter';
import { createPracticeClock } from './practiceClock';
import { createReplayKeeper } from './replayKeeper';
import { createSessionLog } from './sessionLog';
import { createSoundboard } from './soundboard';
import { createVoice } from './voice';

const TICKING_SEC = 3;

const PAUSE_NOTES = {
  idle: 'No swings for two minutes. Paused.',
  stalled: 'The motion sensor has stopped. Paused.',
  slow: 'The motion sensor is too slow. Paused.',
};

/** What every mode does about a transition, before it adds its own. */
const COMMON_EFFECTS = {
  [TRANSITIONS.swingCounted]({ log, practice, replays }, { swing, clip }) {
    practice.noteSwing();
    log.addSwing(swing);
    replays.add({ swing, clip });
  },

  [TRANSITIONS.secondBegan]({ run, soundboard }) {
    if (run.phase !== PHASES.work && run.secondsLeft <= TICKING_SEC) soundboard.playTone('tick');
  },

  [TRANSITIONS.paused]: ({ run, voice }) =>
    voice.say({ text: PAUSE_NOTES[run.reason] ?? 'Paused.', kind: 'call', tone: 'tick' }),

  [TRANSITIONS.stopped]: ({ voice }) => voice.say({ text: 'Stopped.', kind: 'call', tone: 'tick' }),
};

/** All that a session does to the world: sounds, speech, storage and the demo. None of it answers. */
export function createSessionOutputs(core, { mode, session, settings, live }) {
  const { services, stores } = core;
  const soundboard = createSoundboard(core, settings);
  const voice = createVoice(services, soundboard.playTone);
  const practice = createPracticeClock(services.clock);
  const demo = createDemoMeter(core);
  const replays = createReplayKeeper(core, {
    settings,
    demo,
    onSaved: (savedReplayId) => live.setState({ savedReplayId }),
  });
  const log = createSessionLog(core, {
    session,
    practice,
    onGoalMet() {
      soundboard.playTone('chime');
      stores.reminder.getState().refresh();
    },
  });
  const outputs = { soundboard, voice, practice, demo, replays, log };

  function actOn(transition) {
    const { speakSpeed } = stores.settings.getState().settings;
    const context = {
      ...outputs,
      ...live.getState(),
      workout: mode.workout,
      settings: { ...settings, speakSpeed },
    };
    COMMON_EFFECTS[transition.type]?.(context, transition);
    mode.effects[transition.type]?.(context, transition);
  }

  return { ...outputs, actOn };
}
