import { buildCar, buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { createTestTrip, LATER_MAIL_DATE, ORIGINAL_MAIL_DATE } from './createTestTrip.js';

const confirmationCode = 'K7QX2M';
const later = { issuedAt: LATER_MAIL_DATE };

const buildOutbound = (overrides) => buildFlight({ confirmationCode, ...overrides });
const buildReturn = () =>
  buildOutbound({
    flightNumber: 'TP1352',
    fromIata: 'LIS',
    toIata: 'LHR',
    startLocal: '2027-05-06T18:00',
    endLocal: '2027-05-06T20:40',
  });
const moveTo = (date) => ({ startLocal: `${date}T07:20`, endLocal: `${date}T10:00` });
const listStartDates = ({ bookings }) => bookings.map(({ startAt }) => startAt.slice(0, 10));

describe('with a confirmation code', () => {
  test('a return leg in a separate mail is a second, confirmed booking', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound()]);
    trip.importMail([buildReturn()], later);
    expect(trip.bookings.map(({ reviewState }) => reviewState)).toEqual(['confirmed', 'confirmed']);
  });

  test('a changed leg updates the leg of the same route with the nearest date', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound(moveTo('2027-05-03')), buildOutbound(moveTo('2027-05-17'))]);
    trip.importMail([buildOutbound(moveTo('2027-05-16'))], later);
    expect(listStartDates(trip)).toEqual(['2027-05-03', '2027-05-16']);
  });

  test('two legs of one mail never update the same booking', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound()]);
    trip.importMail([buildOutbound(moveTo('2027-05-10')), buildOutbound()], later);
    expect(listStartDates(trip)).toEqual(['2027-05-03', '2027-05-10']);
  });

  test('the same flight under another code is a separate booking', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound()]);
    trip.importMail([buildOutbound({ confirmationCode: 'ZZ99ZZ' })]);
    expect(trip.bookings).toHaveLength(2);
  });

  test('one code does not match across types', () => {
    const trip = createTestTrip();
    trip.importMail([buildHotel({ confirmationCode })]);
    trip.importMail([buildCar({ confirmationCode })]);
    expect(trip.bookings.map(({ type }) => type)).toEqual(['hotel', 'car']);
  });

  test('two consecutive stays under one code are two bookings', () => {
    const trip = createTestTrip();
    const secondStay = { name: 'Hostal Ejemplo', checkIn: '2027-05-06', checkOut: '2027-05-09' };
    trip.importMail([buildHotel({ confirmationCode })]);
    trip.importMail([buildHotel({ confirmationCode, ...secondStay })], later);
    expect(trip.bookings).toHaveLength(2);
  });

  test('a changed airport on the same flight and date updates the booking', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound()]);
    trip.importMail([buildOutbound({ fromIata: 'LGW' })], later);
    expect(trip.bookings).toMatchObject([{ title: 'TP 1351 · LGW → LIS' }]);
  });

  test('a changed route that cannot be paired with certainty needs review', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound()]);
    const reroute = { flightNumber: 'TP1331', fromIata: 'LGW', ...moveTo('2027-05-04') };
    const [{ remark }] = trip.importMail([buildOutbound(reroute)], later);
    expect(remark).toBe('rerouted');
    expect(trip.bookings).toMatchObject([
      { reviewState: 'confirmed', details: { fromIata: 'LHR' } },
      { reviewState: 'needs_review', reviewFields: ['fromIata', 'toIata'] },
    ]);
  });

  test('a leg listed once for each traveler is one booking', () => {
    const trip = createTestTrip();
    trip.importMail([
      buildOutbound({ travelers: ['Ana Example'], seats: ['22A'] }),
      buildOutbound({ travelers: ['Ben Example'], seats: ['22B'] }),
    ]);
    expect(trip.bookings).toMatchObject([{ details: { seats: ['22A', '22B'] } }]);
  });
});

