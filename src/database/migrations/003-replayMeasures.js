export const REPLAY_MEASURES = `
  ALTER TABLE replays ADD hit INTEGER;
  ALTER TABLE replays ADD spin TEXT;
  ALTER TABLE replays ADD pathDeg REAL;
  ALTER TABLE replays ADD faceDeg REAL;

  CREATE INDEX replaysByStroke ON replays (stroke);
  CREATE INDEX replaysByStrokeAndStar ON replays (stroke, starred);
  CREATE INDEX replaysBySport ON replays (sport, stroke, starred)
`;
