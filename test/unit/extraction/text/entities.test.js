import { listAirportMentions } from '../../../../functions/src/extraction/text/entities/airportMentions.js';
import { listBookingTokens } from '../../../../functions/src/extraction/text/entities/annotatePage.js';
import { listBaggageAllowances } from '../../../../functions/src/extraction/text/entities/baggage.js';
import { isCancellation } from '../../../../functions/src/extraction/text/entities/cancellation.js';
import { listReferences } from '../../../../functions/src/extraction/text/entities/references.js';
import { listTravelers } from '../../../../functions/src/extraction/text/entities/travelers.js';
import { listTokens } from '../../../../functions/src/extraction/text/page/spans.js';
import { createAnnotatedPage } from './readText.js';

function listValues(text, kind, context) {
  return listBookingTokens(createAnnotatedPage(text, context).cells, kind).map(
    ({ value }) => value,
  );
}

describe('dates', () => {
  test.each([
    ['2027-05-03', ['2027-05-03']],
    ['06MAY27', ['2027-05-06']],
    ['22Dec2027', ['2027-12-22']],
    ['Monday, May 3rd, 2027', ['2027-05-03']],
    ['Mo., 3. März 2027', ['2027-03-03']],
    ['16 de mar. de 2027', ['2027-03-16']],
    ['mar. 4 mai 2027', ['2027-05-04']],
    ['1er août 2027', ['2027-08-01']],
    ['3 mrt 2027', ['2027-03-03']],
    ['07 JUN 12:10', ['2027-06-07']],
    ['3.5.27', ['2027-05-03']],
    ['05/23/2027', ['2027-05-23']],
    ['dal 3 al 6 maggio 2027', ['2027-05-03', '2027-05-06']],
    ['May 3-6, 2027', ['2027-05-03', '2027-05-06']],
    ['31 February 2027', []],
    ['Booked on 8 January 2027', []],
  ])('%s', (text, expected) => {
    expect(listValues(text, 'date')).toEqual(expected);
  });

  test('a date without a year falls after the mail, across New Year', () => {
    expect(listValues('Fri 6 Feb', 'date', { referenceDate: '2026-12-15' })).toEqual([
      '2027-02-06',
    ]);
  });

  test('one unambiguous date settles the order of the others', () => {
    expect(listValues('05/03/2027\n05/23/2027', 'date')).toEqual(['2027-05-03', '2027-05-23']);
  });

  test('an order that nothing settles is doubtful', () => {
    const [date] = listTokens(createAnnotatedPage('05/03/2027 at 3:00 pm').cells, 'date');
    expect(date.isDoubtful).toBe(true);
  });
});

describe('times', () => {
  test.each([
    ['07:45', ['07:45']],
    ['12:05 AM', ['00:05']],
    ['3pm', ['15:00']],
    ['12 noon', ['12:00']],
    ['22h30', ['22:30']],
    ['7.45 Uhr', ['07:45']],
    ['Departs 0745', ['07:45']],
    ['1h 30m', []],
    ['€ 12.40', []],
    ['Boarding 07:15 Departure 07:45', ['07:45']],
    ['Departure   Gate closes\n07:45       07:15', ['07:45']],
  ])('%j', (text, expected) => {
    expect(listValues(text, 'time')).toEqual(expected);
  });
});

describe('flight numbers', () => {
  test.each([
    ['KL 0605', ['KL605']],
    ['Vol U2-8714', ['U28714']],
    ['Delta 1421', ['DL1421']],
    ['Thank you for flying easyJet\nFlight 2163', ['U22163']],
    ['Airbus A320', []],
    ['Meet at 10 by the desk', []],
    ['Booking reference: BA1234', []],
  ])('%j', (text, expected) => {
    const tokens = listTokens(createAnnotatedPage(text).cells, 'number');
    expect(tokens.flatMap((token) => token.flight?.value ?? [])).toEqual(expected);
  });

  test('a letter misread for a digit is corrected in OCR text', () => {
    const [token] = listTokens(
      createAnnotatedPage('Flight LH4O0', { isOcr: true }).cells,
      'number',
    );
    expect(token.flight.value).toBe('LH400');
  });
});

describe('airports', () => {
  test.each([
    ['LIS - MAD', ['LIS', 'MAD']],
    ['Lissabon nach München', ['LIS', 'MUC']],
    ['Paris (Orly)', ['ORY']],
    ['Milan Bergamo (BGY)', ['BGY']],
    ['Heathrow', ['LHR']],
    ['TOTAL FOR THE TRIP IN EUR', []],
  ])('%s', (text, expected) => {
    const page = createAnnotatedPage(text);
    const mentions = listAirportMentions(page, page.cells[0]);
    expect(mentions.map(({ candidates }) => candidates.join())).toEqual(expected);
  });
});

describe('references', () => {
  test.each([
    ['Your confirmation number is: 4820917365.', ['4820917365']],
    ['Référence dossier : QWERTY', ['QWERTY']],
    ['Número de reserva\n100 200 300', ['100200300']],
    ['Booking confirmed', []],
    ['PIN: 48209', []],
  ])('%j', (text, expected) => {
    expect(listReferences(createAnnotatedPage(text)).map(({ value }) => value)).toEqual(expected);
  });
});

describe('travelers', () => {
  test.each([
    ['Passenger: SILVA/ANA MRS', ['Ana Silva']],
    ['Gast: BRANDT, Jonas', ['Jonas Brandt']],
    ['Guests: Ana Silva, Rui Costa', ['Ana Silva', 'Rui Costa']],
    ['Passagers\nMme Léa Roux\nM. Paul Roux', ['Léa Roux', 'Paul Roux']],
    ['First name   Last name\nAna          Silva', ['Ana Silva']],
    ['Dear Ana Silva,', ['Ana Silva']],
    ['Dear Ms Silva,\nGuests: 2 adults', []],
  ])('%j', (text, expected) => {
    expect(listTravelers(createAnnotatedPage(text))).toEqual(expected);
  });
});

describe('baggage', () => {
  test.each([
    ['Baggage allowance:   1PC', ['1PC']],
    ['Freigepäck: 1 x 23 kg', ['1 x 23 kg']],
    ['Cabin bag 8 kg\n1 checked bag', ['1 checked bag']],
    ['Add a 20 kg bag from €25', []],
  ])('%j', (text, expected) => {
    const allowances = listBaggageAllowances(createAnnotatedPage(text));
    expect(allowances.map(({ value }) => value)).toEqual(expected);
  });
});

describe('cancellations', () => {
  test.each([
    ['Your booking has been cancelled.', true],
    ['Ihre Buchung wurde storniert', true],
    ['Votre réservation est annulée', true],
    ['This booking can be cancelled until 1 May.', false],
    ['Free cancellation', false],
    ['Die Buchung kann kostenlos storniert werden.', false],
  ])('%s', (text, expected) => {
    expect(isCancellation(createAnnotatedPage(text))).toBe(expected);
  });
});