describe('without a confirmation code', () => {
  test.each([buildFlight, buildHotel, buildTrain, buildCar].map((build) => [build().type, build]))(
    'a %s with identical key fields is a duplicate',
    (_, buildBooking) => {
      const trip = createTestTrip([buildBooking()]);
      trip.importMail([buildBooking({ travelers: ['Ana Example'] })]);
      expect(trip.bookings).toMatchObject([{ source: 'manual', travelers: ['Ana Example'] }]);
    },
  );

  test('two empty codes do not match', () => {
    const trip = createTestTrip([buildFlight()]);
    trip.importMail([buildFlight(moveTo('2027-05-04'))]);
    expect(trip.bookings).toHaveLength(2);
  });

  test('a booking entered by hand gains the code of its confirmation', () => {
    const trip = createTestTrip([buildFlight()]);
    trip.importMail([buildOutbound()]);
    expect(trip.bookings).toMatchObject([{ source: 'manual', confirmationCode }]);
  });

  test('the ticket of other travelers on the same flight is a separate booking', () => {
    const trip = createTestTrip([buildFlight({ travelers: ['Ana Example'] })]);
    trip.importMail([buildOutbound({ travelers: ['Ben Example'] })]);
    expect(trip.bookings).toHaveLength(2);
  });

  test('a mail still matches its booking after the key fields were corrected', () => {
    const trip = createTestTrip();
    trip.importMail([buildHotel()]);
    trip.editByHand({ details: { name: 'Hostal Ejemplo' } });
    trip.importMail([buildHotel()]);
    expect(trip.bookings).toMatchObject([{ details: { name: 'Hostal Ejemplo' } }]);
  });
});

describe('a cancellation', () => {
  const emptyRoute = { flightNumber: null, fromIata: null, toIata: null };
  const codeOnly = buildOutbound({ ...emptyRoute, startLocal: null, endLocal: null });
  const markCancelled = (booking) => ({ ...booking, isCancelled: true });
  const listCancelledAt = ({ bookings }) => bookings.map(({ cancelledAt }) => cancelledAt);

  test('that names only the code cancels every leg', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound(), buildReturn()]);
    trip.importMail([markCancelled(codeOnly)], later);
    expect(listCancelledAt(trip)).toEqual([LATER_MAIL_DATE, LATER_MAIL_DATE]);
  });

  test('of one leg leaves the other', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound(), buildReturn()]);
    trip.importMail([markCancelled(buildReturn())], later);
    expect(listCancelledAt(trip)).toEqual([null, LATER_MAIL_DATE]);
  });

  test('that names only an unknown code creates nothing', () => {
    expect(createTestTrip().importMail([markCancelled(codeOnly)])).toEqual([]);
  });

  test('survives the confirmation being forwarded after it', () => {
    const trip = createTestTrip();
    trip.importMail([markCancelled(buildOutbound())], later);
    trip.importMail([buildOutbound()]);
    expect(listCancelledAt(trip)).toEqual([LATER_MAIL_DATE]);
  });

  test('is lifted by a later rebooking, and stays lifted when forwarded again', () => {
    const trip = createTestTrip();
    trip.importMail([markCancelled(buildOutbound())]);
    trip.importMail([buildOutbound(moveTo('2027-05-04'))], later);
    trip.importMail([markCancelled(buildOutbound())]);
    expect(listCancelledAt(trip)).toEqual([null]);
  });

  test('does not cancel a rebooking that was issued after it', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound(moveTo('2027-05-04'))], later);
    trip.importMail([markCancelled(buildOutbound())]);
    expect(listCancelledAt(trip)).toEqual([null]);
  });

  test('applies to a booking entered by hand after it was issued', () => {
    const trip = createTestTrip([buildOutbound()]);
    trip.importMail([markCancelled(codeOnly)]);
    expect(listCancelledAt(trip)).toEqual([ORIGINAL_MAIL_DATE]);
  });

  test('from a member who may not edit the booking is refused', () => {
    const trip = createTestTrip();
    trip.importMail([buildOutbound()]);
    const outcomes = trip.importMail([markCancelled(codeOnly)], { ...later, userId: 'ben' });
    expect(outcomes).toMatchObject([{ remark: 'forbidden', booking: { cancelledAt: null } }]);
  });
});
