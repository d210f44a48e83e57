import { inspect } from 'node:util';

import { mapValues, memoize, zip } from 'es-toolkit';

import type { Realm } from '../engine/Realm';

/** A realm with the functions that react-native-worklets defines for its native code. */
export type WorkletRealm = Realm & {
  __valueUnpacker: (data: unknown) => unknown;
  __remoteFunctionUnpacker: () => object;
  __synchronizableUnpacker: (reference: Reference) => unknown;
  __shareableHostUnpacker: (initialValue: unknown, decorateHost: unknown) => object;
  __callMicrotasks: () => void;
};

/** The opaque handle of a value that can move between the app's realm and the UI realm. */
export type Reference = object;

type Deserialize = (realm: WorkletRealm) => unknown;

/** The part of `__workletsModuleProxy` that copies values between `appRealm` and the UI realm. */
export function createSerializer(appRealm: Realm) {
  const deserializers = new WeakMap<Reference, Deserialize>();
  const synchronizableCells = new WeakMap<Reference, { value: Reference }>();

  function readReference(reference: Reference, realm: WorkletRealm) {
    const deserialize = deserializers.get(reference);
    if (deserialize === undefined)
      throw new Error(`Not serialized: reference=${inspect(reference)}`);
    return deserialize(realm);
  }

  function createReference(deserialize: Deserialize, isRetained = false): Reference {
    const reference = { __serializableRef: true };
    deserializers.set(reference, isRetained ? memoize(deserialize) : deserialize);
    return reference;
  }

  /** The array can be sparse. */
  function readArray(elements: (Reference | undefined)[], realm: WorkletRealm) {
    return realm.Array.from(elements, (element) => element && readReference(element, realm));
  }

  function readObject(members: Record<string, Reference>, realm: WorkletRealm) {
    return Object.assign(
      new realm.Object(),
      mapValues(members, (member) => readReference(member, realm)),
    );
  }

  function serializeWorklet(members: Record<string, Reference>) {
    return createReference((realm) => realm.__valueUnpacker(readObject(members, realm)), true);
  }

  function serializeObject(members: Record<string, Reference>, isRetained = false) {
    return createReference((realm) => readObject(members, realm), isRetained);
  }

  /** For a value of the app's realm that has a different counterpart in the UI realm. */
  function serializePair(
    getAppValue: () => unknown,
    createUiValue: (realm: WorkletRealm) => object,
  ) {
    const reference = createReference((realm) => {
      if (realm === appRealm) return getAppValue();
      const uiValue = createUiValue(realm);
      deserializers.set(uiValue, deserializers.get(reference)!);
      return uiValue;
    }, true);
    return reference;
  }

  function serializeCell(cell: { value: Reference }): Reference {
    const reference = createReference((realm) =>
      realm.__synchronizableUnpacker(serializeCell(cell)),
    );
    synchronizableCells.set(reference, cell);
    return reference;
  }

  const serializeByIdentity = (value: unknown) => createReference(() => value);

  return {
    readReference,
    getCell: (synchronizable: Reference) => synchronizableCells.get(synchronizable)!,
    factories: {
      createSerializableUndefined: () => serializeByIdentity(undefined),
      createSerializableNull: () => serializeByIdentity(null),
      createSerializableBoolean: serializeByIdentity,
      createSerializableNumber: serializeByIdentity,
      createSerializableString: serializeByIdentity,
      createSerializableHostObject: serializeByIdentity,
      createSerializableObject: serializeObject,
      createSerializableLEGACY: (members: Record<string, Reference>, source: object) =>
        deserializers.has(source) ? source : serializeObject(members),
      createSerializableArray: (elements: Reference[], isRetained = false) =>
        createReference((realm) => readArray(elements, realm), isRetained),
      createSerializableSet: (elements: Reference[]) =>
        createReference((realm) => new realm.Set(readArray(elements, realm))),
      createSerializableMap: (keys: Reference[], values: Reference[]) =>
        createReference(
          (realm) => new realm.Map(zip(readArray(keys, realm), readArray(values, realm))),
        ),
      createSerializableRegExp: (pattern: string, flags: string) =>
        createReference((realm) => new realm.RegExp(pattern, flags)),
      createSerializableWorklet: serializeWorklet,
      createSerializableInitializer: serializeWorklet,
      createSerializableNonWorkletFunction: (appFunction: unknown) =>
        serializePair(
          () => appFunction,
          (realm) => realm.__remoteFunctionUnpacker(),
        ),
      createSynchronizable: (value: Reference) => serializeCell({ value }),
      createShareable(_hostId: number, value: Reference, _isEager: boolean, decorator: Reference) {
        const guest: Reference = serializePair(
          () => guest,
          (realm) =>
            realm.__shareableHostUnpacker(
              readReference(value, realm),
              readReference(decorator, realm),
            ),
        );
        return guest;
      },
    },
  };
}
