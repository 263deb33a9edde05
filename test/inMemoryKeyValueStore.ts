import type { KeyValueStore } from '../src/data/KeyValueStore';

export interface FailureControls {
  failNextWrite(): void;
  failNextRead(): void;
}

type InMemoryKeyValueStore = KeyValueStore & FailureControls;

/** `throwIfRequested` throws once for each request made through `controls`. */
export function createFailureInjector() {
  const requested = new Set<'read' | 'write'>();
  const controls: FailureControls = {
    failNextWrite: () => void requested.add('write'),
    failNextRead: () => void requested.add('read'),
  };
  function throwIfRequested(operation: 'read' | 'write') {
    if (requested.delete(operation)) {
      throw new Error(`injected ${operation} failure`);
    }
  }
  return { controls, throwIfRequested };
}

export function createInMemoryKeyValueStore(): InMemoryKeyValueStore {
  const items = new Map<string, string>();
  const { controls, throwIfRequested } = createFailureInjector();
  return {
    ...controls,
    async getItem(key) {
      throwIfRequested('read');
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      throwIfRequested('write');
      items.set(key, value);
    },
    async removeItem(key) {
      throwIfRequested('write');
      items.delete(key);
    },
  };
}
