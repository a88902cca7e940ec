export function createEmitter() {
  const listeners = new Set();

  return {
    /** Returns the function that unsubscribes. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
    listenerCount: () => listeners.size,
  };
}
