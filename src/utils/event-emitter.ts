export type Unsubscribe = () => void;

interface EventEmitter<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
}

export function createEventEmitter<Event = void>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      listeners.forEach((listener) => listener(event));
    },
  };
}
