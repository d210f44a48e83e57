import { types } from 'node:util';
import { constants, createContext, runInContext } from 'node:vm';

import { isPlainObject, mapValues } from 'es-toolkit';

import MISSING_BUILT_INS from '../missingBuiltIns.json';

/** V8 does not let a program delete a well-known symbol, so only ESLint guards those. */
const DELETED_BUILT_INS = MISSING_BUILT_INS.filter((path) => !path.startsWith('Symbol.'));

/** The global object of a V8 context. */
export type Realm = typeof globalThis;

/** Creates a context with `globals` and the built-ins of Hermes. It has nothing of Node.js. */
export function createRealm(globals: object = {}): Realm {
  const realm = createContext(constants.DONT_CONTEXTIFY) as Realm;
  const deletions = DELETED_BUILT_INS.map((path) => `delete ${path};`).join('');
  runInContext(`{ const TypedArray = Object.getPrototypeOf(Uint8Array); ${deletions} }`, realm);
  class RealmTextEncoder extends TextEncoder {
    override encode(text?: string) {
      return new realm.Uint8Array(super.encode(text));
    }
  }
  return Object.assign(realm, { TextEncoder: RealmTextEncoder, atob, btoa }, globals);
}

/** Rebuilds data from the constructors of `realm`, so that `instanceof` works there. */
export function copyIntoRealm(realm: Realm, value: unknown): unknown {
  const copyValue = (member: unknown) => copyIntoRealm(realm, member);
  if (Array.isArray(value)) return realm.Array.from(value, copyValue);
  if (types.isUint8Array(value)) return new realm.Uint8Array(value);
  if (isPlainObject(value)) return Object.assign(new realm.Object(), mapValues(value, copyValue));
  return value;
}
