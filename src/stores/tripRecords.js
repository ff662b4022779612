import { createStore } from 'zustand/vanilla';

const CACHE_WRITE_DELAY_MS = 300;

/**
 * The server's data for each trip, mirrored into the cache. A record is `{ trip, invite }` plus one
 * array per name in TRIP_PART_NAMES; a key is absent until it has loaded.
 */
export function createTripRecords(cache) {
  const store = createStore(() => ({
    recordsById: {},
    errorsById: {},
    memberTripIds: null,
    listError: null,
  }));
  const writeTimersByTripId = new Map();

  const getRecord = (tripId) => store.getState().recordsById[tripId];

  function cancelWrite(tripId) {
    clearTimeout(writeTimersByTripId.get(tripId));
    writeTimersByTripId.delete(tripId);
  }

  async function writeRecord(tripId) {
    cancelWrite(tripId);
    if (getRecord(tripId)?.trip) await cache.writeTrip(getRecord(tripId));
  }

  return {
    store,
    getRecord,
    writeRecord,

    async load() {
      const records = await cache.readTrips();
      store.setState({
        recordsById: Object.fromEntries(records.map((record) => [record.trip.id, record])),
      });
    },

    updateRecord(tripId, parts) {
      store.setState(({ recordsById }) => ({
        recordsById: { ...recordsById, [tripId]: { ...recordsById[tripId], ...parts } },
      }));
      if (writeTimersByTripId.has(tripId)) return;
      writeTimersByTripId.set(
        tripId,
        setTimeout(() => writeRecord(tripId), CACHE_WRITE_DELAY_MS),
      );
    },

    /** Records the latest listener error of one part, or clears it with null. */
    setPartError(tripId, partName, error) {
      const { errorsById } = store.getState();
      if (!error && !errorsById[tripId]?.[partName]) return;
      store.setState({
        errorsById: { ...errorsById, [tripId]: { ...errorsById[tripId], [partName]: error } },
      });
    },

    removeRecord(tripId) {
      cancelWrite(tripId);
      const { [tripId]: removedRecord, ...recordsById } = store.getState().recordsById;
      store.setState({ recordsById });
      return cache.removeTrip(tripId);
    },

    cancelWrites: () => [...writeTimersByTripId.keys()].forEach(cancelWrite),
  };
}
