/** An unsubscribe or cancel function, or an object with `dispose`. Either may return a promise. */
export type Disposable = (() => unknown) | { dispose: () => unknown };

/** Owns subscriptions, timers and child objects, and releases them together, the newest first. */
export interface DisposableStore {
  /** After `dispose`, this releases `disposables` at once. */
  add: (...disposables: Disposable[]) => void;
  dispose: () => void;
  /** Like `dispose`, and resolves when the asynchronous releases have finished. */
  disposeAsync: () => Promise<void>;
}

export function createDisposableStore(...initialDisposables: Disposable[]): DisposableStore {
  const disposables = [...initialDisposables];
  const results: unknown[] = [];
  let isDisposed = false;

  function dispose(): void {
    isDisposed = true;
    for (const disposable of disposables.splice(0).reverse()) {
      results.push(typeof disposable === 'function' ? disposable() : disposable.dispose());
    }
  }

  return {
    add(...addedDisposables) {
      disposables.push(...addedDisposables);
      if (isDisposed) dispose();
    },
    dispose,
    async disposeAsync() {
      dispose();
      await Promise.all(results);
    },
  };
}
