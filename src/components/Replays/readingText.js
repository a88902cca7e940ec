const SPIN_RESULTS = { topspin: 'topspin', flat: 'a flat ball', slice: 'slice' };

const wordFor = (degrees, [below, zero, above]) =>
  [below, zero, above][Math.sign(Math.round(degrees)) + 1];
const pathWordOf = (pathDeg) => wordFor(pathDeg, ['down', 'level', 'up']);
const faceWordOf = (faceDeg) => wordFor(faceDeg, ['closed', 'square', 'open']);

const sizeOf = (degrees) => Math.abs(Math.round(degrees));
const withSize = (degrees, word) => (sizeOf(degrees) === 0 ? word : `${sizeOf(degrees)}° ${word}`);

/** "32° up" */
export const pathTextOf = (pathDeg) => withSize(pathDeg, pathWordOf(pathDeg));

/** "10° closed" */
export const faceTextOf = (faceDeg) => withSize(faceDeg, faceWordOf(faceDeg));

/** "You swung up at 32° with the face 10° closed, which gives topspin." */
export function sentenceOf({ pathDeg, faceDeg, spin }, hasNumbers) {
  const face = hasNumbers ? faceTextOf(faceDeg) : faceWordOf(faceDeg);
  if (pathDeg === null) return `The face was ${face}. The path is estimated in this older replay.`;

  const angle = hasNumbers && sizeOf(pathDeg) > 0 ? ` at ${sizeOf(pathDeg)}°` : '';
  const result = spin ? `, which gives ${SPIN_RESULTS[spin]}` : '';
  return `You swung ${pathWordOf(pathDeg)}${angle} with the face ${face}${result}.`;
}
