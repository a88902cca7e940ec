// A new cue `cutsOff` these kinds in mid-word, and `drops` those from the line. It waits for any
// other, and is itself dropped if that takes over `freshMs`.
const PRIORITIES = {
  call: {
    cutsOff: ['call', 'side', 'note'],
    drops: ['call', 'side', 'note', 'count'],
    freshMs: Infinity,
  },
  side: { cutsOff: ['side'], drops: ['side', 'count'], freshMs: Infinity },
  record: { cutsOff: [], drops: ['record', 'count'], freshMs: 4000 },
  note: { cutsOff: [], drops: ['side'], freshMs: 6000 },
  count: { cutsOff: [], drops: ['count'], freshMs: 800 },
};

// Android may never say that an utterance began, or that it ended.
const START_TIMEOUT_MS = 1500;
const END_TIMEOUT_MS_PER_LETTER = 200;

/**
 * Speaks cues, `{ text, kind, tone? }`, without ever falling behind. While the engine does not
 * answer, cues play their tones instead.
 */
export function createVoice({ speech, clock, crashReports }, playTone) {
  let hasEngine = false;
  let isAnswering = false;
  let speaking = null;
  let waiting = [];
  let timer = null;

  const isFresh = (cue) => clock.steadyMs() - cue.askedMs <= PRIORITIES[cue.kind].freshMs;

  function restartTimer(action, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function cutOff() {
    clearTimeout(timer);
    if (speaking) speech.stop();
    speaking = null;
  }

  function speakNext() {
    clearTimeout(timer);
    [speaking = null, ...waiting] = waiting.filter(isFresh);
    if (speaking) speak(speaking);
  }

  function speak(cue) {
    const whileCurrent = (action) => () => cue === speaking && action();

    function giveUp() {
      isAnswering = false;
      if (cue.tone) playTone(cue.tone);
      cutOff();
      speakNext();
    }

    restartTimer(giveUp, START_TIMEOUT_MS);
    speech.speak(cue.text, {
      onStart: whileCurrent(() => {
        isAnswering = true;
        restartTimer(speakNext, cue.text.length * END_TIMEOUT_MS_PER_LETTER);
      }),
      onEnd: whileCurrent(speakNext),
      onError: whileCurrent(giveUp),
    });
  }

  return {
    /** Null is nothing to say. */
    say(cue) {
      if (!cue) return;
      const { cutsOff, drops } = PRIORITIES[cue.kind];
      if (cutsOff.includes(speaking?.kind)) cutOff();

      // An engine that lost the last cue is still given this one, but the tone does not wait for it.
      if (!isAnswering && cue.tone) playTone(cue.tone);
      const asked = { ...cue, tone: isAnswering && cue.tone, askedMs: clock.steadyMs() };
      waiting = [...waiting.filter(({ kind }) => !drops.includes(kind)), asked];
      if (hasEngine && !speaking) speakNext();
    },

    /** Starts the engine. Until then it is given nothing, as it could not be told to stop. */
    warmUp() {
      speech.isAvailable().then((isAvailable) => {
        hasEngine = isAvailable;
        isAnswering = isAvailable;
        if (isAvailable) speakNext();
      }, crashReports.report);
    },

    hush() {
      waiting = [];
      cutOff();
    },
  };
}
