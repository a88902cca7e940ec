const LATE_ENGINE_MS = 3500;
const START_MS = 50;
const MS_PER_LETTER = 65;

/** Speech that queues and takes time. It can be "missing", "silent" or "late". */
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
    async isAvailable() {
      if (engine.state === 'late') {
        await new Promise((resolve) => setTimeout(resolve, LATE_ENGINE_MS));
        engine.state = 'working';
      }
      return engine.state !== 'missing';
    },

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
