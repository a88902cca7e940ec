import { createQueue } from '../helpers/async.helper';

const RETRY_MS = 2000;

/**
 * `save(subject, write)` is for a write that the player cannot repeat, such as a swing's. It is
 * tried until it works, and only then resolves. Later writes of its subject wait their turn.
 */
export function createSaver({ onFailed, onRecovered }) {
  const queues = {};
  let isStopped = false;

  // Once stopped, the next try never comes: the data that it was meant for has been replaced.
  const nextTry = () =>
    new Promise((resolve) => setTimeout(() => isStopped || resolve(), RETRY_MS));

  async function keepTrying(subject, write) {
    for (let tries = 1; ; tries += 1) {
      try {
        const result = await write();
        if (tries > 1) onRecovered(subject);
        return result;
      } catch (error) {
        onFailed(subject, error);
        await nextTry();
      }
    }
  }

  return {
    save(subject, write) {
      queues[subject] ??= createQueue();
      return queues[subject](() => keepTrying(subject, write));
    },

    stop() {
      isStopped = true;
    },
  };
}
