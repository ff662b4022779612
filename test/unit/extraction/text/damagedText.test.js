import { readdirSync, readFileSync } from 'node:fs';
import { layoutHtml } from '../../../../functions/src/extraction/layout/htmlLayout.js';
import { layoutPlainText } from '../../../../functions/src/extraction/layout/plainTextLayout.js';
import { readTextDrafts } from '../../../../functions/src/extraction/text/index.js';
import { BOOKING_TYPES } from '../../../../functions/domain/bookingSchema.js';
import { readDrafts } from './readText.js';

const FIXTURE_DIRECTORY = new URL('../../../fixtures/confirmations/', import.meta.url);
const SLICE_COUNT = 6;
const MAX_SLICE_LENGTH = 900;

const mails = readdirSync(FIXTURE_DIRECTORY).map((id) =>
  readFileSync(new URL(`${id}/input.eml`, FIXTURE_DIRECTORY), 'utf8'),
);

/** A Lehmer generator of integers below `limit`. */
function createRandom(seed) {
  let state = seed;
  return (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

function spliceMails(getRandom) {
  return Array.from({ length: SLICE_COUNT }, () => {
    const mail = mails[getRandom(mails.length)];
    const start = getRandom(mail.length);
    return mail.slice(start, start + getRandom(MAX_SLICE_LENGTH));
  }).join('');
}

test.each([1, 2, 3])('spliced mails give only well-formed drafts (seed %i)', (seed) => {
  const getRandom = createRandom(seed);
  const drafts = Array.from({ length: 40 }, () => spliceMails(getRandom))
    .flatMap((text) => [layoutPlainText(text), layoutHtml(text)])
    .flatMap((lines) => readTextDrafts(lines, { referenceDate: '2027-01-10', isOcr: seed === 1 }));
  expect(drafts.length).toBeGreaterThan(0);
  for (const { type, start } of drafts) {
    expect(BOOKING_TYPES).toContain(type);
    expect(Date.parse(`${start.date ?? '2027-01-10'}T${start.time ?? '00:00'}Z`)).not.toBeNaN();
  }
});

test.each(['1 ', '.', '08:00 ', 'Seat 12A  ', 'Booking reference AB1234\n'])(
  'a flight is still read before %j repeated without end',
  (unit) => {
    const [draft] = readDrafts(
      `Flight TP1024  3 May 2027  LIS 07:00  MAD 09:20\n${unit.repeat(50_000)}`,
    );
    expect(draft.details).toMatchObject({ flightNumber: 'TP1024', fromIata: 'LIS', toIata: 'MAD' });
  },
);
