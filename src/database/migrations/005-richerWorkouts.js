export const RICHER_WORKOUTS = `
  ALTER TABLE workoutBlocks ADD effort TEXT NOT NULL DEFAULT 'match';
  CREATE INDEX workoutsBySport ON workouts (sport);

  ALTER TABLE swings ADD block INTEGER;
  ALTER TABLE swings ADD effort TEXT;
  ALTER TABLE swings ADD isTest INTEGER;
  CREATE INDEX testSwings ON swings (sport, stroke, sessionNumber) WHERE isTest;

  CREATE TABLE plans (sport TEXT PRIMARY KEY, id TEXT NOT NULL) WITHOUT ROWID;
  ALTER TABLE sessions ADD planId TEXT;
  CREATE INDEX sessionsByPlan ON sessions (planId) WHERE planId IS NOT NULL;
  CREATE INDEX finishedWorkouts ON sessions (workoutId) WHERE finishedWorkout
`;
