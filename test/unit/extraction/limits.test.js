import { zipSync } from 'fflate';
import sharp from 'sharp';
import { MAIL_LIMITS } from '../../../functions/domain/limits.js';
import { extractFromMail } from '../../../functions/src/extraction/index.js';
import { PART_LIMITS } from '../../../functions/src/extraction/problems.js';
import {
  buildMail,
  buildPdf,
  extractFile,
  extractMail,
  FLIGHT_LINES,
  listProblemCodes,
} from './buildInputs.js';

const FLIGHT_TEXT = FLIGHT_LINES.join('\n');
const TEN_MEGABYTES = 10 * 1024 * 1024;

/** Adds an encryption dictionary that the empty password does not satisfy. */
async function buildEncryptedPdf() {
  const key = `<${'ab'.repeat(32)}>`;
  const entries = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >> /ID [${key} ${key}]`;
  const pdf = (await buildPdf([FLIGHT_LINES])).toString('latin1');
  return Buffer.from(pdf.replace('trailer\n<<', `trailer\n<< ${entries}`), 'latin1');
}

function buildHugeImage() {
  return sharp({ create: { width: 9000, height: 9000, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

describe('a faulty attachment is named, and the body is still read', () => {
  test.each([
    ['encrypted.pdf', 'pdf-encrypted', buildEncryptedPdf],
    [
      'truncated.pdf',
      'part-damaged',
      async () => (await buildPdf([FLIGHT_LINES])).subarray(0, 300),
    ],
    ['long.pdf', 'pdf-too-long', () => buildPdf(Array(PART_LIMITS.pdfPages + 1).fill([]))],
    [
      'bomb.pkpass',
      'archive-too-large',
      () => zipSync({ 'pass.json': new Uint8Array(TEN_MEGABYTES) }),
    ],
    [
      'truncated.pkpass',
      'part-damaged',
      () => zipSync({ 'pass.json': new Uint8Array(99) }).subarray(0, 40),
    ],
    ['truncated.ics', 'part-damaged', () => 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Flight'],
    [
      'large.ics',
      'calendar-too-large',
      () => 'BEGIN:VCALENDAR\n'.padEnd(PART_LIMITS.calendarBytes + 1),
    ],
    ['huge.png', 'image-too-large', buildHugeImage],
    ['repeated.txt', 'text-too-long', () => ''.padEnd(TEN_MEGABYTES, 'Departure 07:45 ')],
  ])('%s gives %s', async (filename, code, buildContent) => {
    const attachments = [{ filename, content: Buffer.from(await buildContent()) }];
    expect(await extractMail({ text: FLIGHT_TEXT, attachments })).toMatchObject({
      bookings: [{ confirmationCode: 'K7QX2M' }],
      problems: [{ code, message: expect.stringContaining(`“${filename}”`) }],
    });
  });
});

describe('limits on a mail', () => {
  test('the beginning of 10 MB of repeated text is read', async () => {
    const result = await extractFile(
      `Subject: Booking\n\n${FLIGHT_TEXT}\n`.padEnd(TEN_MEGABYTES, 'Thank you for flying.\n'),
    );
    expect([result.bookings.length, listProblemCodes(result)]).toEqual([1, ['text-too-long']]);
  });

  test('an oversize mail is refused', async () => {
    const { problems } = await extractFromMail(Buffer.alloc(MAIL_LIMITS.bytes + 1));
    expect(problems).toEqual([
      { code: 'mail-too-large', message: 'This email is larger than 25 MB, so it wasn’t read.' },
    ]);
  });

  test.each([
    [MAIL_LIMITS.attachments, 1, []],
    [MAIL_LIMITS.attachments + 1, 0, ['too-many-attachments']],
  ])('attachment number %d gives %d booking(s)', async (count, bookingCount, problemCodes) => {
    const fillers = Array(count - 1).fill({ filename: 'terms.doc', content: 'terms' });
    const result = await extractMail({
      attachments: [...fillers, { filename: 'ticket.txt', content: FLIGHT_TEXT }],
    });
    expect([result.bookings.length, listProblemCodes(result)]).toEqual([
      bookingCount,
      problemCodes,
    ]);
  });

  test.each([
    [MAIL_LIMITS.depth, 1, []],
    [MAIL_LIMITS.depth + 1, 0, ['nested-too-deeply']],
  ])(
    'a mail attached %d levels deep gives %d booking(s)',
    async (depth, bookingCount, problemCodes) => {
      let content = await buildMail({ text: FLIGHT_TEXT });
      for (let level = 0; level < depth; level += 1) {
        content = await buildMail({ attachments: [{ filename: 'forward.eml', content }] });
      }
      const result = await extractFile(content);
      expect([result.bookings.length, listProblemCodes(result)]).toEqual([
        bookingCount,
        problemCodes,
      ]);
    },
  );

  test('an aborted signal rejects with its reason', async () => {
    const reason = new Error('aborted by the caller');
    const signal = AbortSignal.abort(reason);
    await expect(extractFromMail(await buildMail({ text: FLIGHT_TEXT }), { signal })).rejects.toBe(
      reason,
    );
  });
});
