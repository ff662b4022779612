import { encode } from 'bcbp';
import { zipSync } from 'fflate';
import { readBoardingPass } from '../../../functions/src/extraction/structured/boardingPass.js';
import {
  BOARDING_PASS,
  buildPassArchive,
  extractFile,
  formatSchedule,
  REFERENCE_DATE,
} from './buildInputs.js';

function buildFields(...rows) {
  return rows.map(([key, label, value]) => ({ key, label, value }));
}

function buildFlightPass(auxiliaryFields, barcodePayload = BOARDING_PASS) {
  return {
    organizationName: 'Zephyr Airways',
    relevantDate: '2027-05-03T07:05+01:00',
    barcodes: [
      { format: 'PKBarcodeFormatAztec', message: barcodePayload, messageEncoding: 'iso-8859-1' },
    ],
    boardingPass: {
      transitType: 'PKTransitTypeAir',
      primaryFields: buildFields(['origin', 'London', 'LHR'], ['destination', 'Lisbon', 'LIS']),
      auxiliaryFields,
    },
  };
}

async function readPass(pass, files) {
  return (await extractFile(buildPassArchive(pass, files))).bookings;
}

describe('boarding-pass barcodes', () => {
  const readPayload = (payload, referenceDate = REFERENCE_DATE) =>
    readBoardingPass({ format: 'aztec', payload }, referenceDate);

  test('the mandatory items give a flight without a time', () => {
    expect(readPayload(BOARDING_PASS)).toMatchObject([
      {
        confirmationCode: 'K7QX2M',
        travelers: ['Ana Exemplo'],
        start: { date: '2027-05-03', time: null },
        details: { flightNumber: 'ZZ1357', fromIata: 'LHR', toIata: 'LIS', seats: ['23C'] },
      },
    ]);
  });

  test.each([
    ['004', '2027-12-28', '2028-01-04'],
    ['364', '2028-01-02', '2027-12-30'],
  ])('day %s seen on %s is %s', (dayOfYear, referenceDate, expected) => {
    const [draft] = readPayload(BOARDING_PASS.replace('123Y', `${dayOfYear}Y`), referenceDate);
    expect(draft.start.date).toBe(expected);
  });

  test('each leg keeps its own baggage allowance', () => {
    const buildLeg = (departureAirport, arrivalAirport, freeBaggageAllowance) => ({
      operatingCarrierPNR: 'K7QX2M',
      operatingCarrierDesignator: 'ZZ',
      flightNumber: '0021',
      flightDate: new Date('2027-05-09'),
      departureAirport,
      arrivalAirport,
      freeBaggageAllowance,
    });
    const legs = [buildLeg('LIS', 'FRA', '1PC'), buildLeg('FRA', 'HND', '30K')];
    const drafts = readPayload(encode({ data: { passengerName: 'EXEMPLO/ANA', legs } }));
    expect(drafts.map(({ details }) => details.baggage)).toEqual(['1PC', '30 kg']);
  });

  test('another payload that begins alike gives nothing', () => {
    expect(
      readPayload('M1 motorway services, junction 14: show this code for a free coffee'),
    ).toEqual([]);
  });
});

