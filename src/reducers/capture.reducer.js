// For each phase of a capture, where each event leads. Any other event changes nothing.
const TRANSITIONS = {
  loading: { loaded: 'picking' },
  picking: { start: 'countdown' },
  countdown: { countedDown: 'steadying', cancel: 'picking' },
  steadying: { still: 'ready', timeUp: 'neverStill', cancel: 'picking' },
  ready: { stroke: 'following', timeUp: 'noStroke', cancel: 'picking' },
  // Once there is a stroke, it is saved whatever happens.
  following: { windowFull: 'saving', timeUp: 'saving', cancel: 'saving' },
  saving: { saved: 'saved', failed: 'unsaved' },
  unsaved: { saved: 'saved' },
  neverStill: { start: 'countdown' },
  noStroke: { start: 'countdown' },
  saved: {},
};

export const captureReducer = (phase, event) => TRANSITIONS[phase][event] ?? phase;
