import { buildCar, buildFlight, buildHotel, buildTrain } from '../../../dev/bookingBuilders.js';
import { computeWarnings, findConnections } from '../../../functions/domain/warnings.js';

const UNDATED_TRIP = { startDate: null, endDate: null };
const MAY_TRIP = { startDate: '2027-05-03', endDate: '2027-05-06' };
const CANCELLED_AT = '2027-04-01T00:00:00.000Z';

function listWarnings(bookings) {
  return computeWarnings({ trip: UNDATED_TRIP, bookings });
}

function listMissingNights(bookings, trip = MAY_TRIP) {
  return computeWarnings({ trip, bookings })
    .filter(({ kind }) => kind === 'missing_night')
    .map(({ night }) => night);
}

function buildOnwardFlight(time, overrides) {
  const times = { startLocal: `2027-05-03T${time}`, endLocal: '2027-05-03T20:00' };
  return buildFlight({ fromIata: 'LIS', toIata: 'MAD', ...times, ...overrides });
}

describe('tight connections', () => {
  // Arrives at LIS at 10:00.
  const arriving = buildFlight();

  test.each([
    ['10:00', 1],
    ['10:59', 1],
    ['11:00', 0],
    ['09:30', 1],
  ])('a departure at %s after an arrival at 10:00 gives %i warnings', (time, expectedCount) => {
    expect(listWarnings([arriving, buildOnwardFlight(time)])).toHaveLength(expectedCount);
  });

  test('lists the arriving leg before the departing leg', () => {
    const departing = buildOnwardFlight('10:40');
    expect(listWarnings([departing, arriving])).toMatchObject([
      { kind: 'tight_connection', bookingIds: [arriving.id, departing.id], night: null },
    ]);
  });

  test('ignores a departure from another airport', () => {
    expect(listWarnings([arriving, buildOnwardFlight('10:40', { fromIata: 'OPO' })])).toEqual([]);
  });

  test('is not hidden by an unrelated leg between the two', () => {
    const unrelated = buildOnwardFlight('10:10', { fromIata: 'OPO' });
    expect(listWarnings([arriving, unrelated, buildOnwardFlight('10:40')])).toHaveLength(1);
  });

  test('is raised for legs with different travelers', () => {
    const legs = [
      buildFlight({ travelers: ['Ana'] }),
      buildOnwardFlight('10:40', { travelers: ['Ben'] }),
    ];
    expect(listWarnings(legs)).toHaveLength(1);
  });

  test('matches station names regardless of case, accents and punctuation', () => {
    const onward = buildTrain({
      fromStation: 'PORTO-CAMPANHA',
      toStation: 'Braga',
      startLocal: '2027-05-06T17:10',
      endLocal: '2027-05-06T18:00',
    });
    expect(listWarnings([buildTrain(), onward])).toHaveLength(1);
  });

  test.each([
    ['is cancelled', { cancelledAt: CANCELLED_AT }],
    ['has no arrival time', { endLocal: null }],
    ['has no departure time', { startLocal: null }],
  ])('ignores an arriving leg that %s', (_, overrides) => {
    expect(listWarnings([buildFlight(overrides), buildOnwardFlight('10:40')])).toEqual([]);
  });

  test('does not match two missing airports', () => {
    const legs = [buildFlight({ toIata: null }), buildOnwardFlight('10:40', { fromIata: null })];
    expect(listWarnings(legs)).toEqual([]);
  });

  test('measures elapsed time on the night that clocks go forward', () => {
    const legs = [
      buildFlight({ startLocal: '2027-03-27T22:00', endLocal: '2027-03-28T00:40' }),
      buildOnwardFlight(null, { startLocal: '2027-03-28T02:20', endLocal: '2027-03-28T05:00' }),
    ];
    expect(findConnections(legs)).toMatchObject([{ gapMinutes: 40 }]);
  });
});

describe('findConnections', () => {
  test('pairs a departure with the latest arrival, whatever the gap', () => {
    const latest = buildFlight({ startLocal: '2027-05-03T06:00', endLocal: '2027-05-03T11:00' });
    const departing = buildOnwardFlight('13:50');
    expect(findConnections([latest, buildFlight(), departing])).toEqual([
      { arriving: latest, departing, gapMinutes: 170 },
    ]);
  });

  test.each(['07:20', '06:00'])(
    'ignores an inbound leg that sets off no earlier than %s',
    (time) => {
      expect(findConnections([buildFlight(), buildOnwardFlight(time)])).toEqual([]);
    },
  );
});

describe('overlapping stays', () => {
  const stay = buildHotel({ checkIn: '2027-05-03', checkOut: '2027-05-06' });

  test('gives one warning that lists both stays', () => {
    const second = buildHotel({ checkIn: '2027-05-05', checkOut: '2027-05-07' });
    expect(listWarnings([second, stay])).toMatchObject([
      { kind: 'overlap_stay', bookingIds: [stay.id, second.id], night: null },
    ]);
  });

  test('touching stays do not overlap, whatever their times', () => {
    const second = buildHotel({
      checkIn: '2027-05-06',
      checkOut: '2027-05-08',
      checkInTime: '08:00',
    });
    expect(listWarnings([stay, second])).toEqual([]);
  });

  test('a long stay overlaps each stay inside it', () => {
    const first = buildHotel({ checkIn: '2027-05-04', checkOut: '2027-05-05' });
    const second = buildHotel({ checkIn: '2027-05-05', checkOut: '2027-05-06' });
    expect(listWarnings([stay, first, second]).map(({ bookingIds }) => bookingIds)).toEqual([
      [stay.id, first.id],
      [stay.id, second.id],
    ]);
  });

  test.each([
    ['a cancelled stay', buildHotel({ cancelledAt: CANCELLED_AT })],
    ['a stay without a check-out date', buildHotel({ checkOut: null })],
    ['a tombstone', { id: 'deleted', deletedAt: CANCELLED_AT }],
  ])('ignores %s', (_, booking) => {
    expect(listWarnings([stay, booking])).toEqual([]);
  });
});

