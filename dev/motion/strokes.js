import { clamp, lengthOf, range } from '../../src/domain/math';
import { holdStill, inSequence, NO_TURN, repeated } from './motion';

// Strokes are built from three joint angles: the sweep round the body, the lift of the racket's
// head, and the roll of the forearm. Each returns to the ready pose, where the phone's x is up.
export const READY_UP = { x: 1, y: 0, z: 0 };

// A turn is [angle, degrees, from, to], with `from` and `to` as shares of its part's time.
const SHAPES = {
  forehand: {
    back: [
      ['sweep', -140, 0, 1],
      ['lift', 25, 0, 0.8],
    ],
    forward: [
      ['sweep', 200, 0, 1],
      ['lift', -50, 0, 0.45],
      ['lift', 70, 0.3, 1],
      ['roll', -40, 0.2, 1],
    ],
  },
  backhand: {
    back: [
      ['sweep', 150, 0, 1],
      ['lift', 25, 0, 0.8],
    ],
    forward: [
      ['sweep', -195, 0, 1],
      ['lift', -45, 0, 0.45],
      ['lift', 70, 0.3, 1],
      ['roll', 25, 0.2, 1],
    ],
  },
  underarm: {
    back: [
      ['lift', -150, 0, 1],
      ['roll', 85, 0, 0.8],
      ['sweep', -20, 0, 1],
    ],
    forward: [
      ['lift', 170, 0, 1],
      ['sweep', 30, 0.2, 1],
    ],
  },
  serve: {
    back: [
      ['lift', 210, 0, 1],
      ['sweep', -15, 0, 0.7],
    ],
    forward: [
      ['lift', -275, 0, 1],
      ['roll', -95, 0, 0.6],
      ['sweep', 35, 0.4, 1],
    ],
  },
};

// The rate of a smooth turn of 1 between `from` and `to`, and how much of it is done.
function easeAt(share, from, to) {
  const phase = 2 * Math.PI * clamp((share - from) / (to - from), 0, 1);
  return {
    rate: (1 - Math.cos(phase)) / (to - from),
    done: (phase - Math.sin(phase)) / (2 * Math.PI),
  };
}

function jointsAt(start, turns, share) {
  const angles = { ...start };
  const rates = { sweep: 0, lift: 0, roll: 0 };
  for (const [angle, radians, from, to] of turns) {
    const { rate, done } = easeAt(share, from, to);
    angles[angle] += radians * done;
    rates[angle] += radians * rate;
  }
  return { angles, rates };
}

function inPhoneAxes({ angles: { lift, roll }, rates }, seconds) {
  const level = rates.sweep * Math.cos(lift);
  return {
    x: (level * Math.cos(roll) + rates.lift * Math.sin(roll)) / seconds,
    y: (rates.sweep * Math.sin(lift) + rates.roll) / seconds,
    z: (level * Math.sin(roll) - rates.lift * Math.cos(roll)) / seconds,
  };
}

/** One part of a stroke, which takes as long as it must to peak at `peakAngVel`. */
function part(start, turns, peakAngVel) {
  const turnAt = (share, seconds) => inPhoneAxes(jointsAt(start, turns, share), seconds);
  const seconds =
    Math.max(...range(101).map((step) => lengthOf(turnAt(step / 100, 1)))) / peakAngVel;
  return {
    durationMs: seconds * 1000,
    at: (tMs) => turnAt(tMs / 1000 / seconds, seconds),
    end: jointsAt(start, turns, 1).angles,
  };
}

/** A backswing, the stroke and a recovery. `size` scales its angles. */
function fullStroke({ shape = 'forehand', peakAngVel, size = 1, backswingShare = 0.37 }) {
  const sized = (turns) =>
    turns.map(([angle, degrees, ...span]) => [angle, (degrees * size * Math.PI) / 180, ...span]);
  const easyAngVel = peakAngVel * backswingShare;

  const back = part({ sweep: 0, lift: 0, roll: 0 }, sized(SHAPES[shape].back), easyAngVel);
  const forward = part(back.end, sized(SHAPES[shape].forward), peakAngVel);
  const turnsHome = Object.entries(forward.end).map(([angle, radians]) => [angle, -radians, 0, 1]);
  const recovery = part(forward.end, turnsHome, easyAngVel);

  return { ...inSequence(back, forward, holdStill(250 * size), recovery), startUp: READY_UP };
}

export const whip = (shape, peakAngVel = 22) => fullStroke({ shape, peakAngVel });

export const slowPush = (shape) =>
  fullStroke({ shape, peakAngVel: 9, size: 0.5, backswingShare: 0.55 });

export const saturatingWhip = () => fullStroke({ peakAngVel: 46, backswingShare: 0.2 });

const sideOf = (index) => (index % 2 === 0 ? 'forehand' : 'backhand');

/** Volleys and dinks change sides with `index`. */
export const volley = (index = 0) =>
  fullStroke({ shape: sideOf(index), peakAngVel: 9, size: 0.3, backswingShare: 0.5 });

export const dink = (index = 0) =>
  fullStroke({ shape: sideOf(index), peakAngVel: 3.6, size: 0.18, backswingShare: 0.5 });

const RALLY_PEAKS_RAD_S = [19, 14, 23, 17.5, 13, 26, 21, 15];

export const rally = (count) =>
  repeated(count, 2400, (index) =>
    whip(sideOf(index), RALLY_PEAKS_RAD_S[index % RALLY_PEAKS_RAD_S.length]),
  );

/** One smooth turn about the phone's x axis, with no backswing. A negative peak turns back. */
export const flick = (peakAngVel, durationMs) => ({
  durationMs,
  at: (tMs) => ({ ...NO_TURN, x: (peakAngVel * easeAt(tMs, 0, durationMs).rate * durationMs) / 2 }),
});
