export const SPORTS = {
  tennis: { leverM: 0.55, hitSpeedMps: 22, ballFactor: 1.35 },
  padel: { leverM: 0.38, hitSpeedMps: 18, ballFactor: 1.15 },
  pickleball: { leverM: 0.32, hitSpeedMps: 15, ballFactor: 1.05 },
};

export const SPORT_IDS = Object.keys(SPORTS);

export const STROKES = ['forehand', 'backhand', 'serve', 'volley', 'dink'];

/** Volleys and dinks are played on the forehand and the backhand side in turn. */
export const changesSides = (stroke) => stroke === 'volley' || stroke === 'dink';

export const HANDS = ['left', 'right'];
