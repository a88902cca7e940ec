export const createClock = () => ({
  now: () => Date.now(),

  /** For deadlines and durations: it never jumps when the phone's clock is set. */
  steadyMs: () => performance.now(),
});
