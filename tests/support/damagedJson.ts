import { flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';

/** The JSON text of `sample`, with one of its leaves removed or replaced by any JSON value. */
export function createDamagedJsonArbitrary(sample: object) {
  const leafPaths = fc.constantFrom(...Object.keys(flattenObject(sample)));
  const values = fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined });
  return fc.tuple(leafPaths, values).map(([leafPath, value]) => {
    const copy = JSON.parse(JSON.stringify(sample)) as object;
    return JSON.stringify(set(copy, leafPath, value));
  });
}
