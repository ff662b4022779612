import { getPhraseKey, parsePhraseList } from './phrases.js';

const SENDER_NAMES = parsePhraseList('from, von, de, da, van');
const SUBJECT_NAMES = parsePhraseList(
  'subject, betreff, objet, asunto, assunto, oggetto, onderwerp',
);
const OTHER_NAMES = parsePhraseList(`date, sent, to, cc, reply to, datum, gesendet, an, antwort an
  envoyé, à, pour, fecha, enviado, enviado el, para, data, enviada, inviato, a, verzonden, aan`);
const HEADER_NAMES = [...SENDER_NAMES, ...SUBJECT_NAMES, ...OTHER_NAMES];
// Example: "Subject: Your booking".
const HEADER = /^\*?(?<name>[\p{L} -]{1,12}):\*? ?(?<value>.*)$/u;
// Example: "On 3 May 2027 at 09:00, Ana wrote:".
const REPLY_HEADER =
  /(?:wrote|a écrit|escribió|escreveu|ha scritto|(?:schrieb|schreef) [^:]{1,100}) ?:$/i;
// Example: ' <a@example.com>' after a sender's name.
const ADDRESS = /[<[(]|\S{1,64}@/;

function parseHeader({ cells }) {
  const text = cells.map((cell) => cell.text).join(' | ');
  const groups = HEADER.exec(text.replace(': | ', ': '))?.groups;
  const name = groups && getPhraseKey(groups.name);
  return HEADER_NAMES.includes(name) ? { name, value: groups.value } : undefined;
}

/** Returns the indexes of the headers around a subject. A repeated name starts the body. */
function listBlockIndexes(headers, subjectIndex) {
  const indexes = [subjectIndex];
  const isNew = (header) => header && indexes.every((index) => headers[index].name !== header.name);
  for (const step of [-1, 1]) {
    for (let index = subjectIndex + step; isNew(headers[index]); index += step) indexes.push(index);
  }
  return indexes.length > 1 ? indexes : [];
}

/**
 * Removes each block of quoted mail headers from `lines`, so that its date is not read as a travel
 * date. Returns `{ lines, subject, senderName }`, with the values of the innermost block.
 */
export function removeForwardHeaders(lines) {
  const headers = lines.map(parseHeader);
  const blocks = headers
    .map((header, index) =>
      SUBJECT_NAMES.includes(header?.name) ? listBlockIndexes(headers, index) : [],
    )
    .filter((indexes) => indexes.length > 0);
  const headerIndexes = new Set(blocks.flat());
  const bodyLines = lines.filter(
    ({ cells }, index) => !headerIndexes.has(index) && !REPLY_HEADER.test(cells.at(-1)?.text ?? ''),
  );
  if (blocks.length === 0) return { lines: bodyLines };

  const [subject, ...others] = blocks.at(-1).map((index) => headers[index]);
  const sender = others.find(({ name }) => SENDER_NAMES.includes(name))?.value ?? '';
  const senderName = sender.split(ADDRESS)[0].replaceAll('"', '');
  return { lines: bodyLines, subject: subject.value, senderName };
}
