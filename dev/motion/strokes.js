import { clamp, range } from '../../src/domain/math';
import {
  composed,
  inverseOf,
  rotated,
  rotationAbout,
  SHAFT,
} from '../../src/domain/motion/rotation';
import { lengthOf, plus, scaled } from '../../src/domain/motion/vector';
import { holdStill, inSequence, READY_UP, repeated } from './motion';
import { SHAPES } from './shapes';

const ARM_M = 0.55;
const ARM_HANGS_RAD = 0.6;
const READY_ANGLES = { sweep: 0, lift: 0, roll: 0, swing: 0, raise: 0 };

// The room's axes are the phone's in the ready pose.
const SIDEWAYS = { x: 0, y: 0, z: -1 };
const pointing = (round, up) =>
  composed(rotationAbout(READY_UP, round), rotationAbout(SIDEWAYS, up));

const orientationOf = ({ sweep, lift, roll }) =>
  composed(pointing(sweep, lift), rotationAbout(SHAFT, roll));

const handOf = ({ swing, raise }) =>
  rotated(scaled(SHAFT, ARM_M), pointing(swing, raise - ARM_HANGS_RAD));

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
  const rates = { ...READY_ANGLES };
  for (const [angle, radians, from, to] of turns) {
    const { rate, done } = easeAt(share, from, to);
    angles[angle] += radians * done;
    rates[angle] += radians * rate;
  }
  return { angles, rates };
}

function turnOf({ angles: { lift, roll }, rates }) {
  const level = rates.sweep * Math.cos(lift);
  return {
    x: level * Math.cos(roll) + rates.lift * Math.sin(roll),
    y: rates.sweep * Math.sin(lift) + rates.roll,
    z: level * Math.sin(roll) - rates.lift * Math.cos(roll),
  };
}

/** One part of a stroke, which takes as long as it must to peak at `peakAngVel`. */
function part(start, turns, peakAngVel) {
  const joints = (share) => jointsAt(start, turns, share);
  const seconds =
    Math.max(...range(101).map((step) => lengthOf(turnOf(joints(step / 100))))) / peakAngVel;

  function at(tMs) {
    const [before, now, after] = [tMs - 1, tMs, tMs + 1].map((ms) => joints(ms / 1000 / seconds));
    const bendM = plus(plus(handOf(before.angles), handOf(after.angles)), handOf(now.angles), -2);
    return {
      turn: scaled(turnOf(now), 1 / seconds),
      push: rotated(scaled(bendM, 1000 ** 2), inverseOf(orientationOf(now.angles))),
    };
  }
  return { durationMs: seconds * 1000, at, end: joints(1).angles };
}

/** A backswing, the stroke and a recovery. `size` scales the racket's angles, and `reach` the arm's. */
function fullStroke({
  shape = 'forehand',
  peakAngVel,
  size = 1,
  reach = 1,
  backswingShare = 0.37,
}) {
  const sized = (turns) =>
    turns.map(([angle, degrees, ...span]) => {
      const scale = angle === 'swing' || angle === 'raise' ? reach : size;
      return [angle, (degrees * scale * Math.PI) / 180, ...span];
    });
  // However hard they hit, players take the racket back at much the same pace.
  const easyAngVel = Math.min(10, peakAngVel * backswingShare);

  const back = part(READY_ANGLES, sized(SHAPES[shape].back), easyAngVel);
  const forward = part(back.end, sized(SHAPES[shape].forward), peakAngVel);
  const turnsHome = Object.entries(forward.end).map(([angle, radians]) => [angle, -radians, 0, 1]);
  const recovery = part(forward.end, turnsHome, easyAngVel);

  return { ...inSequence(back, forward, holdStill(250 * size), recovery), startUp: READY_UP };
}

export const whip = (shape, peakAngVel = 22) => fullStroke({ shape, peakAngVel });

export const slowPush = (shape) =>
  fullStroke({ shape, peakAngVel: 9, size: 0.5, reach: 0.6, backswingShare: 0.55 });

export const saturatingWhip = () => whip('forehand', 46);

const sideOf = (index) => (index % 2 === 0 ? 'forehand' : 'backhand');

/** Volleys and dinks change sides with `index`. */
export const volley = (index = 0) =>
  fullStroke({ shape: sideOf(index), peakAngVel: 9, size: 0.3, reach: 0.4, backswingShare: 0.5 });

export const dink = (index = 0) =>
  fullStroke({
    shape: sideOf(index),
    peakAngVel: 3.6,
    size: 0.18,
    reach: 0.32,
    backswingShare: 0.5,
  });

const RALLY_PEAKS_RAD_S = [19, 14, 23, 17.5, 13, 26, 21, 15];

export const rally = (count) =>
  repeated(count, 2400, (index) =>
    whip(sideOf(index), RALLY_PEAKS_RAD_S[index % RALLY_PEAKS_RAD_S.length]),
  );
