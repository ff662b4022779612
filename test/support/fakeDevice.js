import { randomUUID } from 'node:crypto';

/** The part of AsyncStorage that the app uses, in memory. Writes fail past `capacity` characters. */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  const storage = {
    valuesByKey,
    capacity: Infinity,
    getItem: async (key) => valuesByKey.get(key) ?? null,
    getAllKeys: async () => [...valuesByKey.keys()],
    removeItem: async (key) => valuesByKey.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
    getSize: () => [...valuesByKey.values()].reduce((size, value) => size + value.length, 0),
    async setItem(key, value) {
      const newSize = storage.getSize() - (valuesByKey.get(key)?.length ?? 0) + value.length;
      if (newSize > storage.capacity) throw new Error('database or disk is full');
      valuesByKey.set(key, value);
    },
  };
  return storage;
}

/** The `device` adapter, with a network switch and a clock that a test controls. */
export function createFakeDevice({ isConnected = true, clockErrorMs = 0 } = {}) {
  const networkListeners = new Set();
  const device = {
    isConnected,
    clockErrorMs,
    storage: createMemoryStorage(),
    createId: randomUUID,
    getDeviceTime: () => Date.now() + device.clockErrorMs,
    subscribeToForeground: () => () => {},
    subscribeToNetwork(onChange) {
      networkListeners.add(onChange);
      onChange(device.isConnected);
      return () => networkListeners.delete(onChange);
    },
    setConnected(nextIsConnected) {
      device.isConnected = nextIsConnected;
      networkListeners.forEach((onChange) => onChange(nextIsConnected));
    },
  };
  return device;
}
