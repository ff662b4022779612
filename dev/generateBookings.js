// Generates a large, realistic trip for benchmarks and tests. The same seed gives the same trip.
import { getAirport } from '../functions/domain/airports.js';
import { addDays, addMinutes, toInstant, toLocal } from '../functions/domain/time.js';
import { buildCar, buildFlight, buildHotel, buildTrain } from './bookingBuilders.js';

const AIRPORTS = 'LIS MAD FRA LHR CDG FCO ATH IST DXB SIN HND SYD LAX JFK'
  .split(' ')
  .map(getAirport);
const AIRLINE_CODES = ['TP', 'LH', 'BA', 'AF', 'JL'];
// Six couples, who fly separately and share each stay. 1,000 bookings then take about a year.
const PARTIES = ['Example', 'Sample', 'Muster', 'Exemplo', 'Ejemplo', 'Esempio'].map((surname) => [
  `Ana ${surname}`,
  `Ben ${surname}`,
]);

/** A linear congruential generator. `getInteger` includes both bounds. */
function createRandomSource(seed) {
  let state = seed;
  function getInteger(min, max) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + Math.floor((state / 2 ** 32) * (max - min + 1));
  }
  return { getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}

function pickAirport(random, ...excludedAirports) {
  return random.pickItem(AIRPORTS.filter((airport) => !excludedAirports.includes(airport)));
}

/** One party's direct or connecting flights, leaving `origin` on `date`. */
function buildJourney(random, { origin, destination, date, travelers }) {
  const hub = pickAirport(random, origin, destination);
  const stops = random.pickItem([
    [origin, destination],
    [origin, hub, destination],
  ]);
  let nextStartAt = toInstant(date, `${random.getInteger(10, 18)}:20`, origin.timeZone);
  return stops.slice(1).map((stop, index) => {
    const startAt = nextStartAt;
    const endAt = addMinutes(startAt, random.getInteger(18, 90) * 5);
    nextStartAt = addMinutes(endAt, random.getInteger(8, 48) * 5);
    const seatRow = random.getInteger(4, 40);
    return buildFlight({
      flightNumber: `${random.pickItem(AIRLINE_CODES)}${random.getInteger(10, 1999)}`,
      fromIata: stops[index].iata,
      toIata: stop.iata,
      seats: [`${seatRow}A`, `${seatRow}B`],
      startAt,
      endAt,
      travelers,
    });
  });
}

/** A stay from `checkIn` to `checkOut`, and a day out by car or train. */
function buildVisit(random, { city, timeZone }, checkIn, checkOut) {
  const checkInTime = random.pickItem([null, '15:00']);
  const outingDate = addDays(checkIn, 1);
  const outing = {
    startLocal: `${outingDate}T09:30`,
    endLocal: `${outingDate}T12:10`,
    startTz: timeZone,
  };
  return [
    buildHotel({ name: `Hotel ${city}`, checkIn, checkOut, checkInTime, timeZone }),
    random.pickItem([
      buildCar({ ...outing, pickupPlace: `${city} Airport`, dropoffPlace: `${city} Airport` }),
      buildTrain({ ...outing, fromStation: `${city} Central`, toStation: `${city} Coast` }),
    ]),
  ];
}

/** Returns `{ trip, members, bookings }`: a group's tour of the world in `bookingCount` bookings. */
export function generateTrip(
  bookingCount,
  { seed = 1, startDate = '2027-05-03', ownerId = 'organizer' } = {},
) {
  const random = createRandomSource(seed);
  const bookings = [];
  let origin = pickAirport(random);
  let date = startDate;
  while (bookings.length < bookingCount) {
    const destination = pickAirport(random, origin);
    const flights = PARTIES.flatMap((travelers) =>
      buildJourney(random, { origin, destination, date, travelers }),
    );
    const checkIn = toLocal(flights.at(-1).endAt, destination.timeZone).date;
    date = addDays(checkIn, random.getInteger(2, 4));
    origin = destination;
    bookings.push(...flights, ...buildVisit(random, destination, checkIn, date));
  }
  const tripId = `trip-${seed}`;
  const members = PARTIES.flat().map((displayName, index) => ({
    tripId,
    displayName,
    userId: index === 0 ? ownerId : `member-${index}`,
    role: index === 0 ? 'organizer' : 'member',
  }));
  return {
    trip: {
      id: tripId,
      name: 'World tour',
      startDate,
      endDate: date,
      ownerId,
      memberCount: members.length,
    },
    members,
    bookings: bookings.slice(0, bookingCount).map((booking, index) => ({
      ...booking,
      id: `booking-${seed}-${index}`,
      tripId,
      createdBy: ownerId,
      confirmationCode: random
        .getInteger(36 ** 5, 36 ** 6 - 1)
        .toString(36)
        .toUpperCase(),
    })),
  };
}
