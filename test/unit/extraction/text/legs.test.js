import { readDrafts } from './readText.js';

function describeFlights(text) {
  return readDrafts(text).map(
    ({ details, start }) =>
      `${details.flightNumber} ${details.fromIata}-${details.toIata} ${start.date} ${start.time}`,
  );
}

const ROUND_TRIP = ['TP1024 LIS-MAD 2027-05-03 07:00', 'TP1025 MAD-LIS 2027-05-09 18:30'];

describe('the order of fields does not matter', () => {
  test.each([
    [
      'number first',
      `TP1024  3 May 2027  LIS 07:00  MAD 09:20
       TP1025  9 May 2027  MAD 18:30  LIS 18:50`,
    ],
    [
      'number last',
      `3 May 2027\n07:00 Lisbon\n09:20 Madrid\nFlight TP1024
       9 May 2027\n18:30 Madrid\n18:50 Lisbon\nFlight TP1025`,
    ],
    [
      'date last',
      `Flight TP1024\nLisbon to Madrid\n07:00 - 09:20\n3 May 2027
       Flight TP1025\nMadrid to Lisbon\n18:30 - 18:50\n9 May 2027`,
    ],
    [
      'one leg in each column',
      `Flight    TP1024       TP1025
       Date      3 May 2027   9 May 2027
       From      Lisbon       Madrid
       To        Madrid       Lisbon
       Departs   07:00        18:30
       Arrives   09:20        18:50`,
    ],
  ])('%s', (_, text) => {
    expect(describeFlights(text)).toEqual(ROUND_TRIP);
  });
});

test('a connection after midnight takes the next day', () => {
  expect(
    describeFlights(`3 May 2027
      Flight TP202  EWR 18:30  LIS 06:25
      Flight TP1024  LIS 08:00  MAD 10:20`),
  ).toEqual(['TP202 EWR-LIS 2027-05-03 18:30', 'TP1024 LIS-MAD 2027-05-04 08:00']);
});

test('the summary of a direction is not a leg', () => {
  expect(
    describeFlights(`Porto to Madrid, 3 May 2027, 06:00 - 10:20
      Flight TP1921  OPO 06:00  LIS 07:00
      Flight TP1024  LIS 08:00  MAD 10:20`),
  ).toEqual(['TP1921 OPO-LIS 2027-05-03 06:00', 'TP1024 LIS-MAD 2027-05-03 08:00']);
});

test('a codeshare keeps the number that was sold', () => {
  expect(
    describeFlights('Flight UA6801  3 May 2027  LIS 07:00  MAD 09:20\nOperated by TAP as TP1024'),
  ).toEqual(['UA6801 LIS-MAD 2027-05-03 07:00']);
});

test('a schedule change gives only the new time', () => {
  expect(
    describeFlights(`Original flight\nTP1024  3 May 2027  LIS 07:00  MAD 09:20
      New flight\nTP1024  3 May 2027  LIS 08:10  MAD 10:30`),
  ).toEqual(['TP1024 LIS-MAD 2027-05-03 08:10']);
});

test('the flight time tells two cities of one name apart', () => {
  const [draft] = readDrafts('Flight DL2140  3 May 2027  Atlanta 10:00  Birmingham 09:55');
  expect(draft).toMatchObject({ details: { toIata: 'BHM' }, doubtfulFields: [] });
});

test('a city with several airports leaves the airport doubtful', () => {
  const [draft] = readDrafts('Flight TP1350  3 May 2027  Lisbon 07:00  London 09:45');
  expect(draft.doubtfulFields).toEqual(['toIata']);
});

test('a train whose number is also a flight number stays a train', () => {
  const drafts = readDrafts(`Treno FR 9612  3 maggio 2027
    Roma Termini 07:10  Milano Centrale 10:50\nCarrozza 6 Posto 12A`);
  expect(drafts).toMatchObject([
    { type: 'train', details: { trainNumber: 'FR 9612', coach: '6', seats: ['12A'] } },
  ]);
});

test('a timetable row with two times ends one train and starts the next', () => {
  const drafts = readDrafts(
    [
      'Reise am 03.05.2027',
      'Bahnhof          Ankunft   Abfahrt   Zug',
      'Hamburg Hbf                08:01     ICE 71',
      'Hannover Hbf     09:20     09:31     IC 2049',
      'Magdeburg Hbf    10:57',
    ].join('\n'),
  );
  expect(drafts.map(({ details }) => [details.trainNumber, details.toStation])).toEqual([
    ['ICE 71', 'Hannover Hbf'],
    ['IC 2049', 'Magdeburg Hbf'],
  ]);
});

test('a table that was flattened to one line for each cell gets its columns back', () => {
  const header = ['Flight', 'Date', 'Boarding', 'Departure', 'Arrival'];
  const values = ['TP1024', '3 May 2027', '06:30', '07:00', '09:20'];
  expect(describeFlights(['Lisbon - Madrid', ...header, ...values].join('\n'))).toEqual([
    ROUND_TRIP[0],
  ]);
});

test('a row that OCR merged into one cell takes its labels in order', () => {
  expect(
    describeFlights(
      'LISBON LIS MADRID MAD\nFLIGHT DATE BOARDING DEPARTS\nTP1024 03MAY 06:30 07:00',
    ),
  ).toEqual([ROUND_TRIP[0]]);
});

test('the date of a forwarded header is not a travel date', () => {
  const [draft] = readDrafts(`From: Airline <a@example.com>\nDate: 8 January 2027 09:00
Subject: Your flight on 3 May 2027\nTo: b@example.com\nFlight TP1024  LIS 07:00  MAD 09:20`);
  expect(draft.start).toMatchObject({ date: '2027-05-03', time: '07:00' });
});

test('a cancellation that holds only a reference gives a cancelled draft', () => {
  expect(readDrafts('Your hotel booking has been cancelled.\nReference: H55012')).toMatchObject([
    { type: 'hotel', confirmationCode: 'H55012', isCancelled: true },
  ]);
});

test('a bus ticket gives nothing', () => {
  expect(
    readDrafts('Bus ticket, 3 May 2027\n08:00 Berlin central bus station\n11:15 Hamburg ZOB'),
  ).toEqual([]);
});
