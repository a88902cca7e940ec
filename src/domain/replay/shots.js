import { COURTS } from './courts';

// What a good shot of each stroke is like, for a player of about 1.78 m. These are our estimates.
//   contact   where it belongs, in metres from the body: to the hitting side, up, and forward
//   fromNetM  how far from the net it is hit; landsM, how far past the net it lands
//   servesBehindM  for a serve instead: how far from the net its line is
//   speedsMps  the ball speeds at which it looks natural
//   topspin   the downward lift coefficient; a slice's is negative. A measured spin replaces it

const TENNIS_DRIVE = {
  action: 'drive',
  contact: [0.8, 0.95, 0.4],
  fromNetM: 11.9,
  landsM: 9,
  speedsMps: [17, 42],
  topspin: 0.14,
};
const PADEL_DRIVE = {
  action: 'drive',
  contact: [0.6, 0.8, 0.3],
  fromNetM: 8,
  landsM: 7.6,
  speedsMps: [14, 24],
  topspin: 0.04,
};
const PICKLEBALL_DRIVE = {
  action: 'drive',
  contact: [0.55, 0.65, 0.4],
  fromNetM: 6.7,
  landsM: 5,
  speedsMps: [13, 24],
  topspin: 0.1,
};
const DROP_SHOT = {
  action: 'dink',
  contact: [0.45, 0.7, 0.5],
  fromNetM: 2.5,
  landsM: 2,
  speedsMps: [6, 8],
  topspin: 0,
};

const SHOTS = {
  tennis: {
    forehand: TENNIS_DRIVE,
    backhand: { ...TENNIS_DRIVE, contact: [0.75, 0.95, 0.55] },
    serve: {
      action: 'overhead',
      contact: [0.1, 2.65, 0.3],
      servesBehindM: COURTS.tennis.halfLength,
      landsM: 5.5,
      speedsMps: [18, 52],
      topspin: 0.08,
    },
    volley: {
      action: 'volley',
      contact: [0.55, 1.2, 0.45],
      fromNetM: 3,
      landsM: 8,
      speedsMps: [12, 22],
      topspin: -0.08,
    },
    dink: DROP_SHOT,
  },
  padel: {
    forehand: PADEL_DRIVE,
    backhand: { ...PADEL_DRIVE, contact: [0.55, 0.8, 0.5] },
    serve: {
      action: 'underarm',
      contact: [0.55, 0.85, 0.3],
      servesBehindM: COURTS.padel.crossLine,
      landsM: 6.5,
      speedsMps: [15, 20],
      topspin: 0,
    },
    volley: {
      action: 'volley',
      contact: [0.45, 1.25, 0.4],
      fromNetM: 3,
      landsM: 7.6,
      speedsMps: [12, 20],
      topspin: -0.06,
    },
    dink: DROP_SHOT,
    overhead: {
      action: 'overhead',
      contact: [0.2, 2.35, 0.3],
      fromNetM: 4.5,
      landsM: 7.4,
      speedsMps: [14, 28],
      topspin: 0,
    },
  },
  pickleball: {
    overhead: {
      action: 'overhead',
      contact: [0.2, 2.3, 0.3],
      fromNetM: 3,
      landsM: 4.5,
      speedsMps: [12, 24],
      topspin: 0,
    },
    forehand: PICKLEBALL_DRIVE,
    backhand: { ...PICKLEBALL_DRIVE, contact: [0.5, 0.65, 0.5] },
    serve: {
      action: 'underarm',
      contact: [0.35, 0.65, 0.4],
      servesBehindM: COURTS.pickleball.halfLength,
      landsM: 5,
      speedsMps: [13, 20],
      topspin: 0.08,
    },
    volley: {
      action: 'volley',
      contact: [0.25, 1.1, 0.5],
      fromNetM: 2.2,
      landsM: 4.8,
      speedsMps: [9, 16],
      topspin: 0,
    },
    dink: {
      action: 'dink',
      contact: [0.25, 0.4, 0.5],
      fromNetM: 1.8,
      landsM: 1.6,
      speedsMps: [5, 6.5],
      topspin: 0,
    },
  },
};

export const shotOf = (sport, stroke) => SHOTS[sport][stroke];
