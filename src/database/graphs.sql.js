import { speedsOf } from '../domain/swing/speed';
import { sql } from './sql';

// Graphs read the daily totals of the period in view, and never the swings themselves.

/** Swings and time practised, with a row for each of the period's buckets. */
export const selectVolume = (db, { buckets }) =>
  db.all(sql`
    SELECT total(swings) AS swings, total(practiceSec) AS practiceSec
    FROM json_each(${JSON.stringify(buckets)}) AS bucket
    LEFT JOIN days ON date BETWEEN bucket.value ->> 'from' AND bucket.value ->> 'to'
    GROUP BY bucket.key ORDER BY bucket.key`);

/** One sport's `{ best, average }` speeds for each bucket, or null where it has no swings. */
export async function selectSpeedTrend(db, { buckets }, sport) {
  const rows = await db.all(sql`
    SELECT sum(headSpeedSumMs) / sum(swings) AS averageMps,
           max(bestHeadSpeedMs) AS bestMps,
           max(bestHeadSpeedMs) FILTER (WHERE saturated) AS bestSaturatedMps
    FROM json_each(${JSON.stringify(buckets)}) AS bucket
    LEFT JOIN dayStrokes
      ON date BETWEEN bucket.value ->> 'from' AND bucket.value ->> 'to' AND sport = ${sport}
    GROUP BY bucket.key ORDER BY bucket.key`);

  return rows.map(({ averageMps, bestMps, bestSaturatedMps }) => {
    if (bestMps === null) return null;
    return {
      best: speedsOf(bestMps, sport, bestSaturatedMps === bestMps),
      average: speedsOf(averageMps, sport, bestSaturatedMps !== null),
    };
  });
}

export const selectStrokeMix = (db, { from, to }) =>
  db.all(sql`
    SELECT stroke, sum(swings) AS swings FROM dayStrokes
    WHERE date BETWEEN ${from} AND ${to} GROUP BY stroke ORDER BY swings DESC, stroke`);
