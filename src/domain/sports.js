// `leverM` turns the phone's rate of turn into the racket's speed. `sweetSpotM` is from the middle
// of the hand to the middle of the hitting face.
export const SPORTS = {
  tennis: { leverM: 0.55, sweetSpotM: 0.45, hitSpeedMps: 22, ballFactor: 1.35 },
  padel: { leverM: 0.38, sweetSpotM: 0.265, hitSpeedMps: 18, ballFactor: 1.15 },
  pickleball: { leverM: 0.32, sweetSpotM: 0.21, hitSpeedMps: 15, ballFactor: 1.05 },
};

export const SPORT_IDS = Object.keys(SPORTS);

export const GROUNDSTROKES = ['forehand', 'backhand'];

export const STROKES = [...GROUNDSTROKES, 'serve', 'volley', 'dink', 'overhead'];

/** In tennis an overhead swing is a serve. The other two sports serve underarm. */
export const overheadIn = (sport) => (sport === 'tennis' ? 'serve' : 'overhead');

export const strokesIn = (sport) =>
  STROKES.filter((stroke) => stroke !== 'overhead' || stroke === overheadIn(sport));

/** These are played for control, so the app never asks for more speed in them. */
export const isTouchStroke = (stroke) => stroke === 'volley' || stroke === 'dink';

/** A pick is what the next swing is taken for: a stroke, or this for whatever it measures as. */
export const AUTO = 'auto';

export const picksIn = (sport) => [AUTO, ...strokesIn(sport)];

export const HANDS = ['left', 'right'];
