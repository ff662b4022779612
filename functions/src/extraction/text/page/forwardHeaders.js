import { getPhraseKey, parsePhraseList } from './phrases.js';

const SENDER_NAMES = parsePhraseList('from, von, de, da, van');
const SUBJECT_NAMES = parsePhraseList(
  'subject, betreff, objet, asunto, assunto, oggetto, onderwerp',
);
const OTHER_NAMES = parsePhraseList(`date, sent, to, cc, reply to, datum, gesendet, an, antwort an
  envoyé, à, pour, fecha, enviado, enviado el, para, data, enviada, inviato, a, verzonden, aan`);
// Example: "Subject: Your booking".
const HEADER = /^\*?(?<name>[\p{L} -]{1,12}):\*? ?(?<value>.*)$/u;
// Example: "On 3 May 2027 at 09:00, Ana wrote:".
const REPLY_HEADER =
  /(?:wrote|a écrit|escribió|escreveu|ha scritto|(?:schrieb|schreef) [^:]{1,100}) ?:$/i;
// Example: ' <a@example.com>' after a sender's name.
const ADDRESS = /[<[(]|\S{1,64}@/;

function parseHeader(line) {
  const groups = HEADER.exec(
    line.cells
      .map((cell) => cell.text)
      .join(' | ')
      .replace(': | ', ': '),
  )?.groups;
  const name = groups && getPhraseKey(groups.name);
  const isHeader = [SENDER_NAMES, SUBJECT_NAMES, OTHER_NAMES].some((names) => names.includes(name));
  return isHeader ? { name, value: groups.value } : undefined;
}

/**
 * Removes each block of quoted mail headers from `lines`, so that its date is not read as a travel
 * date. Returns `{ lines, subject, senderName }`, with the values of the innermost block.
 */
export function removeForwardHeaders(lines) {
  const headers = lines.map(parseHeader);
  const removedIndexes = new Set();
  const original = {};
  headers.forEach((header, index) => {
    if (!SUBJECT_NAMES.includes(header?.name)) return;
    let [first, last] = [index, index];
    while (headers[first - 1] && index - first < OTHER_NAMES.length) first -= 1;
    while (headers[last + 1] && last - index < 3) last += 1;
    if (first === last) return;
    for (let removed = first; removed <= last; removed += 1) removedIndexes.add(removed);
    const sender = headers.slice(first, index).find(({ name }) => SENDER_NAMES.includes(name));
    original.subject = header.value;
    original.senderName = sender?.value.split(ADDRESS)[0].replaceAll('"', '') ?? '';
  });
  return {
    ...original,
    lines: lines.filter(
      (line, index) =>
        !removedIndexes.has(index) && !REPLY_HEADER.test(line.cells.at(-1)?.text ?? ''),
    ),
  };
}
