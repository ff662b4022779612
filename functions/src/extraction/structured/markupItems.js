// Finds schema.org items in HTML. Both syntaxes give plain objects in the shape of JSON-LD.
import { load } from 'cheerio/slim';
import { jsonrepair } from 'jsonrepair';
import microdata from 'microdata-node';

// Example: "application/ld+json".
const JSON_LD_HINT = /ld(?:\+|&#\w+;)json/i;
// Example: "schema.org/FlightReservation".
const MICRODATA_HINT = /itemtype\s*=\s*["']?[^"'\s>]{0,40}Reservation/i;
// Example: "<!--" or "//<![CDATA[" around the content of a script.
const SCRIPT_WRAPPER = /<!--|-->|(?:\/\/)?(?:<!\[CDATA\[|\]\]>)/g;
// Example: 'itemprop="name"'.
const MICRODATA_PROPERTY = /itemprop/gi;
// The microdata parser is recursive, and quadratic in the number of properties.
const MAX_PROPERTY_COUNT = 2000;
const MAX_ITEM_DEPTH = 8;
const MAX_REPAIR_LENGTH = 200_000;

/** Parses JSON that a template may have broken with a stray comma or line break. */
export function parseLenientJson(text) {
  try {
    return JSON.parse(text.length <= MAX_REPAIR_LENGTH ? jsonrepair(text) : text);
  } catch {
    // Text that cannot be repaired holds no data. The visible text is still read.
    return null;
  }
}

function listJsonLdItems(html) {
  if (!JSON_LD_HINT.test(html)) return [];
  const $ = load(html);
  return $('script[type*="ld+json" i]')
    .toArray()
    .map((script) => parseLenientJson($(script).text().replace(SCRIPT_WRAPPER, '')));
}

function toPlainItem(value, depth) {
  if (!value?.properties) return value;
  const properties = depth < MAX_ITEM_DEPTH ? Object.entries(value.properties) : [];
  return {
    '@type': value.type,
    ...Object.fromEntries(
      properties.map(([name, values]) => [
        name,
        values.map((item) => toPlainItem(item, depth + 1)),
      ]),
    ),
  };
}

function listMicrodataItems(html) {
  const propertyCount = html.match(MICRODATA_PROPERTY)?.length;
  if (!MICRODATA_HINT.test(html) || propertyCount > MAX_PROPERTY_COUNT) return [];
  return microdata.toJson(html).items.map((item) => toPlainItem(item, 0));
}

export function listMarkupItems(html) {
  return [...listJsonLdItems(html), ...listMicrodataItems(html)];
}
