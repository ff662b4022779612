import { UNKNOWN_TIME_ZONE } from '../../../functions/domain/booking.js';
import { assembleBookings } from '../../../functions/src/extraction/assemble/assembleBookings.js';
import { createDraft } from '../../../functions/src/extraction/draft.js';
import { findAddressTimeZone } from '../../../functions/src/extraction/places/addressTimeZone.js';
import { findStation } from '../../../functions/src/extraction/places/stations.js';
import { formatSchedule } from './buildInputs.js';

function assembleDrafts(...drafts) {
  return assembleBookings(drafts.map((draft) => ({ drafts: [draft], facts: [] })));
}

function createFlight({
  route = 'BOS LIS',
  date = '2027-05-02',
  times = '21:00 08:30',
  endDate,
  ...fields
} = {}) {
  const [fromIata, toIata] = route.split(' ');
  const [startTime, endTime] = times.split(' ');
  return createDraft('flight', {
    start: { date, time: startTime },
    end: { date: endDate, time: endTime },
    ...fields,
    details: { flightNumber: 'ZZ218', fromIata, toIata, ...fields.details },
  });
}

describe('locations', () => {
  test.each([
    ['MUENCHEN HAUPTBAHNHOF', 'München Hbf'],
    ['Paris Nord', 'Paris Gare du Nord'],
    ['Milano C.le', 'Milano Centrale'],
    ['London St. Pancras', 'London St Pancras International'],
    ['Reception desk', undefined],
  ])('station “%s” is %s', (name, expected) => {
    expect(findStation(name)?.name).toBe(expected);
  });

  test.each([
    ['Rua do Cais 4, 1200-163 Lisboa, Portugal', 'Europe/Lisbon'],
    ['Rua do Mar 9, Funchal, Portugal', 'Atlantic/Madeira'],
    ['Dorfstraße 3, 87561 Kleindorf, Deutschland', 'Europe/Berlin'],
    ['100 Main Street, Denver, CO 80202', 'America/Denver'],
    ['12 Mexico Street, London, UK', 'Europe/London'],
    ['Marina desk', null],
    ['1 Lake Road, Smallville, USA', null],
  ])('address “%s” is in %s', (address, expected) => {
    expect(findAddressTimeZone(address)).toBe(expected);
  });
});

describe('schedules', () => {
  test.each([
    ['an unmarked overnight arrival', {}, '2027-05-02 21:00 → 2027-05-03 08:30'],
    ['a repeated departure date', { endDate: '2027-05-02' }, '2027-05-02 21:00 → 2027-05-03 08:30'],
    [
      'an eastbound date line',
      { route: 'HND LAX', times: '00:30 18:45' },
      '2027-05-02 00:30 → 2027-05-01 18:45',
    ],
    [
      'a westbound date line',
      { route: 'LAX SYD', times: '22:30 06:30' },
      '2027-05-02 22:30 → 2027-05-04 06:30',
    ],
  ])('the arrival day follows from %s', (_, fields, expected) => {
    const [booking] = assembleDrafts(createFlight(fields));
    expect([formatSchedule(booking), booking.reviewState]).toEqual([expected, 'confirmed']);
  });

  test.each([
    ['too short for its distance', { times: '21:00 03:00' }, ['startAt', 'endAt']],
    ['a year long', { endDate: '2028-05-03' }, ['startAt', 'endAt']],
    ['to an unknown airport', { route: 'BOS QQQ', times: '21:00' }, ['toIata']],
    ['without a time', { times: '' }, ['startAt']],
    ['on an impossible date', { date: '2027-02-30' }, ['startAt']],
    ['with an oversize code', { confirmationCode: 'X'.repeat(41) }, ['confirmationCode']],
  ])('a flight %s needs review', (_, fields, reviewFields) => {
    expect(assembleDrafts(createFlight(fields))).toMatchObject([
      { reviewState: 'needs_review', reviewFields },
    ]);
  });

  test('a train may arrive at an earlier clock time across a border', () => {
    const train = createDraft('train', {
      start: { date: '2027-05-06', time: '14:10' },
      end: { time: '13:25' },
      details: { fromStation: 'Badajoz', toStation: 'Elvas' },
    });
    expect(assembleDrafts(train)).toMatchObject([
      {
        startAt: '2027-05-06T12:10:00.000Z',
        endAt: '2027-05-06T12:25:00.000Z',
        reviewState: 'confirmed',
      },
    ]);
  });

  test('a stay without a location keeps its printed times and needs no review', () => {
    const stay = createDraft('hotel', {
      start: { date: '2027-05-03', time: '15:00' },
      end: { date: '2027-05-06' },
      details: { name: 'Casa Exemplo' },
    });
    expect(assembleDrafts(stay)).toMatchObject([
      { startAt: '2027-05-03T15:00:00.000Z', startTz: UNKNOWN_TIME_ZONE, reviewState: 'confirmed' },
    ]);
  });
});

