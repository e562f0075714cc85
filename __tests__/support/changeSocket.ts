export function createFakeChangeSocket() {
  const listeners = new Set<() => void>();

  return {
    subscribe(_token: string, listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitChanged: () => listeners.forEach((listener) => listener()),
  };
}
