import { assembleBookings } from '../../../functions/src/extraction/assemble/assembleBookings.js';
import { createDraft } from '../../../functions/src/extraction/draft.js';
import { layoutPlainText } from '../../../functions/src/extraction/layout/plainTextLayout.js';
import { readLines } from '../../../functions/src/extraction/readers/textReading.js';
import { buildFlightNumber } from '../../../functions/src/extraction/structured/serviceValues.js';

const FLIGHT_LINE = 'Flight TP1024  3 May 2027  LIS 07:00  MAD 09:20';

function extractText(text) {
  const reading = readLines(layoutPlainText(text), { referenceDate: '2027-01-10' });
  return { bookings: assembleBookings([reading]), problemCodes: reading.problemCodes };
}

function listReviewStates(text) {
  return extractText(text).bookings.map(({ reviewState }) => reviewState);
}

function createFlight({ flightNumber = 'U27582', fromIata = 'STR', ...fields }) {
  return createDraft('flight', {
    start: { date: '2027-05-03', time: '11:10' },
    details: { flightNumber, fromIata, toIata: 'OPO' },
    ...fields,
  });
}

function assembleDrafts(...drafts) {
  return assembleBookings([{ drafts, facts: [] }]);
}

describe('a guess needs review', () => {
  test('a flight with two times is confirmed', () => {
    expect(listReviewStates(FLIGHT_LINE)).toEqual(['confirmed']);
  });

  test('a flight with three unlabelled times', () => {
    const text = 'Flight TP1024  3 May 2027  LIS - MAD  06:20  08:35  10:55';
    expect(listReviewStates(text)).toEqual(['needs_review']);
  });

  test('two flights that overlap', () => {
    const text = `${FLIGHT_LINE}\nFlight TP1940  3 May 2027  FAO 07:30  OPO 08:40`;
    expect(listReviewStates(text)).toEqual(['needs_review', 'needs_review']);
  });

  test('a stay with only the name of a chain', () => {
    const text = 'Azul Hotels\nBooking number: 482019\nCheck-in: 3 May 2027\nCheck-out: 5 May 2027';
    expect(listReviewStates(`${text}\nYour stay at Azul Hotels`)).toEqual(['needs_review']);
  });

  test('a pick-up and a return with little about a car', () => {
    const text = 'Pick-up: 3 May 2027 10:00\nNorthgate Store\nReturn: 9 May 2027\nDriver licence';
    expect(listReviewStates(text)).toEqual(['needs_review']);
  });
});

describe('limits on free text', () => {
  test.each([
    ['lines', 'Terms\n'.repeat(3000)],
    ['cells', 'Terms  Terms  Terms\n'.repeat(1001)],
    ['cells in a line', 'Terms  '.repeat(151)],
    ['values in a cell', '9 June 2027, '.repeat(17)],
    ['values', '23:00\n'.repeat(401)],
  ])('too many %s are reported, and the booking needs review', (_, tail) => {
    expect(extractText(`${FLIGHT_LINE}\n${tail}`)).toMatchObject({
      bookings: [{ reviewState: 'needs_review' }],
      problemCodes: ['text-too-long'],
    });
  });

  test('the end of a long paragraph is read', () => {
    const text = `${FLIGHT_LINE}\n${'Thank you. '.repeat(70)}Booking reference: K7QX2M`;
    expect(extractText(text)).toMatchObject({
      bookings: [{ confirmationCode: 'K7QX2M', reviewState: 'confirmed' }],
      problemCodes: [],
    });
  });
});

describe('assembly', () => {
  test('similar names in one part are two travelers', () => {
    const travelers = ['Ana Silva', 'Ana Silva Costa'];
    expect(assembleDrafts(createFlight({ travelers }))).toMatchObject([{ travelers }]);
  });

  test('an ICAO carrier code stays as printed', () => {
    expect(buildFlightNumber('7582', { carrierCode: 'EZY' })).toBe('EZY7582');
  });

  test('the ICAO and the IATA number of a flight give one booking', () => {
    const details = { flightNumber: 'EZY7582' };
    const markup = createDraft('flight', { source: 'markup', details });
    expect(assembleDrafts(markup, createFlight({}))).toMatchObject([{ details }]);
  });

  test('a closed airport has its zone', () => {
    const [booking] = assembleDrafts(createFlight({ source: 'markup', fromIata: 'TXL' }));
    expect(booking.startTz).toBe('Europe/Berlin');
  });
});
