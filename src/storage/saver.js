const RETRY_MS = 2000;

/**
 * `save(task, message)` runs a write that the player cannot repeat, such as a swing's. If it fails,
 * they are told, and it is tried again until it works. So a task must write whatever is current.
 */
export function createSaver(fail) {
  const retries = new Map();

  async function attempt(task) {
    clearTimeout(retries.get(task));
    retries.delete(task);
    const [outcome] = await Promise.allSettled([task()]);
    if (outcome.status === 'rejected' && !retries.has(task)) {
      retries.set(
        task,
        setTimeout(() => attempt(task), RETRY_MS),
      );
    }
    return outcome;
  }

  return async (task, message) => {
    const outcome = await attempt(task);
    if (outcome.status === 'rejected') fail(message, outcome.reason);
  };
}
