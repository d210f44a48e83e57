export type Unsubscribe = () => void;

export interface Emitter<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emitEvent: (event: Event) => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
