import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import type { KeyValueService } from '@/services/KeyValueService';

/**
 * Keeps the records in one JSON file beside the workspace, so that every browser shows the same
 * projects. The calls are synchronous to apply writes in call order, as AsyncStorage does.
 */
export function createHostKeyValueService(filePath: string): KeyValueService {
  function readItems(): Map<string, string> {
    const json = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '{}';
    return new Map(Object.entries(JSON.parse(json) as Record<string, string>));
  }

  function updateItems(applyChange: (items: Map<string, string>) => void): Promise<void> {
    const items = readItems();
    applyChange(items);
    mkdirSync(dirname(filePath), { recursive: true });
    writeFileSync(`${filePath}.tmp`, JSON.stringify(Object.fromEntries(items), null, 2));
    renameSync(`${filePath}.tmp`, filePath);
    return Promise.resolve();
  }

  return {
    getAllKeys: () => Promise.resolve([...readItems().keys()]),
    getItem: (key) => Promise.resolve(readItems().get(key) ?? null),
    setItem: (key, value) => updateItems((items) => items.set(key, value)),
    removeItem: (key) => updateItems((items) => items.delete(key)),
  };
}
