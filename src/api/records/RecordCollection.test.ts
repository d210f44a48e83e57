import { z } from 'zod';

import { createFakeKeyValueService } from '@dev/fake/fakeKeyValueService';

import { createRecordCollection } from './RecordCollection';

function createFixture() {
  const keyValue = createFakeKeyValueService();
  const records = createRecordCollection(keyValue, 'counter', z.object({ count: z.number() }));
  return { keyValue, records };
}

test('stores a record with its format version', async () => {
  const { keyValue, records } = createFixture();

  await records.writeRecord('a', { count: 1 });

  expect(await keyValue.getItem('counter/a')).toBe('{"formatVersion":1,"data":{"count":1}}');
});

test('lists only the records of its own collection', async () => {
  const { keyValue, records } = createFixture();
  await records.writeRecord('a', { count: 1 });
  await keyValue.setItem('counter-other/b', '{"formatVersion":1,"data":{"count":2}}');

  expect(await records.readAllRecords()).toEqual([{ count: 1 }]);
});

test.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['a field of the wrong type', '{"formatVersion":1,"data":{"count":"1"}}'],
  ['an unknown format version', '{"formatVersion":99,"data":{"count":1}}'],
])('quarantines a record with %s instead of overwriting it', async (_description, json) => {
  const { keyValue, records } = createFixture();
  await keyValue.setItem('counter/a', json);

  expect(await records.readRecord('a')).toBeNull();
  await records.writeRecord('a', { count: 2 });

  const quarantineKey = (await keyValue.getAllKeys()).find((key) => key.startsWith('quarantine/'));
  expect(await keyValue.getItem(quarantineKey!)).toBe(json);
});

test('quarantines an invalid record before the next write when its read could not', async () => {
  const { keyValue, records } = createFixture();
  await keyValue.setItem('counter/a', '{');
  jest.spyOn(keyValue, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await records.readRecord('a');
  await records.writeRecord('a', { count: 2 });

  const quarantineKey = (await keyValue.getAllKeys()).find((key) => key.startsWith('quarantine/'));
  expect(await keyValue.getItem(quarantineKey!)).toBe('{');
});
