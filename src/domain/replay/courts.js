import { lerp } from '../math';

// In metres. The net stands at z = 0, and the centre line runs along x = 0.
// `halfWidth` bounds a good shot; in tennis that is the singles court.
export const COURTS = {
  tennis: {
    halfLength: 11.885,
    halfWidth: 4.115,
    outerHalfWidth: 5.485,
    crossLine: 6.4,
    centreLine: { from: 0, to: 6.4 },
    net: { halfWidth: 6.4, centreHeight: 0.914, postHeight: 1.07 },
  },
  padel: {
    halfLength: 10,
    halfWidth: 5,
    outerHalfWidth: 5,
    crossLine: 6.95,
    centreLine: { from: 0, to: 7.15 },
    net: { halfWidth: 5, centreHeight: 0.88, postHeight: 0.92 },
    glass: { height: 3, stepHeight: 2, panelLength: 2, meshHeight: 4, bounce: 0.7 },
  },
  pickleball: {
    halfLength: 6.705,
    halfWidth: 3.05,
    outerHalfWidth: 3.05,
    crossLine: 2.13,
    centreLine: { from: 2.13, to: 6.705 },
    net: { halfWidth: 3.355, centreHeight: 0.864, postHeight: 0.914 },
  },
};

export const netHeightAt = ({ net }, x) =>
  lerp(net.centreHeight, net.postHeight, Math.abs(x) / net.halfWidth);

export const BALLS = {
  tennis: { massKg: 0.0577, radiusM: 0.0335, drag: 0.507, bounce: 0.745 },
  padel: { massKg: 0.0577, radiusM: 0.0328, drag: 0.507, bounce: 0.745 },
  pickleball: { massKg: 0.0243, radiusM: 0.037, drag: 0.4, bounce: 0.62 },
};
