// Each directory of the fixtures holds a mail, `input.eml`, and its model-labelled `expected.json`.
import { readdirSync, readFileSync } from 'node:fs';
import PostalMime from 'postal-mime';
import { getComparisonKey } from '../../../../functions/domain/text.js';
import { layoutHtml } from '../../../../functions/src/extraction/layout/htmlLayout.js';
import { layoutPlainText } from '../../../../functions/src/extraction/layout/plainTextLayout.js';
import { readTextDrafts } from '../../../../functions/src/extraction/text/index.js';

const FIXTURE_DIRECTORY = new URL('../../../fixtures/confirmations/', import.meta.url);
// Example: "\r\n".
const LINE_BREAK = /\r?\n/;
// A mail may print more of these than the label holds, as in "20 kg p.p." or "Hobart Airport (HBA)".
const NAME_FIELDS = [
  ...['airline', 'baggage', 'name', 'company', 'pickupPlace'],
  ...['trainNumber', 'fromStation', 'toStation'],
];

async function loadFixture(id) {
  const readFile = (name) => readFileSync(new URL(`${id}/${name}`, FIXTURE_DIRECTORY));
  const { subject, from, date, html, text } = await PostalMime.parse(readFile('input.eml'));
  const context = { subject, senderName: from.name, referenceDate: date.slice(0, 10) };
  return { id, html, text, context, bookings: JSON.parse(readFile('expected.json')).bookings };
}

const fixtures = await Promise.all(readdirSync(FIXTURE_DIRECTORY).map(loadFixture));

function layoutBody({ html, text }) {
  return html ? layoutHtml(html) : layoutPlainText(text);
}

function formatMoment({ date, time }) {
  return `${date}T${time}`;
}

function getNameKeys(names) {
  return names.map((name) => name.split(' ').map(getComparisonKey).sort().join(' ')).sort();
}

function findDraft(drafts, { type, startLocal, details }) {
  return drafts.find(
    (draft) =>
      draft.type === type &&
      (type === 'hotel'
        ? draft.start.date === details.checkIn
        : formatMoment(draft.start) === startLocal),
  );
}

function expectDetails(draft, { checkIn, checkOut, ...expectedDetails }) {
  if (checkOut) expect(draft.end.date).toBe(checkOut);
  for (const [field, expected] of Object.entries(expectedDetails)) {
    if (NAME_FIELDS.includes(field)) {
      expect(getComparisonKey(draft.details[field] ?? '')).toContain(getComparisonKey(expected));
    } else {
      expect(draft.details).toMatchObject({ [field]: expected });
    }
  }
}

function expectBooking(draft, expected) {
  const { confirmationCode, alternateCodes = [], startLocal, endLocal, travelers } = expected;
  expect(draft).toMatchObject({ isCancelled: expected.isCancelled ?? false });
  expectDetails(draft, { ...expected.details, ...expected.inferred });
  if (startLocal) expect(formatMoment(draft.start)).toBe(startLocal);
  if (endLocal) expect(draft.end.time).toBe(endLocal.slice(11));
  if (confirmationCode)
    expect([confirmationCode, ...alternateCodes]).toContain(draft.confirmationCode);
  if (travelers) expect(getNameKeys(draft.travelers)).toEqual(getNameKeys(travelers));
}

function readInLetterCase(fixture, convert) {
  const lines = layoutBody(fixture).map(({ cells }) => ({
    cells: cells.map((cell) => ({ ...cell, text: convert(cell.text) })),
  }));
  const { subject, senderName } = fixture.context;
  const context = {
    ...fixture.context,
    subject: convert(subject),
    senderName: convert(senderName),
  };
  return JSON.stringify(readTextDrafts(lines, context)).toUpperCase();
}

describe.each(fixtures)('$id', (fixture) => {
  test('gives the labelled bookings and no others', () => {
    const drafts = readTextDrafts(layoutBody(fixture), fixture.context);
    expect(drafts).toHaveLength(fixture.bookings.length);
    for (const expected of fixture.bookings) expectBooking(findDraft(drafts, expected), expected);
  });

  test('reads the same in upper and in lower case', () => {
    const original = readInLetterCase(fixture, (text) => text);
    expect(readInLetterCase(fixture, (text) => text.toUpperCase())).toBe(original);
    expect(readInLetterCase(fixture, (text) => text.toLowerCase())).toBe(original);
  });
});

describe.each(fixtures.filter(({ html }) => !html))('$id as plain text', ({ text, context }) => {
  const readText = (variant) => readTextDrafts(layoutPlainText(variant), context);
  const lines = text.split(LINE_BREAK);

  test('reads the same when quoted', () => {
    expect(readText(lines.map((line) => `> > ${line}`).join('\n'))).toEqual(readText(text));
  });

  test.each(['\n', '\r\n', '\r'])('reads the same with the line ending %j', (lineEnding) => {
    expect(readText(lines.join(lineEnding))).toEqual(readText(text));
  });
});