describe('missing nights', () => {
  const ALL_NIGHTS = ['2027-05-03', '2027-05-04', '2027-05-05'];

  test('reports each night up to the one before the end date', () => {
    expect(computeWarnings({ trip: MAY_TRIP, bookings: [] })).toMatchObject(
      ALL_NIGHTS.map((night) => ({ kind: 'missing_night', bookingIds: [], night })),
    );
  });

  test.each([
    [null, null],
    ['2027-05-03', null],
    [null, '2027-05-06'],
    ['2027-05-03', '2027-05-03'],
  ])('a trip from %s to %s has none', (startDate, endDate) => {
    expect(listMissingNights([], { startDate, endDate })).toEqual([]);
  });

  test('a stay does not cover the night of its check-out', () => {
    expect(listMissingNights([buildHotel({ checkOut: '2027-05-05' })])).toEqual(['2027-05-05']);
  });

  test.each([
    ['2027-05-03T23:59', '2027-05-04T04:01', ['2027-05-04', '2027-05-05']],
    ['2027-05-03T23:59', '2027-05-04T04:00', ALL_NIGHTS],
    ['2027-05-04T00:00', '2027-05-04T09:00', ALL_NIGHTS],
    ['2027-05-03T20:00', '2027-05-05T09:00', ['2027-05-05']],
    ['2027-05-03T20:00', '2027-05-05T03:00', ['2027-05-04', '2027-05-05']],
  ])('a train from %s to %s leaves %j', (startLocal, endLocal, expectedNights) => {
    expect(listMissingNights([buildTrain({ startLocal, endLocal })])).toEqual(expectedNights);
  });

  test('reads the departure and the arrival in their own zones', () => {
    const times = { startLocal: '2027-05-03T23:40', endLocal: '2027-05-04T11:10' };
    const flight = buildFlight({ fromIata: 'BOS', toIata: 'LIS', ...times });
    expect(listMissingNights([flight])).toEqual(['2027-05-04', '2027-05-05']);
  });

  test('a westbound date-line flight covers the skipped night', () => {
    const times = { startLocal: '2027-05-03T22:30', endLocal: '2027-05-05T06:30' };
    const flight = buildFlight({ fromIata: 'LAX', toIata: 'SYD', ...times });
    expect(listMissingNights([flight])).toEqual(['2027-05-05']);
  });

  test.each([
    ['2027-03-27', '2027-03-28', '04:01', 0],
    ['2027-03-27', '2027-03-28', '04:00', 1],
    ['2027-10-30', '2027-10-31', '04:01', 0],
    ['2027-10-30', '2027-10-31', '04:00', 1],
  ])(
    'on the daylight-saving night %s to %s, arriving at %s leaves %i',
    (startDate, endDate, time, expectedCount) => {
      const train = buildTrain({
        startLocal: `${startDate}T22:00`,
        endLocal: `${endDate}T${time}`,
      });
      expect(listMissingNights([train], { startDate, endDate })).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['a rental car', buildCar()],
    ['a cancelled stay', buildHotel({ cancelledAt: CANCELLED_AT })],
    [
      'a leg in an unknown zone',
      { ...buildTrain({ startLocal: '2027-05-03T20:00' }), endTz: 'Mars/Base' },
    ],
  ])('%s covers no night', (_, booking) => {
    expect(listMissingNights([booking])).toEqual(ALL_NIGHTS);
  });
});

describe('warning keys', () => {
  const getOverlapKey = (overrides) =>
    listWarnings([buildHotel({ id: 'a' }), buildHotel({ id: 'b', ...overrides })])[0].key;
  const getConnectionKey = (overrides) =>
    listWarnings([
      buildFlight({ id: 'a' }),
      buildOnwardFlight('10:40', { id: 'b', ...overrides }),
    ])[0].key;

  test('survive an edit of notes, seats or travelers', () => {
    expect(getOverlapKey({ notes: 'Sea view', travelers: ['Ana'] })).toBe(getOverlapKey());
    expect(getConnectionKey({ seats: ['22A'] })).toBe(getConnectionKey());
  });

  test.each([{ id: 'c' }, { checkOut: '2027-05-07' }, { name: 'Hostal' }, { address: 'Rua 1' }])(
    'of an overlap change with %j',
    (overrides) => {
      expect(getOverlapKey(overrides)).not.toBe(getOverlapKey());
    },
  );

  test.each([{ startLocal: '2027-05-03T10:45' }, { toIata: 'BCN' }])(
    'of a connection change with %j',
    (overrides) => {
      expect(getConnectionKey(overrides)).not.toBe(getConnectionKey());
    },
  );
});