describe('Wallet passes', () => {
  test('the departure field wins over the boarding time', async () => {
    const fields = buildFields(
      ['boardingTime', 'Boarding', '07:05'],
      ['departureTime', 'Lähtö', '07:45'],
    );
    const bookings = await readPass(buildFlightPass(fields));
    expect(bookings).toMatchObject([
      {
        startAt: '2027-05-03T06:45:00.000Z',
        reviewState: 'confirmed',
        barcodes: [{ format: 'aztec', payload: BOARDING_PASS, traveler: 'Ana Exemplo' }],
      },
    ]);
  });

  test('a pass with only a boarding time needs review', async () => {
    const bookings = await readPass(
      buildFlightPass(buildFields(['boarding', 'Boarding', '07:05'])),
    );
    expect(bookings).toMatchObject([{ reviewFields: ['startAt'] }]);
  });

  test('labels are translated from a UTF-16 strings file', async () => {
    const strings = Buffer.from('\ufeff"label_4" = "Departs";', 'utf16le');
    const pass = buildFlightPass(buildFields(['f4', 'label_4', '7:45 AM']));
    const bookings = await readPass(pass, { 'en.lproj/pass.strings': strings });
    expect(bookings).toMatchObject([{ startAt: '2027-05-03T06:45:00.000Z' }]);
  });

  test('a bundle keeps a barcode for each traveler', async () => {
    const fields = buildFields(['departs', 'Departs', '07:45']);
    const secondPayload = BOARDING_PASS.replace('ANAMS', 'RUIMR').replace('023C', '023D');
    const bundle = zipSync({
      'ana.pkpass': buildPassArchive(buildFlightPass(fields)),
      'rui.pkpass': buildPassArchive(buildFlightPass(fields, secondPayload)),
    });
    expect((await extractFile(bundle)).bookings).toMatchObject([
      {
        details: { seats: ['23C', '23D'] },
        barcodes: [{ traveler: 'Ana Exemplo' }, { traveler: 'Rui Exemplo' }],
      },
    ]);
  });

  test('a train pass may show its times under the station names', async () => {
    const bookings = await readPass({
      organizationName: 'Alpenbahn',
      barcode: { format: 'PKBarcodeFormatQR', message: 'RAIL-0042' },
      boardingPass: {
        transitType: 'PKTransitTypeTrain',
        headerFields: buildFields(['day', 'Datum', '03.05.2027']),
        primaryFields: buildFields(['a', 'München Hbf', '08:55'], ['b', 'Zürich HB', '12:27']),
        secondaryFields: buildFields(
          ['c', 'Zug', 'EC 196'],
          ['d', 'Wagen', '7'],
          ['e', 'Platz', '61'],
        ),
      },
    });
    expect(bookings).toMatchObject([
      {
        title: 'München Hbf → Zürich HB',
        barcodes: [{ format: 'qr', payload: 'RAIL-0042' }],
        details: { trainNumber: 'EC 196', coach: '7', seats: ['61'] },
      },
    ]);
    expect(formatSchedule(bookings[0])).toBe('2027-05-03 08:55 → 2027-05-03 12:27');
  });

  test('semantic tags need no fields', async () => {
    const bookings = await readPass({
      boardingPass: { transitType: 'PKTransitTypeAir' },
      semantics: {
        airlineCode: 'ZZ',
        flightNumber: 184,
        departureAirportCode: 'HND',
        destinationAirportCode: 'LAX',
        originalDepartureDate: '2027-05-17T00:30+09:00',
        originalArrivalDate: '2027-05-16T18:45-07:00',
      },
    });
    expect(bookings).toMatchObject([
      { title: 'ZZ 184 · HND → LAX', endAt: '2027-05-17T01:45:00.000Z', reviewState: 'confirmed' },
    ]);
  });

  test('a generic pass gives a stay', async () => {
    const secondaryFields = buildFields(
      ['hotel', 'Hotel', 'Hotel Exemplo'],
      ['in', 'Check-in', '3 May 2027'],
      ['out', 'Check-out', '6 May 2027'],
      ['code', 'Confirmation number', 'H55012'],
    );
    const bookings = await readPass({ generic: { secondaryFields } });
    expect(bookings).toMatchObject([
      { confirmationCode: 'H55012', details: { name: 'Hotel Exemplo', checkOut: '2027-05-06' } },
    ]);
  });

  test('an event ticket gives no booking', async () => {
    const primaryFields = buildFields(
      ['event', 'Concert', 'Night Train to Lisbon'],
      ['date', 'Date', '3 May 2027 20:00'],
    );
    expect(await readPass({ eventTicket: { primaryFields } })).toEqual([]);
  });
});
