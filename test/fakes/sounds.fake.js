import { TONES } from '../../src/domain/sound/sounds';

/** As on a phone, a clip sounds only while it is loaded. Ids in `damaged` fail to load. */
export function createFakeSounds() {
  const pools = new Set();
  const damaged = new Set();
  const played = [];
  const playedIds = () => played.map((clip) => clip.id);

  function createPool() {
    let loaded = [];
    const pool = {
      async load(clips) {
        loaded = await Promise.resolve(clips.filter(({ id }) => !damaged.has(id)));
        if (loaded.length < clips.length) throw new Error('Source error');
      },
      play(clip) {
        if (pools.has(pool) && loaded.some(({ id }) => id === clip.id)) played.push(clip);
      },
      release: () => pools.delete(pool),
    };
    pools.add(pool);
    return pool;
  }

  return {
    createPool,
    damaged,
    played,
    hits: () => playedIds().filter((id) => !(id in TONES)),
    tones: () => playedIds().filter((id) => id in TONES),
    openPoolCount: () => pools.size,
  };
}
