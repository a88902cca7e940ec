const START_MS = 50;
const MS_PER_LETTER = 65;

/** Android's speech engine: utterances queue and take time. It can be "missing" or "silent". */
export function createFakeSpeech() {
  const engine = { state: 'working' };
  const started = [];
  const cut = [];
  let queue = [];
  let timer = null;

  function speakNext() {
    const [utterance] = queue;
    if (!utterance) return;
    timer = setTimeout(() => {
      started.push(utterance.text);
      timer = setTimeout(() => {
        queue.shift();
        speakNext();
        utterance.onEnd();
      }, utterance.text.length * MS_PER_LETTER);
      utterance.onStart();
    }, START_MS);
  }

  return {
    engine,
    started,
    cut,
    isAvailable: async () => engine.state !== 'missing',

    speak(text, callbacks) {
      if (engine.state === 'missing') setTimeout(callbacks.onError);
      if (engine.state !== 'working') return;
      queue.push({ text, ...callbacks });
      if (queue.length === 1) speakNext();
    },

    stop() {
      clearTimeout(timer);
      for (const utterance of queue) {
        cut.push(utterance.text);
        setTimeout(utterance.onEnd);
      }
      queue = [];
    },
  };
}
