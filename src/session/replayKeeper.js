import { insertReplay } from '../database/replays.sql';
import { recordMotion } from '../domain/replay/recordMotion';
import { replayNameOf } from '../helpers/format.helper';

/** Holds the clip of the session's fastest swing of each stroke, and saves one as a replay. */
export function createReplayKeeper(core, { settings, demo, onSaved }) {
  const takes = new Map();

  async function save({ swing, clip }) {
    const replay = {
      ...swing,
      ...recordMotion(clip, { ...swing.timing, rangeRadS: core.services.gyroscope.rangeRadS() }),
      name: replayNameOf(swing),
      hand: settings.hand,
      createdAt: swing.at,
    };
    await core.save('swings', () => core.database.write((db) => insertReplay(db, replay)));
    demo.spend('replaysLeft');
    onSaved(replay.id);
  }

  return {
    add({ swing, clip }) {
      const held = takes.get(swing.stroke);
      if (!held || swing.headSpeedMps > held.swing.headSpeedMps) {
        takes.set(swing.stroke, { swing, clip });
      }
    },

    /** The replay takes the id of its swing. */
    save: (stroke) => save(takes.get(stroke)),
  };
}
