// From here on each daily total can be worked out again from the rows that it adds up.
export const REBUILDABLE_DAYS = `
  ALTER TABLE sessions ADD hitSpeedMs REAL;
  CREATE INDEX sessionsByDate ON sessions (date);
  CREATE INDEX swingsByDate ON swings (date);
  UPDATE days SET workouts = (SELECT total(finishedWorkout) FROM sessions WHERE date = days.date);

  CREATE TABLE practice (
    sessionNumber INTEGER NOT NULL REFERENCES sessions (number) ON DELETE CASCADE,
    date TEXT NOT NULL,
    seconds REAL NOT NULL,
    PRIMARY KEY (sessionNumber, date)
  ) WITHOUT ROWID;
  CREATE INDEX practiceByDate ON practice (date);

  -- Time that a day's own sessions do not account for came from one that ran past midnight.
  INSERT INTO practice
    SELECT number, days.date, max(0, min(sessions.practiceSec, days.practiceSec - (
      SELECT total(practiceSec) FROM sessions AS own WHERE own.date = days.date
    )))
    FROM sessions JOIN days ON days.date = (SELECT max(date) FROM swings WHERE sessionNumber = number)
    WHERE days.date > sessions.date;
  INSERT INTO practice
    SELECT number, date, practiceSec - (SELECT total(seconds) FROM practice WHERE sessionNumber = number)
    FROM sessions;

  DROP TABLE records;
  DROP TABLE dayStrokes;
  CREATE TABLE dayStrokes (
    date TEXT NOT NULL,
    sport TEXT NOT NULL,
    stroke TEXT NOT NULL,
    swings INTEGER NOT NULL,
    saturated INTEGER NOT NULL,
    sumMs REAL NOT NULL,
    sumOfSquares REAL NOT NULL,
    topFiveMs REAL NOT NULL,
    bestMs REAL NOT NULL,
    bestSaturated INTEGER NOT NULL,
    namedBestMs REAL,
    namedBestSaturated INTEGER NOT NULL,
    topspin INTEGER NOT NULL,
    flat INTEGER NOT NULL,
    slice INTEGER NOT NULL
  );
  INSERT INTO dayStrokes
    SELECT date, sport, stroke, count(*) AS swings, max(saturated) AS saturated,
           sum(headSpeedMs) AS sumMs, sum(headSpeedMs * headSpeedMs) AS sumOfSquares,
           avg(headSpeedMs) FILTER (WHERE place <= 5) AS topFiveMs,
           max(headSpeedMs) AS bestMs,
           max(saturated) FILTER (WHERE place = 1) AS bestSaturated,
           max(headSpeedMs) FILTER (WHERE isNamed) AS namedBestMs,
           max(headSpeedMs) FILTER (WHERE isNamed AND saturated)
             IS max(headSpeedMs) FILTER (WHERE isNamed) AS namedBestSaturated,
           total(spin = 'topspin') AS topspin, total(spin = 'flat') AS flat, total(spin = 'slice') AS slice
    FROM (
      SELECT date, sport, stroke, headSpeedMs, saturated, spin,
             row_number() OVER (PARTITION BY date, sport, stroke ORDER BY headSpeedMs DESC) AS place,
             measuredStroke IS NOT NULL AND (
               stroke IN (measuredStroke, 'volley', 'dink') OR (stroke = 'serve' AND sport <> 'tennis')
             ) AS isNamed
      FROM swings
    )
    GROUP BY date, sport, stroke;
  CREATE UNIQUE INDEX dayStrokesByDate ON dayStrokes (date, sport, stroke);
  CREATE INDEX dayStrokesByStroke ON dayStrokes (sport, stroke, date);
  CREATE INDEX sportRecords ON dayStrokes (sport, bestMs DESC, date);
  CREATE INDEX strokeRecords ON dayStrokes (sport, stroke, namedBestMs DESC, date);

  -- These two have rows only in a backup.
  CREATE TABLE backupSettings (savedAt INTEGER NOT NULL, settings TEXT NOT NULL);
  CREATE TABLE backupSounds (fileName TEXT PRIMARY KEY, bytes BLOB NOT NULL)
`;
