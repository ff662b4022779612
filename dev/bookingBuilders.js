// Builds valid bookings from wall-clock times ("2027-05-03T07:20"), for demo data, tests and
// benchmarks. Each option that is a detail field goes into `details`; the rest go on the booking.
import { randomUUID } from 'node:crypto';
import { getAirlineOfFlight } from '../functions/domain/airlines.js';
import { getAirport } from '../functions/domain/airports.js';
import { buildDefaultTitle, getStayTimes } from '../functions/domain/booking.js';
import { partialBookingSchema } from '../functions/domain/bookingSchema.js';
import { toInstant } from '../functions/domain/time.js';

function buildTimes({ startLocal, startTz, endLocal, endTz = startTz }) {
  return {
    startAt: startLocal && toInstant(...startLocal.split('T'), startTz),
    startTz,
    endAt: endLocal && toInstant(...endLocal.split('T'), endTz),
    endTz,
  };
}

function buildBooking(type, options) {
  const title = buildDefaultTitle({ type, details: options });
  const content = partialBookingSchema.parse({ title, ...options, type, details: options });
  const { startLocal, endLocal, timeZone, ...fields } = options;
  const metadata = Object.entries(fields).filter(([field]) => !(field in content.details));
  return {
    id: randomUUID(),
    source: 'manual',
    reviewState: 'confirmed',
    updatedAt: new Date().toISOString(),
    ...Object.fromEntries(metadata),
    ...content,
  };
}

export function buildFlight(overrides = {}) {
  const options = {
    flightNumber: 'TP1351',
    fromIata: 'LHR',
    toIata: 'LIS',
    startLocal: '2027-05-03T07:20',
    endLocal: '2027-05-03T10:00',
    ...overrides,
  };
  const startTz = getAirport(options.fromIata)?.timeZone ?? 'Europe/Lisbon';
  const endTz = getAirport(options.toIata)?.timeZone ?? startTz;
  const airline = getAirlineOfFlight(options.flightNumber ?? '')?.name;
  return buildBooking('flight', {
    airline,
    ...buildTimes({ startTz, endTz, ...options }),
    ...options,
  });
}

export function buildHotel({ timeZone = 'Europe/Lisbon', ...overrides } = {}) {
  const options = {
    name: 'Casa Exemplo',
    checkIn: '2027-05-03',
    checkOut: '2027-05-06',
    ...overrides,
  };
  return buildBooking('hotel', { ...getStayTimes(options, timeZone), ...options });
}

export function buildTrain(overrides = {}) {
  const options = {
    fromStation: 'Lisboa Oriente',
    toStation: 'Porto Campanhã',
    startLocal: '2027-05-06T14:09',
    endLocal: '2027-05-06T16:58',
    startTz: 'Europe/Lisbon',
    ...overrides,
  };
  return buildBooking('train', { ...buildTimes(options), ...options });
}

export function buildCar(overrides = {}) {
  const options = {
    company: 'Exemplo Cars',
    pickupPlace: 'Lisbon Airport',
    dropoffPlace: 'Lisbon Airport',
    startLocal: '2027-05-04T09:00',
    endLocal: '2027-05-05T18:00',
    startTz: 'Europe/Lisbon',
    ...overrides,
  };
  return buildBooking('car', { ...buildTimes(options), ...options });
}

/** The fields of `booking` that its form edits, with `overrides` applied. */
export function getContent(booking, overrides) {
  return partialBookingSchema.parse({ ...booking, ...overrides });
}