describe('merging', () => {
  test('a codeshare number does not double a flight', () => {
    const codeshare = createFlight({ details: { flightNumber: 'ZY9218' } });
    expect(assembleDrafts(codeshare, createFlight({ source: 'markup' }))).toMatchObject([
      { reviewState: 'confirmed', details: { flightNumber: 'ZZ218' } },
    ]);
  });

  test('the same flight a week later is another booking', () => {
    expect(assembleDrafts(createFlight(), createFlight({ date: '2027-05-09' }))).toHaveLength(2);
  });

  test('two legs under one flight number stay apart', () => {
    const onward = createFlight({ route: 'LIS MAD', date: '2027-05-03', times: '10:00 12:20' });
    expect(assembleDrafts(createFlight({ source: 'pass' }), onward)).toHaveLength(2);
  });

  test('a certain value replaces a doubtful one from a more trusted source', () => {
    const guess = createFlight({ source: 'pass', times: '20:20', doubtfulFields: ['startTime'] });
    expect(assembleDrafts(guess, createFlight())).toMatchObject([
      { startAt: '2027-05-03T01:00:00.000Z', reviewState: 'confirmed' },
    ]);
  });

  test('a barcode overrules misread text without review', () => {
    const misread = createFlight({ source: 'ocr', route: 'BOG LIS', confirmationCode: 'RAWMST' });
    const encoded = createFlight({ source: 'barcode', times: '', confirmationCode: 'R4WM8T' });
    expect(assembleDrafts(misread, encoded)).toMatchObject([
      { confirmationCode: 'R4WM8T', reviewState: 'confirmed', details: { fromIata: 'BOS' } },
    ]);
  });

  test.each([
    ['Ana Exemplo-Silva', 'Ana Exemplo-Silva'],
    ['Ana Exernplo', 'Ana Exemplo'],
  ])('the OCR name “%s” beside the encoded “Ana Exemplo” gives “%s”', (printedName, expected) => {
    const bookings = assembleDrafts(
      createFlight({ source: 'ocr', travelers: [printedName] }),
      createFlight({ source: 'barcode', travelers: ['Ana Exemplo'] }),
    );
    expect(bookings).toMatchObject([{ travelers: [expected] }]);
  });

  test('a cancellation that the markup contradicts needs review', () => {
    const bookings = assembleDrafts(
      createFlight({ source: 'markup' }),
      createFlight({ isCancelled: true }),
    );
    expect(bookings).toMatchObject([{ isCancelled: true, reviewState: 'needs_review' }]);
  });

  test('a cancellation without details cancels each leg with its code', () => {
    const confirmationCode = 'K7QX2M';
    const bookings = assembleDrafts(
      createFlight({ source: 'calendar', confirmationCode }),
      createFlight({ source: 'calendar', confirmationCode, date: '2027-05-09' }),
      createDraft('flight', { confirmationCode, isCancelled: true }),
    );
    expect(bookings.map((booking) => booking.isCancelled)).toEqual([true, true]);
  });
});
