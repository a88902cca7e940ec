// A right-hander's strokes, as turns of five angles: the racket's `sweep` round the body, the `lift`
// of its head and the `roll` of the forearm, and the arm's own `swing` and `raise`.
// A turn is [angle, degrees, from, to], with `from` and `to` as shares of its part's time.

/** `side` is 1 for a forehand and -1 for a backhand. `rise` is negative for a slice. */
const groundstroke = (side, { rise, openDeg }) => ({
  back: [
    ['sweep', -165 * side, 0, 1],
    ['swing', -120 * side, 0, 1],
    ['lift', -25 * rise, 0, 1],
    ['raise', 8 - 22 * rise, 0, 1],
    ['roll', (openDeg + 10) * side, 0, 1],
  ],
  forward: [
    ['sweep', 210 * side, 0, 1],
    ['swing', 130 * side, 0, 1],
    ['lift', 65 * rise, 0, 1],
    ['raise', 55 * rise, 0, 1],
    ['roll', -20 * side, 0, 1],
  ],
});

export const SHAPES = {
  forehand: groundstroke(1, { rise: 0.5, openDeg: 0 }),
  backhand: groundstroke(-1, { rise: 0.5, openDeg: 0 }),
  topspin: groundstroke(1, { rise: 1, openDeg: -10 }),
  slice: groundstroke(-1, { rise: -0.8, openDeg: 20 }),
  underarm: {
    back: [
      ['lift', -150, 0, 1],
      ['raise', -85, 0, 1],
      ['roll', 85, 0, 0.8],
      ['sweep', -20, 0, 1],
    ],
    forward: [
      ['lift', 170, 0, 1],
      ['raise', 100, 0, 1],
      ['sweep', 30, 0.2, 1],
    ],
  },
  serve: {
    back: [
      ['lift', 210, 0, 1],
      ['raise', 165, 0, 1],
      ['sweep', -15, 0, 0.7],
    ],
    forward: [
      ['lift', -275, 0, 1],
      ['raise', -150, 0, 1],
      ['roll', -95, 0, 0.6],
      ['sweep', 35, 0.4, 1],
      ['swing', 25, 0.4, 1],
    ],
  },
};
