/** The phone's storage, shared by the database and the key-value store, with writes that can fail. */
export function createFakeDisk() {
  let writes = 0;
  let shouldFail = () => false;

  return {
    write() {
      writes += 1;
      if (shouldFail(writes)) throw new Error('database or disk is full');
    },
    writeCount: () => writes,

    /** Fails only the write that comes `number` writes from now, counted from 1. */
    failWrite(number) {
      const failing = writes + number;
      shouldFail = (count) => count === failing;
    },

    setFull(isFull) {
      shouldFail = () => isFull;
    },
  };
}
