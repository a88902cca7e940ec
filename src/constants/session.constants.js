/** Time to take up the grip before swings count. */
export const COUNTDOWN_SEC = 3;

/** Where a session's run stands. Every mode uses the same phases. */
export const PHASES = {
  ready: 'ready',
  countdown: 'countdown',
  work: 'work',
  rest: 'rest',
  paused: 'paused',
  // By the player, who can take it up again.
  stopped: 'stopped',
  // By itself, for good.
  finished: 'finished',
};

/** What the session tells a mode's reducer. Every action carries `nowMs`, on the steady clock. */
export const ACTIONS = {
  start: 'start',
  tick: 'tick',
  swing: 'swing',
  pick: 'pick',
  skip: 'skip',
  pause: 'pause',
  stop: 'stop',
};

/** What a reducer says has happened, for the session to act on. */
export const TRANSITIONS = {
  opened: 'opened',
  secondBegan: 'secondBegan',
  workBegan: 'workBegan',
  restBegan: 'restBegan',
  swingCounted: 'swingCounted',
  paused: 'paused',
  stopped: 'stopped',
  finished: 'finished',
};
