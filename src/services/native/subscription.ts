/** Removes the listener that an `on…` method added. */
export type Unsubscribe = () => void;

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Keeps the latest event emitted without a listener, for the next subscriber. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  let bufferedEvents: Event[] = [];
  return {
    emit: (event) => {
      bufferedEvents = listeners.size === 0 ? [event] : [];
      listeners.forEach((listener) => listener(event));
    },
    subscribe: (listener) => {
      listeners.add(listener);
      bufferedEvents.splice(0).forEach((event) => listener(event));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
