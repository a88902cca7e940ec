const START_TIMEOUT_MS = 1500;
const FINISH_TIMEOUT_MS = 8000;
const COUNT_FRESH_MS = 800;

/**
 * Speaks cues, `{ text, kind, tone }`, without ever falling behind. A newer cue cuts off the one
 * being spoken, unless that is a "call": then only the newest cue waits, and a "count" that has
 * waited too long is dropped. While the engine does not answer, cues play their tones instead.
 */
export function createVoice({ speech, clock, crashReports }, playTone) {
  let isEngineAnswering = false;
  let speaking = null;
  let waiting = null;
  let timer = null;
  let missed = null;

  function playToneOf(cue) {
    if (cue.tone) playTone(cue.tone);
  }

  function restartTimer(action, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function finish(cue) {
    if (cue !== speaking) return;
    const next = waiting;
    clearTimeout(timer);
    speaking = null;
    waiting = null;

    const isStale = next?.kind === 'count' && clock.steadyMs() - next.askedMs > COUNT_FRESH_MS;
    if (next && !isStale) say(next);
  }

  function giveUp(cue) {
    if (cue !== speaking) return;
    playToneOf(cue);
    finish(cue);
  }

  function speak(cue) {
    speaking = cue;
    restartTimer(() => {
      isEngineAnswering = false;
      giveUp(cue);
    }, START_TIMEOUT_MS);

    speech.speak(cue.text, {
      onStart() {
        isEngineAnswering = true;
        if (cue === speaking) restartTimer(() => finish(cue), FINISH_TIMEOUT_MS);
      },
      onEnd: () => finish(cue),
      onError: () => giveUp(cue),
    });
  }

  function say(newCue) {
    const cue = { ...newCue, askedMs: clock.steadyMs() };
    if (!isEngineAnswering) {
      missed = cue;
      playToneOf(cue);
    } else if (speaking?.kind !== 'call') {
      if (speaking) speech.stop();
      speak(cue);
    } else if (cue.kind !== 'count' || waiting?.kind !== 'call') {
      waiting = cue;
    }
  }

  return {
    say,

    /** Starts the engine. Nothing waits for it, as it may never answer. */
    warmUp() {
      speech.isAvailable().then((isAvailable) => {
        isEngineAnswering = isAvailable;
        if (isAvailable && missed?.kind === 'call') say(missed);
      }, crashReports.report);
    },

    hush() {
      clearTimeout(timer);
      speaking = null;
      waiting = null;
      missed = null;
      speech.stop();
    },
  };
}
