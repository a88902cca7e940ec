const METER_INTERVAL_MS = 25;
const ROOM_DB = -52;
const CLAP_DB = -6;
const CLAP_MS = 150;

/** A recorder that hears one clap, with the files that it writes. `uriOf` names each file. */
export function createFakeMicrophone(uriOf = (name) => `file:///${name}`) {
  const room = { isPermitted: true, isBroken: false, clapAtMs: 600 };
  const files = new Map();
  let takes = 0;

  function write(name, bytes = new TextEncoder().encode(name)) {
    files.set(uriOf(name), bytes);
    return uriOf(name);
  }

  async function record({ maxMs, signal, onLevel }) {
    if (!room.isPermitted) throw new Error('RECORD_AUDIO permission has not been granted');
    let tMs = 0;
    let meter;
    await new Promise((resolve) => {
      meter = setInterval(() => {
        tMs += METER_INTERVAL_MS;
        const hearsClap =
          room.clapAtMs !== null && tMs > room.clapAtMs && tMs <= room.clapAtMs + CLAP_MS;
        onLevel({ tMs, db: hearsClap ? CLAP_DB : ROOM_DB });
        if (tMs >= maxMs || signal.aborted) resolve();
      }, METER_INTERVAL_MS);
    });
    clearInterval(meter);
    if (room.isBroken) throw new Error('stop failed.');
    takes += 1;
    return write(`cache/take-${takes}.m4a`);
  }

  return {
    room,
    files,
    recorder: { requestPermission: async () => room.isPermitted, record },
    soundFiles: {
      async keep(uri) {
        if (!files.has(uri)) throw new Error('The source file does not exist');
        const fileName = uri.split('/').at(-1);
        write(`documents/${fileName}`);
        return fileName;
      },
      uriOf: (fileName) =>
        [...files.keys()].find((uri) => uri === uriOf(`documents/${fileName}`)) ?? null,
      read: async (fileName) => files.get(uriOf(`documents/${fileName}`)),
      write: (fileName, bytes) => write(`documents/${fileName}`, bytes),
      removeAll: () => files.clear(),
      remove: (uri) => files.delete(uri),
    },
  };
}
