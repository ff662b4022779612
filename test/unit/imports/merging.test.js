import { buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { UNKNOWN_TIME_ZONE } from '../../../functions/domain/booking.js';
import { createTestTrip, LATER_MAIL_DATE, MAIL_DATE_AFTER_EDITS } from './createTestTrip.js';

const confirmationCode = 'K7QX2M';
const later = { issuedAt: LATER_MAIL_DATE };
const RESCHEDULED = { startLocal: '2027-05-03T08:20', endLocal: '2027-05-03T11:00' };
const ORIGINAL_START_AT = '2027-05-03T06:20:00.000Z';
const RESCHEDULED_START_AT = '2027-05-03T07:20:00.000Z';

const buildTicket = (overrides) => buildFlight({ confirmationCode, ...overrides });
const buildBoardingPass = (traveler, seat) =>
  buildTicket({
    travelers: [traveler],
    seats: [seat],
    barcodes: [{ format: 'aztec', payload: `${traveler} ${seat}`, traveler }],
  });
const markDoubtful = (...reviewFields) => ({ reviewState: 'needs_review', reviewFields });

function createTripWith(booking, options) {
  const trip = createTestTrip();
  trip.importMail([booking], options);
  return trip;
}

describe('stored values', () => {
  test('a later mail replaces them and keeps the id and the fields that it lacks', () => {
    const trip = createTripWith(buildTicket({ baggage: '23 kg', notes: 'Window side' }));
    const [{ id }] = trip.bookings;
    trip.importMail([buildTicket({ ...RESCHEDULED, notes: 'Other' })], later);
    expect(trip.bookings).toMatchObject([
      { id, startAt: RESCHEDULED_START_AT, notes: 'Window side', details: { baggage: '23 kg' } },
    ]);
  });

  test.each([
    ['an older mail', {}],
    ['a mail of unknown date', { issuedAt: null }],
  ])('%s only fills empty fields', (_, options) => {
    const trip = createTripWith(buildTicket(RESCHEDULED), later);
    const outcomes = trip.importMail([buildTicket({ baggage: '23 kg' })], options);
    expect(outcomes).toMatchObject([
      { remark: 'kept', booking: { startAt: RESCHEDULED_START_AT, details: { baggage: '23 kg' } } },
    ]);
  });

  test('forwarding a mail again undoes no correction, not even a removal', () => {
    const ticket = buildTicket({ travelers: ['Ana Example', 'Fare Rules'], baggage: 'None' });
    const trip = createTripWith(ticket);
    trip.editByHand({ travelers: ['Ana Example'], details: { baggage: null } });
    const correctedBookings = trip.bookings;
    trip.importMail([ticket]);
    trip.importMail([ticket], { issuedAt: MAIL_DATE_AFTER_EDITS });
    expect(trip.bookings).toEqual(correctedBookings);
  });

  test('a correction outranks each mail issued before it, also after another import', () => {
    const trip = createTripWith(buildTicket());
    trip.editByHand({ details: { flightNumber: 'TP1353' } });
    trip.importMail([buildBoardingPass('Ben Example', '22B')], { userId: 'ben' });
    trip.importMail([buildTicket(RESCHEDULED)], later);
    expect(trip.bookings).toMatchObject([{ details: { flightNumber: 'TP1353' } }]);
  });

  test('a mail issued after a correction replaces it, but not a custom title', () => {
    const trip = createTripWith(buildTicket());
    trip.editByHand({ title: 'Off we go', details: { flightNumber: 'TP1353' } });
    trip.importMail([buildTicket(RESCHEDULED)], { issuedAt: MAIL_DATE_AFTER_EDITS });
    expect(trip.bookings).toMatchObject([
      { title: 'Off we go', details: { flightNumber: 'TP1351' } },
    ]);
  });

  test('a vendor can change a value back', () => {
    const trip = createTripWith(buildTicket());
    trip.importMail([buildTicket(RESCHEDULED)], later);
    trip.importMail([buildTicket()], { issuedAt: '2027-03-06T09:00:00.000Z' });
    expect(trip.bookings).toMatchObject([{ startAt: ORIGINAL_START_AT }]);
  });

  test('a mail that changes nothing leaves updatedAt, so it supersedes no offline edit', () => {
    const trip = createTripWith(buildTicket());
    const [{ updatedAt }] = trip.bookings;
    trip.importMail([buildTicket()], later);
    expect(trip.bookings).toMatchObject([{ updatedAt }]);
  });

  test('a changed check-out date moves the end of the stay', () => {
    const trip = createTripWith(buildHotel({ confirmationCode }));
    const extendedStay = buildHotel({ confirmationCode, checkOut: '2027-05-08' });
    trip.importMail([extendedStay], later);
    expect(trip.bookings).toMatchObject([{ endAt: extendedStay.endAt }]);
  });
});

describe('review state', () => {
  test('a doubtful value never replaces a stored one', () => {
    const trip = createTripWith(buildTicket());
    trip.importMail([buildTicket({ ...RESCHEDULED, ...markDoubtful('startAt') })], later);
    expect(trip.bookings).toMatchObject([{ startAt: ORIGINAL_START_AT, reviewState: 'confirmed' }]);
  });

  test('a doubtful value that fills an empty field needs review', () => {
    const trip = createTripWith(buildTicket({ endLocal: null }));
    trip.importMail([buildTicket(markDoubtful('endAt'))]);
    expect(trip.bookings).toMatchObject([markDoubtful('endAt')]);
  });

  test('a missing required field needs review until another mail supplies it', () => {
    const trip = createTripWith(buildHotel({ confirmationCode, checkOut: null }));
    expect(trip.bookings).toMatchObject([markDoubtful('checkOut')]);
    trip.importMail([buildHotel({ confirmationCode })]);
    expect(trip.bookings).toMatchObject([{ reviewState: 'confirmed', reviewFields: [] }]);
  });

  test('a new departure after the stored arrival needs review', () => {
    const trip = createTripWith(buildTicket());
    trip.importMail([buildTicket({ startLocal: '2027-05-04T07:20', endLocal: null })], later);
    expect(trip.bookings).toMatchObject([markDoubtful('endAt')]);
  });
});

describe('travelers, seats and barcodes', () => {
  function createTripOfTwo() {
    const trip = createTripWith(buildTicket({ travelers: ['Ana Example', 'Ben Example'] }));
    trip.importMail([buildBoardingPass('EXAMPLE/BEN MR', '22B')]);
    trip.importMail([buildBoardingPass('EXAMPLE/ANA MS', '22A')]);
    return trip;
  }

  test('boarding passes add seats in the order of the travelers, and no second spelling', () => {
    expect(createTripOfTwo().bookings).toMatchObject([
      { travelers: ['Ana Example', 'Ben Example'], details: { seats: ['22A', '22B'] } },
    ]);
  });

  test('a later boarding pass replaces the seat and barcode of its traveler only', () => {
    const trip = createTripOfTwo();
    trip.importMail([buildBoardingPass('EXAMPLE/ANA MS', '3C')], later);
    const [{ details, barcodes }] = trip.bookings;
    expect(details.seats).toEqual(['3C', '22B']);
    expect(barcodes.map(({ payload }) => payload)).toEqual([
      'EXAMPLE/BEN MR 22B',
      'EXAMPLE/ANA MS 3C',
    ]);
  });

  test('an older boarding pass adds no second seat for its traveler', () => {
    const trip = createTripWith(buildBoardingPass('Ana Example', '3C'), later);
    trip.importMail([buildBoardingPass('Ana Example', '22A')]);
    expect(trip.bookings).toMatchObject([{ details: { seats: ['3C'] } }]);
  });

  test('a member who may not edit the booking adds these and nothing else', () => {
    const trip = createTripWith(buildBoardingPass('Ana Example', '22A'));
    const ticket = buildTicket({ travelers: ['Ben Example'], seats: ['22B'], ...RESCHEDULED });
    const [{ booking, remark }] = trip.importMail([ticket], { ...later, userId: 'ben' });
    expect(remark).toBe('forbidden');
    expect(booking).toMatchObject({
      startAt: ORIGINAL_START_AT,
      travelers: ['Ana Example', 'Ben Example'],
      details: { seats: ['22A', '22B'] },
    });
  });

  test('the organizer can apply the mail that a member could not', () => {
    const trip = createTripWith(buildTicket(), { userId: 'cleo' });
    trip.importMail([buildTicket(RESCHEDULED)], { ...later, userId: 'ben' });
    trip.importMail([buildTicket(RESCHEDULED)], later);
    expect(trip.bookings).toMatchObject([{ createdBy: 'cleo', startAt: RESCHEDULED_START_AT }]);
  });
});

describe('an unknown time zone', () => {
  const unzonedTrain = buildTrain({ confirmationCode, startTz: UNKNOWN_TIME_ZONE });
  const { startAt, startTz, endAt, endTz } = buildTrain();

  test('becomes the zone of the nearest booking, at the same wall-clock time', () => {
    const tokyoStay = { checkIn: '2027-06-01', checkOut: '2027-06-03', timeZone: 'Asia/Tokyo' };
    const trip = createTestTrip([buildHotel(tokyoStay), buildHotel()]);
    trip.importMail([unzonedTrain]);
    expect(trip.bookings.at(-1)).toMatchObject({ startAt, startTz, endAt, endTz });
  });

  test('never replaces a known one', () => {
    const trip = createTripWith(buildTrain({ confirmationCode }));
    trip.importMail([unzonedTrain], later);
    expect(trip.bookings).toMatchObject([{ startAt, startTz }]);
  });

  test('is filled by another mail', () => {
    const trip = createTripWith(unzonedTrain);
    trip.importMail([buildTrain({ confirmationCode })]);
    expect(trip.bookings).toMatchObject([{ startAt, startTz }]);
  });
});
