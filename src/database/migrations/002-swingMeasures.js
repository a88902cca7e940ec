export const SWING_MEASURES = `
  ALTER TABLE swings ADD measuredStroke TEXT;
  ALTER TABLE swings ADD spin TEXT;
  ALTER TABLE swings ADD pathDeg REAL;
  ALTER TABLE swings ADD faceDeg REAL
`;
