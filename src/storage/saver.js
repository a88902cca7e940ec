import { FAILURES } from '../constants/failures.constants';
import { createQueue } from '../helpers/async.helper';

const RETRY_MS = 2000;

/**
 * `save(subject, write)` is for a write that the player cannot repeat, such as a swing's. It is
 * tried until it works, and only then resolves. Later writes of its subject wait their turn.
 */
export function createSaver(fail) {
  const queues = {};

  async function keepTrying(subject, write) {
    for (let tries = 1; ; tries += 1) {
      try {
        return await write();
      } catch (error) {
        if (tries === 1) fail(FAILURES[subject], error);
        await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
      }
    }
  }

  return (subject, write) => {
    queues[subject] ??= createQueue();
    return queues[subject](() => keepTrying(subject, write));
  };
}
