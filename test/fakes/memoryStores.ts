export function createMemoryFileStore() {
  const files = new Map();
  return {
    async put(name, content) {
      files.set(name, Uint8Array.from(content));
    },
    get: async name => files.get(name) ?? null,
    async remove(name) {
      files.delete(name);
    },
    list: async () => [...files.keys()],
  };
}

export function createMemoryKeyValueStore() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export function createMemoryKeystore() {
  let storedKey = null;
  return {
    hasKey: async () => storedKey !== null,
    async saveKey(key) {
      storedKey = Uint8Array.from(key);
    },
    loadKey: async () => storedKey && Uint8Array.from(storedKey),
    async removeKey() {
      storedKey = null;
    },
  };
}
