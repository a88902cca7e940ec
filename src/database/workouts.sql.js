import { PAGE_SIZE, sql } from './sql';

/** The player's own workouts for a sport, newest first. */
export async function selectWorkoutPage(db, after, sport) {
  const rows = await db.all(sql`
    SELECT number, id, name, sport, (
      SELECT json_group_array(
        json_object('id', id, 'stroke', stroke, 'effort', effort, 'type', type, 'target', target,
                    'restSec', restSec)
        ORDER BY position
      ) FROM workoutBlocks WHERE workoutId = workouts.id
    ) AS blocks
    FROM workouts WHERE sport = ${sport} AND number < ${after.number}
    ORDER BY number DESC LIMIT ${PAGE_SIZE}`);

  return rows.map((row) => ({
    ...row,
    kind: 'custom',
    builtIn: false,
    blocks: JSON.parse(row.blocks),
  }));
}

export async function saveWorkout(db, { id, name, sport, blocks }) {
  await db.run(sql`
    INSERT INTO workouts (id, name, sport) VALUES (${id}, ${name}, ${sport})
    ON CONFLICT (id) DO UPDATE SET name = excluded.name, sport = excluded.sport`);
  await db.run(sql`DELETE FROM workoutBlocks WHERE workoutId = ${id}`);
  for (const [position, block] of blocks.entries()) {
    await db.run(sql`
      INSERT INTO workoutBlocks (id, workoutId, position, stroke, effort, type, target, restSec)
      VALUES (${block.id}, ${id}, ${position}, ${block.stroke}, ${block.effort}, ${block.type},
              ${block.target}, ${block.restSec})`);
  }
}

export const deleteWorkout = (db, id) => db.run(sql`DELETE FROM workouts WHERE id = ${id}`);
