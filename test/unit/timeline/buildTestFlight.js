import { buildFlight } from '../../../dev/bookingBuilders.js';

/** `route` is "LIS-MAD". The times are local, as "05-06T17:00", in 2027. */
export function buildTestFlight(flightNumber, route, startLocal, endLocal, fields) {
  const [fromIata, toIata] = route.split('-');
  return buildFlight({
    flightNumber,
    fromIata,
    toIata,
    startLocal: `2027-${startLocal}`,
    endLocal: `2027-${endLocal}`,
    ...fields,
  });
}
