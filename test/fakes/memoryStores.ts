import type { FileStore } from '../../src/platform/fileStore';
import type { Keystore } from '../../src/platform/keystore';
import type { KeyValueStore } from '../../src/platform/keyValueStore';

export function createMemoryFileStore(): FileStore {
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

export function createMemoryKeyValueStore(): KeyValueStore {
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

export function createMemoryKeystore(): Keystore {
  let storedKey: Uint8Array | null = null;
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
