import { createRecorder } from '../../src/services/recorder.service';
import { audio } from '../fakes/expoAudio.fake';

jest.mock('expo-audio', () => require('../fakes/expoAudio.fake'));

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(audio, { recorders: [], failsToStop: false });
});

async function recordTake(stopAfterMs = 5000) {
  const levels = [];
  const stopper = new AbortController();
  setTimeout(() => stopper.abort(), stopAfterMs);
  const take = createRecorder().record({
    maxMs: 3000,
    signal: stopper.signal,
    onLevel: (level) => levels.push(level),
  });
  const [result] = await Promise.allSettled([take, jest.advanceTimersByTimeAsync(5000)]);
  return { result, lengthMs: levels.at(-1).tMs };
}

test('a take ends by itself at its limit', async () => {
  expect(await recordTake()).toMatchObject({
    result: { value: 'file:///take.m4a' },
    lengthMs: 2975,
  });
});

test('a take can be stopped early', async () => {
  expect((await recordTake(1000)).lengthMs).toBe(1000);
});

test('a stop that fails rejects, and still frees the microphone', async () => {
  audio.failsToStop = true;
  expect((await recordTake()).result.status).toBe('rejected');
  expect(audio.recorders).toMatchObject([{ isReleased: true }]);
});
