import { noop } from 'es-toolkit';
import { z } from 'zod';

import { createId } from '@/lib/createId';
import type { KeyValueService } from '@/services/KeyValueService';

const FORMAT_VERSION = 1;
const QUARANTINE_KEY_PREFIX = 'quarantine/';

/** Records of one type, each stored as JSON under the key `<collection name>/<id>`. */
export interface RecordCollection<Data> {
  readRecord: (id: string) => Promise<Data | null>;
  /** Reads the records whose id starts with `idPrefix`. Each is one call into native code. */
  readAllRecords: (idPrefix?: string) => Promise<Data[]>;
  writeRecord: (id: string, data: Data) => Promise<void>;
  deleteRecord: (id: string) => Promise<void>;
}

/** A record that fails to parse reads as missing, and moves to a key that nothing overwrites. */
export function createRecordCollection<Data>(
  keyValue: KeyValueService,
  collectionName: string,
  dataSchema: z.ZodType<Data>,
): RecordCollection<Data> {
  const keyPrefix = `${collectionName}/`;
  const recordSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: dataSchema });
  /** Invalid records that are still under their own key, as on a full disk. */
  const invalidJsonByKey = new Map<string, string>();

  async function quarantineRecord(key: string, json: string): Promise<void> {
    invalidJsonByKey.set(key, json);
    await keyValue.setItem(`${QUARANTINE_KEY_PREFIX}${key}/${createId()}`, json);
    await keyValue.removeItem(key);
    invalidJsonByKey.delete(key);
  }

  async function readKey(key: string): Promise<Data | null> {
    const json = await keyValue.getItem(key);
    if (json === null) return null;
    try {
      return recordSchema.parse(JSON.parse(json)).data;
    } catch {
      await quarantineRecord(key, json).catch(noop);
      return null;
    }
  }

  return {
    readRecord: (id) => readKey(keyPrefix + id),
    async readAllRecords(idPrefix = '') {
      const keys = (await keyValue.getAllKeys()).filter((key) =>
        key.startsWith(keyPrefix + idPrefix),
      );
      const records = await Promise.all(keys.map(readKey));
      return records.filter((record) => record !== null);
    },
    async writeRecord(id, data) {
      const record = recordSchema.parse({ formatVersion: FORMAT_VERSION, data });
      const key = keyPrefix + id;
      const invalidJson = invalidJsonByKey.get(key);
      if (invalidJson !== undefined) await quarantineRecord(key, invalidJson);
      await keyValue.setItem(key, JSON.stringify(record));
    },
    deleteRecord: (id) => keyValue.removeItem(keyPrefix + id),
  };
}
