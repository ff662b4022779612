import { buildFlightReservation } from '../../fixtures/mail/confirmationMail.js';
import {
  buildJsonLd,
  extractFile,
  extractMail,
  formatSchedule,
  readFixture,
} from './buildInputs.js';

async function readMarkup(items, visibleText) {
  return (await extractMail({ html: buildJsonLd(items, visibleText) })).bookings;
}

function buildStay(fields) {
  return {
    '@type': 'LodgingReservation',
    reservationNumber: 'H55012',
    reservationFor: { name: 'Casa Exemplo', address: 'Calle Mayor 1, Madrid, Spain' },
    ...fields,
  };
}

describe('schema.org markup', () => {
  test('a flight takes its zones from its airports', async () => {
    const [booking] = await readMarkup(buildFlightReservation({ seat: '012A' }));
    expect(booking).toMatchObject({
      confirmationCode: 'K7QX2M',
      travelers: ['Ana Example'],
      startAt: '2027-05-03T06:20:00.000Z',
      startTz: 'Europe/London',
      endTz: 'Europe/Lisbon',
      reviewState: 'confirmed',
      details: { airline: 'TAP Air Portugal', flightNumber: 'TP1351', seats: ['12A'] },
    });
  });

  test('one reservation for each traveler gives one booking', async () => {
    const bookings = await readMarkup([
      buildFlightReservation({ traveler: 'Ana Example', seat: '12A' }),
      buildFlightReservation({ traveler: 'EXAMPLE/RUI MR', seat: '12B' }),
    ]);
    expect(bookings).toMatchObject([
      { travelers: ['Ana Example', 'Rui Example'], details: { seats: ['12A', '12B'] } },
    ]);
  });

  test('two codes on one flight stay two bookings', async () => {
    const bookings = await readMarkup(
      ['AAA111', 'BBB222'].map((code) => buildFlightReservation({ code })),
    );
    expect(bookings.map((booking) => booking.confirmationCode)).toEqual(['AAA111', 'BBB222']);
  });

  test('a package passes its code to its reservations', async () => {
    const subReservation = [buildFlightReservation({ code: undefined })];
    const bookings = await readMarkup({
      '@type': 'ReservationPackage',
      reservationId: 'P4RT9W',
      subReservation,
    });
    expect(bookings).toMatchObject([{ confirmationCode: 'P4RT9W' }]);
  });

  test('malformed JSON-LD for a one-way rental is read', async () => {
    const { bookings } = await extractFile(readFixture('rental-json-ld.eml'));
    expect(bookings).toMatchObject([
      {
        confirmationCode: '55120934',
        travelers: ['Ana Exemplo'],
        startTz: 'Europe/Lisbon',
        endTz: 'Europe/Madrid',
        reviewState: 'confirmed',
        details: { company: 'Sol & Mar Cars', pickupPlace: 'Marina desk' },
      },
    ]);
    expect(formatSchedule(bookings[0])).toBe('2027-05-03 09:30 → 2027-05-06 18:00');
  });

  test('microdata gives a train with its seat and barcode', async () => {
    const { bookings } = await extractFile(readFixture('train-microdata.eml'));
    expect(bookings).toMatchObject([
      {
        startAt: '2027-05-03T06:55:00.000Z',
        endTz: 'Europe/Zurich',
        barcodes: [{ format: 'aztec', payload: 'RAIL-0042', traveler: 'Jonas Müller' }],
        details: { operator: 'Alpenbahn', trainNumber: 'EC 196', coach: '7', seats: ['61'] },
      },
    ]);
  });

  test('a stay at midnight has no time', async () => {
    const stay = buildStay({ checkinTime: '2027-05-03T00:00:00', checkoutTime: '2027-05-06' });
    expect((await readMarkup(stay)).map(formatSchedule)).toEqual(['2027-05-03 → 2027-05-06']);
  });

  test('a cancellation needs only a type and a code', async () => {
    const stay = buildStay({
      reservationFor: undefined,
      reservationStatus: 'ReservationCancelled',
    });
    expect(await readMarkup(stay)).toMatchObject([
      { type: 'hotel', confirmationCode: 'H55012', isCancelled: true },
    ]);
  });

  test('a pending reservation needs review', async () => {
    const bookings = await readMarkup(buildFlightReservation({ status: 'Pending' }));
    expect(bookings).toMatchObject([{ reviewState: 'needs_review' }]);
  });

  test('a restaurant reservation gives no booking', async () => {
    expect(
      await readMarkup({ '@type': 'FoodEstablishmentReservation', reservationNumber: '12345' }),
    ).toEqual([]);
  });
});

describe('a stated offset that is not the location’s', () => {
  const utcFlight = buildFlightReservation({
    departureTime: '2027-05-03T07:20Z',
    arrivalTime: '2027-05-03T10:00Z',
  });

  test.each([
    ['local time', 'Leaves at 07:20', '2027-05-03 07:20 → 2027-05-03 10:00'],
    ['UTC', 'Leaves at 08:20', '2027-05-03 08:20 → 2027-05-03 11:00'],
  ])('is read as %s when the visible text shows that', async (_, visibleText, expected) => {
    const [booking] = await readMarkup(utcFlight, visibleText);
    expect([formatSchedule(booking), booking.reviewState]).toEqual([expected, 'confirmed']);
  });

  test('needs review when nothing settles it', async () => {
    expect(await readMarkup(utcFlight)).toMatchObject([{ reviewFields: ['startAt', 'endAt'] }]);
  });

  test('does not move a check-in time', async () => {
    const stay = buildStay({
      checkinDate: '2027-05-03T15:00:00-08:00',
      checkoutDate: '2027-05-06T11:00:00-08:00',
    });
    expect((await readMarkup(stay)).map(formatSchedule)).toEqual([
      '2027-05-03 15:00 → 2027-05-06 11:00',
    ]);
  });

  test('keeps the date of a stay whose local midnight is written in UTC', async () => {
    const stay = buildStay({
      checkinDate: '2027-05-02T22:00:00Z',
      checkoutDate: '2027-05-05T22:00:00Z',
    });
    expect((await readMarkup(stay)).map(formatSchedule)).toEqual(['2027-05-03 → 2027-05-06']);
  });
});
