import { ANY_STROKE } from '../domain/progress/records';
import { speedsOf } from '../domain/swing/speed';
import { sql, when } from './sql';

// Graphs read the daily totals of the period in view, and never the swings themselves.

/** Swings and time practised, with a row for each of the period's buckets. */
export const selectVolume = (db, { buckets }) =>
  db.all(sql`
    SELECT total(swings) AS swings, total(practiceSec) AS practiceSec
    FROM json_each(${JSON.stringify(buckets)}) AS bucket
    LEFT JOIN days ON date BETWEEN bucket.value ->> 'from' AND bucket.value ->> 'to'
    GROUP BY bucket.key ORDER BY bucket.key`);

const trendRows = (db, { buckets }, { sport, stroke }, columns) =>
  db.all(sql`
    SELECT ${columns} FROM json_each(${JSON.stringify(buckets)}) AS bucket
    LEFT JOIN dayStrokes INDEXED BY dayStrokesByDate
      ON date BETWEEN bucket.value ->> 'from' AND bucket.value ->> 'to'
      AND sport = ${sport} AND ${when(stroke !== ANY_STROKE, sql`stroke = ${stroke}`)}
    GROUP BY bucket.key ORDER BY bucket.key`);

/** Each bucket's `{ best, average, topFive }` speeds, or null where it has no such swings. */
export async function selectSpeedTrend(db, period, filter) {
  const rows = await trendRows(
    db,
    period,
    filter,
    sql`sum(sumMs) / sum(swings) AS averageMps, avg(topFiveMs) AS topFiveMps,
        max(saturated) AS saturated, max(bestMs) AS bestMps,
        max(bestMs) FILTER (WHERE bestSaturated) AS bestSaturatedMps`,
  );

  return rows.map(({ averageMps, topFiveMps, saturated, bestMps, bestSaturatedMps }) => {
    if (bestMps === null) return null;
    return {
      best: speedsOf(bestMps, filter.sport, bestSaturatedMps === bestMps),
      average: speedsOf(averageMps, filter.sport, saturated === 1),
      topFive: speedsOf(topFiveMps, filter.sport, saturated === 1),
    };
  });
}

export const selectSpinTrend = (db, period, filter) =>
  trendRows(
    db,
    period,
    filter,
    sql`total(topspin) AS topspin, total(flat) AS flat, total(slice) AS slice`,
  );

/** The last fortnight's worth of days on which a stroke was played, oldest first. */
export async function selectStrokeDays(db, { sport, stroke, today }) {
  const rows = await db.all(sql`
    SELECT date, swings, saturated, sumMs AS sumMps, sumOfSquares, topFiveMs AS topFiveMps
    FROM dayStrokes WHERE sport = ${sport} AND stroke = ${stroke} AND date <= ${today}
    ORDER BY date DESC LIMIT 14`);
  return rows
    .reverse()
    .map((day) => ({ ...day, figure: speedsOf(day.topFiveMps, sport, day.saturated === 1) }));
}

export const selectStrokeMix = (db, { from, to }) =>
  db.all(sql`
    SELECT stroke, sum(swings) AS swings FROM dayStrokes
    WHERE date BETWEEN ${from} AND ${to} GROUP BY stroke ORDER BY swings DESC, stroke`);
