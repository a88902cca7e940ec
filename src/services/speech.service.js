import * as Speech from 'expo-speech';

export const createSpeech = (report) => ({
  /** Asking also starts the engine. One that fails to start lists no voices. */
  isAvailable: async () => (await Speech.getAvailableVoicesAsync()).length > 0,

  speak(text, { onStart, onEnd, onError }) {
    // Android reads this as a bare language, so "en-US" would match no voice.
    Speech.speak(text, { language: 'en', onStart, onDone: onEnd, onStopped: onEnd, onError });
  },

  stop: () => Speech.stop().catch(report),
});
