// The only module that reads or writes device storage. See docs/offline.md for the stored format.
import { isPastTrip } from '../../functions/domain/trips.js';
import { getDeviceDate } from '../utils/clock.js';
import { ServiceError } from './serviceError.js';

const FORMAT_VERSION = 1;

/** Returns undefined for a missing or corrupt entry, which then counts as never stored. */
async function readValue(storage, key) {
  try {
    const entry = JSON.parse(await storage.getItem(key));
    return entry?.version === FORMAT_VERSION ? entry.value : undefined;
  } catch (error) {
    console.warn(`Ignoring unreadable storage key ${key}: ${error.message}`);
    return undefined;
  }
}

/** Removes `evictableKeys` one at a time until the write fits. */
async function writeValue(storage, key, value, evictableKeys = []) {
  try {
    await storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));
  } catch (error) {
    const [evictedKey, ...remainingKeys] = evictableKeys;
    if (!evictedKey)
      throw new ServiceError('storage-full', `Cannot write storage key ${key}`, { cause: error });
    await storage.removeItem(evictedKey);
    await writeValue(storage, key, value, remainingKeys);
  }
}

async function listKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readValues(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  return (await Promise.all(keys.map((key) => readValue(storage, key)))).filter(Boolean);
}

/** A failed cache write is logged, not thrown: the server still holds the data. */
function logCacheError(error) {
  console.warn(error.message);
}

/** Values that belong to the device and outlive a session, such as a pending invite. */
export function createDeviceCache(storage) {
  return {
    read: (name) => readValue(storage, `fellowfare/device/${name}`),
    write: (name, value) =>
      writeValue(storage, `fellowfare/device/${name}`, value).catch(logCacheError),
  };
}

/** One user's trips, queued mutations and named values. */
export function createUserCache(storage, userId) {
  const prefix = `fellowfare/users/${userId}/`;
  const cachedTripsById = new Map();
  const getTripKey = (tripId) => `${prefix}trips/${tripId}`;
  const getMutationKey = (mutationId) => `${prefix}mutations/${mutationId}`;

  function listTripKeysOldestFirst(isEvictable) {
    return [...cachedTripsById.values()]
      .filter(isEvictable)
      .sort((first, second) => (first.endDate ?? '9999').localeCompare(second.endDate ?? '9999'))
      .map((trip) => getTripKey(trip.id));
  }

  function writeCachedValue(key, value) {
    const pastTripKeys = listTripKeysOldestFirst((trip) => isPastTrip(trip, getDeviceDate()));
    return writeValue(storage, key, value, pastTripKeys).catch(logCacheError);
  }

  return {
    read: (name) => readValue(storage, `${prefix}values/${name}`),
    write: (name, value) => writeCachedValue(`${prefix}values/${name}`, value),

    async readTrips() {
      const records = await readValues(storage, getTripKey(''));
      for (const { trip } of records) cachedTripsById.set(trip.id, trip);
      return records;
    },
    writeTrip(record) {
      cachedTripsById.set(record.trip.id, record.trip);
      return writeCachedValue(getTripKey(record.trip.id), record);
    },
    removeTrip(tripId) {
      cachedTripsById.delete(tripId);
      return storage.removeItem(getTripKey(tripId));
    },

    readMutations: () => readValues(storage, getMutationKey('')),
    /** A mutation exists nowhere else, so it may evict any trip, and a failure is thrown. */
    writeMutation: (mutation) =>
      writeValue(
        storage,
        getMutationKey(mutation.id),
        mutation,
        listTripKeysOldestFirst(() => true),
      ),
    removeMutation: (mutationId) => storage.removeItem(getMutationKey(mutationId)),

    erase: async () => storage.multiRemove(await listKeys(storage, prefix)),
  };
}
