import { sql } from './sql';

/** The player's own workouts for a sport, newest first. */
export async function selectWorkouts(db, sport) {
  const rows = await db.all(sql`
    SELECT workouts.id, name, sport, json_group_array(
      json_object('id', blocks.id, 'stroke', stroke, 'type', type, 'target', target,
                  'restSec', restSec)
      ORDER BY position
    ) AS blocks
    FROM workouts JOIN workoutBlocks AS blocks ON workoutId = workouts.id
    WHERE sport = ${sport} GROUP BY number ORDER BY number DESC`);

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
      INSERT INTO workoutBlocks (id, workoutId, position, stroke, type, target, restSec)
      VALUES (${block.id}, ${id}, ${position}, ${block.stroke}, ${block.type}, ${block.target},
              ${block.restSec})`);
  }
}

export const deleteWorkout = (db, id) => db.run(sql`DELETE FROM workouts WHERE id = ${id}`);
