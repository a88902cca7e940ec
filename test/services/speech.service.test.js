import * as Speech from 'expo-speech';
import { createSpeech } from '../../src/services/speech.service';

jest.mock('expo-speech', () => ({ speak: jest.fn(), getAvailableVoicesAsync: jest.fn() }));

test('an engine that lists no voices is not available', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  expect(await createSpeech(console.error).isAvailable()).toBe(false);
});

test.each(['onDone', 'onStopped'])('an utterance ends with the engine’s %s', (callback) => {
  Speech.speak.mockImplementation((_text, options) => options[callback]());
  const onEnd = jest.fn();

  createSpeech(console.error).speak('Go', { onEnd });

  expect(onEnd).toHaveBeenCalledTimes(1);
});
