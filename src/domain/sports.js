export const SPORTS = {
  tennis: { leverM: 0.55, hitSpeedMs: 22, ballFactor: 1.35 },
  padel: { leverM: 0.38, hitSpeedMs: 18, ballFactor: 1.15 },
  pickleball: { leverM: 0.32, hitSpeedMs: 15, ballFactor: 1.05 },
};

export const SPORT_IDS = Object.keys(SPORTS);

export const STROKES = ['forehand', 'backhand', 'serve', 'volley', 'dink'];

export const HANDS = ['left', 'right'];
