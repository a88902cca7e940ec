import { ANY_STROKE } from '../domain/progress/records';
import { strokesIn } from '../domain/sports';
import { speedsOf } from '../domain/swing/speed';
import { sql } from './sql';

/** A sport's records, from its daily bests: see domain/progress/records.js. A tie goes to the first. */
export async function selectRecords(db, sport) {
  const rows = [
    await db.first(sql`
      SELECT ${ANY_STROKE} AS key, date, bestMs AS mps, bestSaturated AS saturated
      FROM dayStrokes WHERE sport = ${sport} ORDER BY bestMs DESC, date LIMIT 1`),
  ];
  for (const stroke of strokesIn(sport)) {
    rows.push(
      await db.first(sql`
        SELECT stroke AS key, date, namedBestMs AS mps, namedBestSaturated AS saturated
        FROM dayStrokes WHERE sport = ${sport} AND stroke = ${stroke}
        ORDER BY namedBestMs DESC, date LIMIT 1`),
    );
  }

  return Object.fromEntries(
    rows
      .filter((row) => row?.mps)
      .map(({ key, date, mps, saturated }) => [
        key,
        { date, ...speedsOf(mps, sport, saturated === 1) },
      ]),
  );
}
