export function freezeTimeAt(localTime) {
  jest.useFakeTimers({
    now: new Date(localTime),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
}

export async function advanceTime(ms) {
  jest.advanceTimersByTime(ms);
  await new Promise(setImmediate);
}
