import type { KeyValueService } from '@/services/KeyValueService';

export function createFakeKeyValueService(): KeyValueService {
  const items = new Map<string, string>();
  return {
    getAllKeys: () => Promise.resolve([...items.keys()]),
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem(key, value) {
      items.set(key, value);
      return Promise.resolve();
    },
    removeItem(key) {
      items.delete(key);
      return Promise.resolve();
    },
  };
}
