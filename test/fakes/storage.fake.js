export function createFakeStorage(disk) {
  const items = new Map();

  return {
    items,
    getItem: async (key) => items.get(key) ?? null,

    async setItem(key, value) {
      disk.write();
      items.set(key, value);
    },
  };
}
