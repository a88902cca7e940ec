export const FIRST_TABLES = `
  CREATE TABLE sessions (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    sport TEXT NOT NULL,
    date TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    swingCount INTEGER NOT NULL DEFAULT 0,
    practiceSec REAL NOT NULL DEFAULT 0,
    workoutId TEXT,
    workoutName TEXT,
    finishedWorkout INTEGER NOT NULL DEFAULT 0
  );

  -- Swings are found by their session's number, so the one index grows only at its end.
  CREATE TABLE swings (
    id TEXT NOT NULL,
    sessionNumber INTEGER NOT NULL REFERENCES sessions (number),
    sport TEXT NOT NULL,
    stroke TEXT NOT NULL,
    at INTEGER NOT NULL,
    date TEXT NOT NULL,
    peakAngVel REAL NOT NULL,
    headSpeedMs REAL NOT NULL,
    ballSpeedMs REAL NOT NULL,
    saturated INTEGER NOT NULL,
    hit INTEGER NOT NULL
  );
  CREATE INDEX swingsBySession ON swings (sessionNumber);

  CREATE TABLE days (
    date TEXT PRIMARY KEY,
    swings INTEGER NOT NULL,
    goal INTEGER NOT NULL,
    goalMet INTEGER GENERATED ALWAYS AS (swings >= goal),
    practiceSec REAL NOT NULL DEFAULT 0,
    sessions INTEGER NOT NULL,
    workouts INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  CREATE TABLE dayStrokes (
    date TEXT NOT NULL,
    sport TEXT NOT NULL,
    stroke TEXT NOT NULL,
    saturated INTEGER NOT NULL,
    swings INTEGER NOT NULL,
    headSpeedSumMs REAL NOT NULL,
    bestHeadSpeedMs REAL NOT NULL,
    PRIMARY KEY (date, sport, stroke, saturated)
  ) WITHOUT ROWID;

  CREATE TABLE records (
    sport TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    headSpeedMs REAL NOT NULL,
    ballSpeedMs REAL NOT NULL,
    saturated INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE replays (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    sport TEXT NOT NULL,
    stroke TEXT NOT NULL,
    hand TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    starred INTEGER NOT NULL DEFAULT 0,
    peakIndex INTEGER NOT NULL,
    headSpeedMs REAL NOT NULL,
    ballSpeedMs REAL NOT NULL,
    saturated INTEGER NOT NULL
  );
  CREATE INDEX replaysByStar ON replays (starred);

  CREATE TABLE replaySamples (
    replayId TEXT PRIMARY KEY REFERENCES replays (id) ON DELETE CASCADE,
    samples BLOB NOT NULL
  );

  CREATE TABLE workouts (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    sport TEXT NOT NULL
  );

  CREATE TABLE workoutBlocks (
    id TEXT NOT NULL,
    workoutId TEXT NOT NULL REFERENCES workouts (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    stroke TEXT NOT NULL,
    type TEXT NOT NULL,
    target INTEGER NOT NULL,
    restSec INTEGER NOT NULL,
    PRIMARY KEY (workoutId, position)
  ) WITHOUT ROWID;

  CREATE TABLE sounds (
    number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    fileName TEXT NOT NULL,
    onsetMs INTEGER NOT NULL
  )
`;
