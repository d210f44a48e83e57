import { sumBy } from 'es-toolkit';

import { forEachInSlices } from './timeSlices';

/** Lists stored end to end. List `i` is `values[offsets[i]]` up to `values[offsets[i + 1]]`. */
export interface PackedLists<Values> {
  offsets: Uint32Array;
  values: Values;
}

export async function packLists<Values extends Uint8Array | Uint16Array | Uint32Array>(
  ValuesType: new (length: number) => Values,
  lists: readonly ArrayLike<number>[],
): Promise<PackedLists<Values>> {
  const offsets = new Uint32Array(lists.length + 1);
  const values = new ValuesType(sumBy(lists, ({ length }) => length));
  let offset = 0;
  await forEachInSlices(lists.entries(), ([index, list]) => {
    values.set(list, offset);
    offset += list.length;
    offsets[index + 1] = offset;
  });
  return { offsets, values };
}
