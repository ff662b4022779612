import nodeIcal from 'node-ical';
import { buildCar, buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { buildCalendar } from '../../../src/export/calendar.js';

const trip = { name: 'Lisbon' };
const now = '2027-04-01T12:00:00.000Z';

function parseEvents(bookings, options) {
  const components = nodeIcal.sync.parseICS(buildCalendar({ trip, bookings, now, options }));
  return Object.values(components).filter(({ type }) => type === 'VEVENT');
}

test.each([
  [
    'a flight across the date line',
    buildFlight({
      fromIata: 'HND',
      toIata: 'LAX',
      startLocal: '2027-05-17T00:30',
      endLocal: '2027-05-16T18:45',
    }),
  ],
  [
    'a night train over a clock change',
    buildTrain({ startLocal: '2027-03-27T22:00', endLocal: '2027-03-28T08:00' }),
  ],
  ['a car in Honolulu', buildCar({ startTz: 'Pacific/Honolulu' })],
])('another library reads %s back to the same instants', (_, booking) => {
  const [event] = parseEvents([booking]);

  expect([event.start.toISOString(), event.end.toISOString()]).toEqual([
    booking.startAt,
    booking.endAt,
  ]);
});

test('a stay fills every day through check-out', () => {
  const bookings = [buildHotel({ checkIn: '2027-05-03', checkOut: '2027-05-06' })];

  expect(buildCalendar({ trip, bookings, now }).split('\r\n')).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270503', 'DTEND;VALUE=DATE:20270507']),
  );
});

test('the description gives the local times', () => {
  const [event] = parseEvents([buildFlight({ toIata: 'MAD', endLocal: '2027-05-03T10:45' })]);

  expect(event.description).toMatch(
    /Departure: Mon 3 May, 07:20 local time.*\nArrival: Mon 3 May, 10:45 local time/,
  );
});

test('an edited booking keeps its UID and gets a higher sequence', () => {
  const booking = buildFlight({ updatedAt: '2027-03-01T00:00:00.000Z' });

  const [before] = parseEvents([booking]);
  const [after] = parseEvents([
    { ...booking, title: 'Rebooked', updatedAt: '2027-03-02T00:00:00.000Z' },
  ]);

  expect(after.uid).toBe(before.uid);
  expect(Number(after.sequence)).toBeGreaterThan(Number(before.sequence));
});

test('markup, commas and line breaks in a title stay text', () => {
  const title = '<b>Inn</b>, bar; grill\r\nEND:VEVENT\rBEGIN:VEVENT';

  const events = parseEvents([buildHotel({ title })]);

  expect(events.map(({ summary }) => summary)).toEqual([
    '<b>Inn</b>, bar; grill\nEND:VEVENT\nBEGIN:VEVENT',
  ]);
});

test('a line break in the trip name starts no property', () => {
  const calendar = buildCalendar({ trip: { name: 'Lisbon\nMETHOD:CANCEL' }, bookings: [], now });

  expect(calendar).not.toMatch(/^METHOD/m);
});

describe('codes, names and notes', () => {
  const booking = buildFlight({
    confirmationCode: 'K7QX2M',
    travelers: ['Ana Exemplo'],
    notes: 'PIN 4471',
  });

  test('are left out by default', () => {
    expect(JSON.stringify(parseEvents([booking]))).not.toMatch(/K7QX2M|Exemplo|PIN/);
  });

  test('are included when switched on', () => {
    const [event] = parseEvents([booking], {
      includesCodes: true,
      includesNames: true,
      includesNotes: true,
    });

    expect(event.description).toContain(
      'Confirmation: K7QX2M\nTravelers: Ana Exemplo\nNotes: PIN 4471',
    );
  });
});

test('a cancelled booking is exported as cancelled, so that an earlier import is corrected', () => {
  expect(parseEvents([buildFlight({ cancelledAt: now })])).toMatchObject([{ status: 'CANCELLED' }]);
});

test('a booking that needs review is left out', () => {
  expect(parseEvents([buildHotel({ checkOut: null, reviewState: 'needs_review' })])).toEqual([]);
});
