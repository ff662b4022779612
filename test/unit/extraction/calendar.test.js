import { extractFile, extractMail, formatSchedule, readFixture } from './buildInputs.js';

function buildCalendar(...events) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...eventLines, 'END:VCALENDAR'].join('\r\n');
}

async function readEvents(...events) {
  return (await extractFile(buildCalendar(...events))).bookings;
}

const FLIGHT_SUMMARY = 'SUMMARY:Flight ZZ218 BOS - LIS';

describe('calendar events', () => {
  test('a zone that the file defines is converted to each airport’s', async () => {
    const { bookings } = await extractFile(readFixture('flight-event.ics'));
    expect(bookings).toMatchObject([
      { confirmationCode: 'K7QX2M', reviewState: 'confirmed', details: { flightNumber: 'ZZ1357' } },
    ]);
    expect(formatSchedule(bookings[0])).toBe('2027-05-03 07:45 → 2027-05-03 08:05');
  });

  test.each([
    ['UTC', 'DTSTART:20270503T010000Z', 'DTEND:20270503T073000Z'],
    [
      'zones without a definition',
      'DTSTART;TZID=America/New_York:20270502T210000',
      'DTEND;TZID=Europe/Lisbon:20270503T083000',
    ],
    ['floating time', 'DTSTART:20270502T210000', 'DTEND:20270503T083000'],
    ['UTC with a duration', 'DTSTART:20270503T010000Z', 'DURATION:PT6H30M'],
  ])('times in %s give the same flight', async (_, ...timeLines) => {
    const bookings = await readEvents([FLIGHT_SUMMARY, ...timeLines]);
    expect(bookings.map(formatSchedule)).toEqual(['2027-05-02 21:00 → 2027-05-03 08:30']);
  });

  test('a described departure keeps its local date when UTC is a day ahead', async () => {
    const description =
      'DESCRIPTION:Flight ZZ218\\nDeparts Boston (BOS) 21:00\\nArrives Lisbon (LIS) 08:30';
    const bookings = await readEvents(['SUMMARY:Trip', description, 'DTSTART:20270503T010000Z']);
    expect(bookings.map(formatSchedule)).toEqual(['2027-05-02 21:00 → 2027-05-03 08:30']);
  });

  test('the location of an event is the origin of its flight', async () => {
    const bookings = await readEvents([
      'SUMMARY:Flight to Lisbon (ZZ 218)',
      'LOCATION:Boston BOS',
      'DTSTART:20270503T010000Z',
    ]);
    expect(bookings).toMatchObject([{ title: 'ZZ 218 · BOS → LIS' }]);
  });

  test.each([
    ['trailing spaces', (text) => text.replaceAll('\n', '  \n')],
    ['CR line endings', (text) => text.replaceAll('\n', '\r')],
    ['an unescaped line break', (text) => text.replace('\\nPassenger: ', '\nPassenger name: ')],
  ])('a file with %s reads like a clean one', async (_, damageText) => {
    const content = readFixture('flight-event.ics');
    expect(await extractFile(damageText(content.toString()))).toEqual(await extractFile(content));
  });

  test('a cancelled event is a cancellation', async () => {
    const bookings = await readEvents([
      FLIGHT_SUMMARY,
      'DTSTART:20270503T010000Z',
      'STATUS:CANCELLED',
    ]);
    expect(bookings).toMatchObject([{ isCancelled: true }]);
  });

  test('the mail supplies the reference that its event lacks', async () => {
    const content = buildCalendar([FLIGHT_SUMMARY, 'DTSTART:20270503T010000Z']);
    const { bookings } = await extractMail({
      text: 'Booking reference: P4RT9W',
      attachments: [{ filename: 'event.bin', content }],
    });
    expect(bookings).toMatchObject([{ confirmationCode: 'P4RT9W' }]);
  });

  test('a train is read from its summary', async () => {
    const bookings = await readEvents([
      'SUMMARY:Köln Hbf -> Hamburg Hbf',
      'DESCRIPTION:ICE 618\\, Wagen 7\\, Platz 61',
      'DTSTART:20270503T060900Z',
      'DTEND:20270503T101400Z',
    ]);
    expect(bookings).toMatchObject([
      { details: { fromStation: 'Köln Hbf', toStation: 'Hamburg Hbf', coach: '7' } },
    ]);
    expect(formatSchedule(bookings[0])).toBe('2027-05-03 08:09 → 2027-05-03 12:14');
  });

  test('the timetable in a description gives each leg', async () => {
    const bookings = await readEvents([
      'SUMMARY:Köln Hbf -> Kiel Hbf',
      'DESCRIPTION:ICE 618\\nab 08:09 Köln Hbf\\nan 12:14 Hamburg Hbf\\n\\nRE 70\\nab 12:43 Hamburg Hbf\\nan 13:55 Kiel Hbf',
      'DTSTART:20270503T060900Z',
      'DTEND:20270503T115500Z',
    ]);
    expect(bookings.map((booking) => booking.title)).toEqual([
      'Köln Hbf → Hamburg Hbf',
      'Hamburg Hbf → Kiel Hbf',
    ]);
  });

  test('the check-out day of an all-day stay needs review', async () => {
    const bookings = await readEvents([
      'SUMMARY:Stay at Hotel Exemplo',
      'DESCRIPTION:Confirmation number: H55012',
      'LOCATION:Rua do Cais 4\\, Lisboa\\, Portugal',
      'DTSTART;VALUE=DATE:20270503',
      'DTEND;VALUE=DATE:20270506',
    ]);
    expect(bookings).toMatchObject([
      {
        startTz: 'Europe/Lisbon',
        reviewFields: ['checkOut'],
        details: { name: 'Hotel Exemplo', checkOut: '2027-05-06' },
      },
    ]);
  });

  test('a pick-up event and a drop-off event make one rental', async () => {
    const buildEvent = (summary, start) => [
      `SUMMARY:${summary}`,
      'LOCATION:Faro Airport',
      `DTSTART:${start}`,
    ];
    const bookings = await readEvents(
      buildEvent('Return rental car', '20270506T170000Z'),
      buildEvent('Pick up rental car', '20270503T083000Z'),
    );
    expect(bookings.map(formatSchedule)).toEqual(['2027-05-03 09:30 → 2027-05-06 18:00']);
  });

  test.each([
    'Haircut with Sam',
    'Berlin - Paris sales call',
    'Conference dinner at Hotel Exemplo',
  ])('“%s” gives no booking', async (summary) => {
    const event = [`SUMMARY:${summary}`, 'DTSTART:20270503T170000Z', 'DTEND:20270503T190000Z'];
    expect(await readEvents(event)).toEqual([]);
  });
});
