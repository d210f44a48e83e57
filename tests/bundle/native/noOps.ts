import { noop } from 'es-toolkit';

/** Names each function, so that a call of any other one still throws. */
export function createNoOps(...functionNames: string[]): Record<string, () => void> {
  return Object.fromEntries(functionNames.map((name) => [name, noop]));
}

export const LISTENER_NO_OPS = createNoOps('addListener', 'removeListeners');

/** Returns an asynchronous function that does nothing but resolve to `value`. */
export function resolveTo<const Value>(value: Value): () => Promise<Value> {
  return () => Promise.resolve(value);
}
