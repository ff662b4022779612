// Opens Apple Wallet passes: a .pkpass is a ZIP archive, and a .pkpasses is an archive of those.
import { unzipSync } from 'fflate';
import { MAIL_LIMITS } from '../../../domain/limits.js';
import { ExtractionError, PART_LIMITS } from '../problems.js';
import { parseLenientJson } from './markupItems.js';
import { isItem } from './schemaItem.js';

const PASS_FILE_NAME = 'pass.json';
// Example: "en.lproj/pass.strings".
const ENGLISH_STRINGS_NAME = /^en(?:[-_]\w+)?\.lproj\/pass\.strings$/;
// Example: '"gate_label" = "Gate";'.
const STRINGS_ENTRY = /^\s*"([^"\n]*)"\s*=\s*"([^"\n]*)"/gm;
const ENCODINGS_BY_FIRST_BYTE = { 0xff: 'utf-16le', 0xfe: 'utf-16be' };

function decodeText(bytes) {
  return new TextDecoder(ENCODINGS_BY_FIRST_BYTE[bytes[0]] ?? 'utf-8').decode(bytes);
}

/** The library inflates an entry into a buffer of its declared size, so that size bounds memory. */
function extractEntries(content, isSelected, maxBytes) {
  let entryCount = 0;
  let totalBytes = 0;
  const acceptEntry = ({ name, originalSize }) => {
    if (!isSelected(name)) return false;
    entryCount += 1;
    totalBytes += originalSize;
    if (totalBytes > maxBytes || entryCount > PART_LIMITS.passesPerBundle) {
      throw new ExtractionError('archive-too-large');
    }
    return true;
  };
  try {
    return unzipSync(content, { filter: acceptEntry });
  } catch (cause) {
    throw cause instanceof ExtractionError ? cause : new ExtractionError('part-damaged', { cause });
  }
}

function openPass(content) {
  const isText = (name) => name === PASS_FILE_NAME || ENGLISH_STRINGS_NAME.test(name);
  const { [PASS_FILE_NAME]: passFile, ...stringFiles } = extractEntries(
    content,
    isText,
    PART_LIMITS.passBytes,
  );
  if (!passFile) return [];
  const pass = parseLenientJson(decodeText(passFile));
  if (!isItem(pass)) throw new ExtractionError('part-damaged');
  const entries = Object.values(stringFiles).flatMap((file) => [
    ...decodeText(file).matchAll(STRINGS_ENTRY),
  ]);
  return [{ pass, translations: new Map(entries.map(([, key, value]) => [key, value])) }];
}

/** Returns `{ pass, translations }` for each pass in an archive. Other archives give none. */
export function listPasses(content) {
  const bundled = extractEntries(content, (name) => name.endsWith('.pkpass'), MAIL_LIMITS.bytes);
  return [content, ...Object.values(bundled)].flatMap(openPass);
}
