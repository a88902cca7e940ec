/** Runs tasks one after another. A failure goes to that task's caller and stops no other. */
export function createQueue() {
  let last = Promise.resolve();

  return (task) => {
    const result = last.then(() => task());
    last = Promise.allSettled([result]);
    return result;
  };
}

/** Settles as `promise` does, or gives `fallback` once `timeoutMs` have passed. */
export function orAfter(promise, timeoutMs, fallback) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(() => resolve(fallback), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
