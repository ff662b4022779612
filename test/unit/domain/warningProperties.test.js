import fc from 'fast-check';
import { buildFlight, buildHotel } from '../../../dev/bookingBuilders.js';
import { addDays, addMinutes, listNights, toInstant } from '../../../functions/domain/time.js';
import { computeWarnings, findConnections } from '../../../functions/domain/warnings.js';

const RUN_OPTIONS = { seed: 20270503, numRuns: 200 };
// Includes the night on which Europe's clocks go forward.
const trip = { startDate: '2027-03-26', endDate: '2027-03-31' };

// Few airports and coarse times, so that ties and boundaries are frequent.
const iataArbitrary = fc.constantFrom('LIS', 'MAD', 'LAX', 'AKL');
const flightArbitrary = fc
  .tuple(iataArbitrary, iataArbitrary, fc.nat(96), fc.nat(40))
  .map(([fromIata, toIata, startHour, halfHourCount]) => {
    const startAt = addMinutes('2027-03-26T00:00:00.000Z', startHour * 60);
    return buildFlight({
      fromIata,
      toIata,
      startAt,
      endAt: addMinutes(startAt, halfHourCount * 30),
    });
  });
const hotelArbitrary = fc.tuple(fc.nat(7), fc.nat(2)).map(([dayIndex, extraNightCount]) => {
  const checkIn = addDays('2027-03-24', dayIndex);
  return buildHotel({ checkIn, checkOut: addDays(checkIn, 1 + extraNightCount) });
});
const bookingsArbitrary = fc
  .array(fc.oneof(flightArbitrary, flightArbitrary, hotelArbitrary), { maxLength: 25, size: 'max' })
  .map((bookings) => bookings.map((booking, index) => ({ ...booking, id: `booking-${index}` })));

function assertForAnyBookings(assertion) {
  fc.assert(fc.property(bookingsArbitrary, assertion), RUN_OPTIONS);
}

function listWarningsOfKind(bookings, expectedKind) {
  return computeWarnings({ trip, bookings }).filter(({ kind }) => kind === expectedKind);
}

function coversNight({ type, details, startAt, startTz, endAt, endTz }, night) {
  if (type === 'hotel') return details.checkIn <= night && night < details.checkOut;
  const nextDate = addDays(night, 1);
  return (
    startAt < toInstant(nextDate, '00:00', startTz) && endAt > toInstant(nextDate, '04:00', endTz)
  );
}

test('warnings do not depend on booking order', () => {
  const pairArbitrary = bookingsArbitrary.chain((bookings) =>
    fc.tuple(fc.constant(bookings), fc.shuffledSubarray(bookings, { minLength: bookings.length })),
  );
  const property = fc.property(pairArbitrary, ([bookings, shuffled]) => {
    expect(computeWarnings({ trip, bookings: shuffled })).toEqual(
      computeWarnings({ trip, bookings }),
    );
  });
  fc.assert(property, RUN_OPTIONS);
});

test('keys are unique', () => {
  assertForAnyBookings((bookings) => {
    const keys = computeWarnings({ trip, bookings }).map(({ key }) => key);
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test('missing nights equal a check of each night against each booking', () => {
  assertForAnyBookings((bookings) => {
    const expectedNights = listNights(trip.startDate, trip.endDate).filter(
      (night) => !bookings.some((booking) => coversNight(booking, night)),
    );
    const nights = listWarningsOfKind(bookings, 'missing_night').map(({ night }) => night);
    expect(nights).toEqual(expectedNights);
  });
});

test('overlaps equal a comparison of each pair of stays', () => {
  assertForAnyBookings((bookings) => {
    const stays = bookings.filter(({ type }) => type === 'hotel');
    const expectedPairs = stays.flatMap((a) =>
      stays
        .filter((b) => a.id < b.id)
        .filter(
          (b) => a.details.checkIn < b.details.checkOut && b.details.checkIn < a.details.checkOut,
        )
        .map((b) => [a.id, b.id]),
    );
    const pairs = listWarningsOfKind(bookings, 'overlap_stay').map(({ bookingIds }) =>
      bookingIds.sort(),
    );
    expect(pairs.sort()).toEqual(expectedPairs.sort());
  });
});

test('each connection starts at the latest arrival among earlier departures', () => {
  assertForAnyBookings((bookings) => {
    const legs = bookings.filter(({ type }) => type === 'flight');
    const connections = findConnections(bookings);
    for (const leg of legs) {
      const arrivalTimes = legs
        .filter(
          ({ startAt, details }) =>
            startAt < leg.startAt && details.toIata === leg.details.fromIata,
        )
        .map(({ endAt }) => endAt);
      const connection = connections.find(({ departing }) => departing === leg);
      expect(connection?.arriving.endAt).toBe(arrivalTimes.sort().at(-1));
    }
  });
});
