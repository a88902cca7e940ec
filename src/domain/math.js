export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const lerp = (from, to, share) => from + (to - from) * share;

/** [0, 1, ..., length - 1] */
export const range = (length) => Array.from({ length }, (_, index) => index);

export const degreesOf = (radians) => (radians * 180) / Math.PI;
