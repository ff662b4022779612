import { createStore } from 'zustand/vanilla';
import {
  subscribeToEmbassies,
  subscribeToEmergencyInfo,
} from '../services/emergencyCorrections.js';
import { createDeviceCache } from '../services/persistence.js';

const LAST_COUNTRY = 'emergencyCountry';
const CORRECTIONS = 'emergencyCorrections';

/** The key in `correctionsByKey` of a country's numbers or, with `nationality`, of its embassies. */
export function getCorrectionKey(countryIso2, nationality) {
  return nationality ? `${countryIso2}/${nationality}` : countryIso2;
}

/**
 * The country last shown on the Emergency screen, and the corrections fetched so far. The country
 * can come from the user's location, so it is stored for the device and not under their id.
 */
export function createEmergencyStore({ firebase, storage, cache }) {
  const deviceCache = createDeviceCache(storage);

  return createStore((set, get) => {
    function saveCorrections(key, entries) {
      const { [key]: previousEntries, ...correctionsByKey } = get().correctionsByKey;
      if (entries.length > 0) correctionsByKey[key] = entries;
      else if (!previousEntries) return;
      set({ correctionsByKey });
      cache.write(CORRECTIONS, correctionsByKey);
    }

    return {
      countryIso2: null,
      correctionsByKey: {},

      async load() {
        set({
          countryIso2: (await deviceCache.read(LAST_COUNTRY)) ?? null,
          correctionsByKey: (await cache.read(CORRECTIONS)) ?? {},
        });
      },

      setCountry(countryIso2) {
        set({ countryIso2 });
        deviceCache.write(LAST_COUNTRY, countryIso2);
      },

      /** Follows the corrections for `getCorrectionKey`'s arguments. Returns the stop function. */
      watchCorrections(countryIso2, nationality) {
        const onData = (entries) =>
          saveCorrections(getCorrectionKey(countryIso2, nationality), entries);
        return nationality
          ? subscribeToEmbassies(firebase, countryIso2, nationality, onData)
          : subscribeToEmergencyInfo(firebase, countryIso2, onData);
      },
    };
  });
}
