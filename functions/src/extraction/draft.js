// A draft is what one reader found about one booking, before zones and validation are applied.
// A moment is `{ date, time, timeZone }`, with the wall-clock date and time as printed.

const EMPTY_DETAILS = {
  flight: {
    airline: null,
    flightNumber: null,
    fromIata: null,
    toIata: null,
    seats: [],
    baggage: null,
  },
  hotel: { name: null, address: null },
  train: {
    operator: null,
    trainNumber: null,
    fromStation: null,
    toStation: null,
    coach: null,
    seats: [],
  },
  car: { company: null, pickupPlace: null, dropoffPlace: null },
};

const EMPTY_MOMENT = { date: null, time: null, timeZone: null };

function applyDefaults(defaults, values) {
  const definedEntries = Object.entries(values ?? {}).filter(
    ([, value]) => value !== undefined && value !== null && value !== '',
  );
  return { ...structuredClone(defaults), ...Object.fromEntries(definedEntries) };
}

/**
 * Returns a draft of `type` with a default for every field that `fields` lacks. For a hotel,
 * `start` and `end` are check-in and check-out. An `end` with a time but no date is inferred later.
 */
export function createDraft(type, { start, end, details, ...fields } = {}) {
  const defaults = {
    confirmationCode: null,
    travelers: [],
    isCancelled: false,
    barcodes: [],
    doubtfulFields: [],
    locationHints: [],
  };
  return {
    ...applyDefaults(defaults, fields),
    type,
    start: applyDefaults(EMPTY_MOMENT, start),
    end: applyDefaults(EMPTY_MOMENT, end),
    details: applyDefaults(EMPTY_DETAILS[type], details),
  };
}

/** The names under which a draft's `start` and `end` appear in `doubtfulFields`. */
export function getMomentFieldNames(type) {
  return type === 'hotel'
    ? { start: 'checkIn', end: 'checkOut' }
    : { start: 'startAt', end: 'endAt' };
}

export function markDoubtful(draft, ...fields) {
  return { ...draft, doubtfulFields: [...new Set([...draft.doubtfulFields, ...fields])] };
}
