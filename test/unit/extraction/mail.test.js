import { buildFlightReservation } from '../../fixtures/mail/confirmationMail.js';
import {
  BOARDING_PASS,
  buildJsonLd,
  buildMail,
  buildPdf,
  extractFile,
  extractMail,
  FLIGHT_LINES,
  formatSchedule,
  readFixture,
  renderBarcode,
} from './buildInputs.js';

const FLIGHT_TEXT = FLIGHT_LINES.join('\n');
const MARKUP_FLIGHT = buildFlightReservation({
  flightNumber: 'ZZ1357',
  traveler: 'Ana Exemplo',
  departureTime: '2027-05-03T07:45+01:00',
  arrivalTime: '2027-05-03T10:25+01:00',
});

describe('forwards', () => {
  test('the quoted date supplies the year and the mail’s date', async () => {
    const { bookings, mailDate } = await extractFile(readFixture('flight-forwarded.eml'));
    expect(bookings.map(formatSchedule)).toEqual(['2027-01-02 21:00 → 2027-01-03 08:30']);
    expect(mailDate).toBe('2026-12-20T15:05:00.000Z');
  });

  test.each([
    [
      'Outlook',
      'Von: Zephyr\nGesendet: Montag, 5. April 2027 14:05\nAn: Ana\nBetreff: Buchung',
      '14:05',
    ],
    [
      'Apple Mail',
      '> From: Zephyr\n> Subject: Flight on 3 May 2027\n> Date: 5 April 2027 at 14:05:00 GMT+2',
      '12:05',
    ],
    ['French Gmail', 'De : Zephyr\nDate: lun. 5 avr. 2027 à 14:05\nSubject: Réservation', '14:05'],
    ['a month-first program', 'From: Zephyr\nSent: 4/5/2027 2:05 PM\nSubject: Booking', '14:05'],
  ])('the quoted date of %s is read', async (_, headers, expectedTime) => {
    const { mailDate } = await extractMail({ text: `${headers}\n\n${FLIGHT_TEXT}` });
    expect(mailDate).toBe(`2027-04-05T${expectedTime}:00.000Z`);
  });

  test('an attached message is read with its own date and attachments', async () => {
    const attachments = [{ filename: 'ticket.pdf', content: await buildPdf([FLIGHT_LINES]) }];
    const content = await buildMail({ date: '2027-03-01T08:00:00Z', attachments });
    const result = await extractMail({ attachments: [{ contentType: 'message/rfc822', content }] });
    expect(result).toMatchObject({
      mailDate: '2027-03-01T08:00:00.000Z',
      bookings: [{ confirmationCode: 'K7QX2M' }],
    });
  });

  test('a mail without a date takes its year from referenceDate', async () => {
    const result = await extractFile(`Subject: Booking\n\n${FLIGHT_TEXT.replace(' 2027', '')}`);
    expect(result).toMatchObject({
      mailDate: null,
      bookings: [{ startAt: '2027-05-03T06:45:00.000Z' }],
    });
  });
});

describe('the encoding of a mail', () => {
  const text = FLIGHT_TEXT.replace('Ana Exemplo', 'Zoë Müller');
  const buildRawMail = (charset, transferEncoding, body) =>
    `Subject: Booking\nContent-Type: text/plain; charset=${charset}\nContent-Transfer-Encoding: ${transferEncoding}\n\n${body}`;

  test.each([
    ['Latin-1', Buffer.from(buildRawMail('iso-8859-1', '8bit', text), 'latin1')],
    [
      'UTF-16 in base64',
      buildRawMail('utf-16le', 'base64', Buffer.from(text, 'utf16le').toString('base64')),
    ],
    [
      'quoted-printable',
      buildRawMail('windows-1252', 'quoted-printable', text.replace('ë Mü', '=EB M=\n=FC')),
    ],
    ['CRLF line endings', buildRawMail('utf-8', '8bit', text).replaceAll('\n', '\r\n')],
    ['quoting', buildRawMail('utf-8', '8bit', `> ${text.replaceAll('\n', '\n> ')}`)],
    ['upper case', buildRawMail('utf-8', '8bit', text.toUpperCase())],
    ['lower case', buildRawMail('utf-8', '8bit', text.toLowerCase())],
  ])('%s does not change the result', async (_, rawMail) => {
    const expected = await extractFile(buildRawMail('utf-8', '8bit', text));
    expect(expected.bookings).toMatchObject([{ travelers: ['Zoë Müller'] }]);
    expect(await extractFile(rawMail)).toEqual(expected);
  });
});

describe('several parts of one mail', () => {
  test('text, HTML and a PDF give one booking', async () => {
    const { bookings } = await extractMail({
      text: FLIGHT_TEXT,
      html: FLIGHT_LINES.map((line) => `<p>${line}</p>`).join(''),
      attachments: [{ filename: 'ticket.pdf', content: await buildPdf([FLIGHT_LINES]) }],
    });
    expect(bookings).toMatchObject([{ reviewState: 'confirmed', travelers: ['Ana Exemplo'] }]);
  });

  test('the plain text is read when the HTML holds no booking', async () => {
    const { bookings } = await extractMail({ text: FLIGHT_TEXT, html: '<img src="cid:ticket">' });
    expect(bookings).toHaveLength(1);
  });

  test('text adds the seats, baggage and travelers that markup lacks', async () => {
    const visibleText = `${FLIGHT_TEXT}\nPassenger: Rui Exemplo\nSeats: 23C, 23D\nBaggage: 1 x 23 kg`;
    const { bookings } = await extractMail({ html: buildJsonLd(MARKUP_FLIGHT, visibleText) });
    expect(bookings).toMatchObject([
      {
        travelers: ['Ana Exemplo', 'Rui Exemplo'],
        details: { seats: ['23C', '23D'], baggage: expect.stringContaining('23') },
      },
    ]);
  });

  test('markup wins a conflict with text, and the field needs review', async () => {
    const { bookings } = await extractMail({
      html: buildJsonLd(MARKUP_FLIGHT, FLIGHT_TEXT.replace('07:45', '07:55')),
    });
    expect(bookings).toMatchObject([
      { startAt: '2027-05-03T06:45:00.000Z', reviewFields: ['startAt'] },
    ]);
  });

  test('a barcode picture in the body joins its flight', async () => {
    const content = await renderBarcode('azteccode', BOARDING_PASS);
    const { bookings } = await extractMail({
      html: `<pre>${FLIGHT_TEXT}</pre><img src="cid:pass">`,
      attachments: [{ filename: 'pass.png', cid: 'pass', content }],
    });
    expect(bookings).toMatchObject([
      { details: { seats: ['23C'] }, barcodes: [{ payload: BOARDING_PASS }] },
    ]);
  });
});
