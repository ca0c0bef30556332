export type Unsubscribe = () => void;

interface Emitter<Event> {
  addListener(listener: (event: Event) => void): Unsubscribe;
  emitEvent(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent(event) {
      [...listeners].forEach((listener) => listener(event));
    },
  };
}

/** Returns a function that ends all `subscriptions`. An undefined entry is skipped. */
export function combineSubscriptions(subscriptions: (Unsubscribe | undefined)[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}

/** Keeps the latest event that is emitted without a listener, and passes it to the next listener. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvent: Event | undefined;

  function emitEvent(event: Event): void {
    bufferedEvent = listeners.size === 0 ? event : undefined;
    [...listeners].forEach((listener) => listener(event));
  }

  return {
    emitEvent,
    addListener(listener) {
      listeners.add(listener);
      if (bufferedEvent !== undefined) emitEvent(bufferedEvent);
      return () => listeners.delete(listener);
    },
  };
}
