// Access to schema.org items as vendors write them: any value may be a list, a text or an item, and
// property names vary in case.
import { load } from 'cheerio/slim';

// Example: "null" or "{{seat}}", left by a template.
const PLACEHOLDER = /^(?:null|undefined|none|n\/?a|tb[ad]|unknown|[-–.?]+|\$?\{.*\})$/i;
// Example: a line break and its indentation.
const WHITESPACE_RUN = /\s+/g;
// Example: "http://schema.org/" or "schema:".
const VOCABULARY_PREFIX = /^.*[/:#]/;
const MAX_TEXT_LENGTH = 5000;

export function isItem(value) {
  return typeof value === 'object' && value !== null;
}

/** All values at `path`, a dotted list of property names: "reservedTicket.underName". */
export function listValues(item, path) {
  return path
    .toLowerCase()
    .split('.')
    .reduce(
      (owners, name) =>
        owners
          .filter(isItem)
          .flatMap((owner) => Object.entries(owner))
          .filter(([key]) => key.trim().replace(VOCABULARY_PREFIX, '').toLowerCase() === name)
          .flatMap(([, value]) => value),
      [item],
    );
}

/** The text of a value. An item stands for its name. */
export function toText(value) {
  const scalar = isItem(value)
    ? ['@value', 'name'].flatMap((path) => listValues(value, path)).find((name) => !isItem(name))
    : value;
  if (typeof scalar !== 'string' && typeof scalar !== 'number') return undefined;
  const raw = String(scalar).slice(0, MAX_TEXT_LENGTH);
  // Templates escape JSON-LD values as HTML.
  const text = (raw.includes('&') ? load(raw).text() : raw).replace(WHITESPACE_RUN, ' ').trim();
  return text && !PLACEHOLDER.test(text) ? text : undefined;
}

/** The first text at any of `paths`. */
export function getText(item, ...paths) {
  return paths
    .flatMap((path) => listValues(item, path))
    .map(toText)
    .find(Boolean);
}

/** The item's type in lower case and without its vocabulary: "flightreservation". */
export function getTypeName(item) {
  return getText(item, '@type', 'type')?.replace(VOCABULARY_PREFIX, '').toLowerCase();
}
