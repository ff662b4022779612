import { normalizeWords } from './text.js';

const TITLES = new Set(
  'mr mrs ms miss mx mstr dr prof herr frau mme mlle monsieur madame sra srta dhr mevr adt chd inf'.split(
    ' ',
  ),
);
const GENERATION_SUFFIXES = new Set(['jr', 'junior', 'ii', 'iii']);

// Example: "EXAMPLE/ANA MS" or "Example, Ana".
const SURNAME_FIRST = /^([^/,]+)[/,]([^/,]+)$/;
// Example: the "MR" of "EXAMPLE/JOHNMR".
const ATTACHED_TITLE = /(\/.{2,}?)(?:MRS?|MS|MSTR|MISS)$/;
// Example: the "a" and "m" of "anne-marie".
const WORD_INITIAL = /(^|[\s'’-])(\p{L})/gu;
const WHITESPACE = /\s+/;
const TRANSLITERATED_LETTER = /[äöüßøæåł]/g;

// The spelling of these letters in passports and on tickets.
const TRANSLITERATIONS = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss', ø: 'oe', æ: 'ae', å: 'aa', ł: 'l' };

function removeTitles(name) {
  return name
    .trim()
    .split(WHITESPACE)
    .filter((word) => !TITLES.has(normalizeWords(word)))
    .join(' ');
}

function toGivenNameFirst(name) {
  const match = SURNAME_FIRST.exec(name.trim().replace(ATTACHED_TITLE, '$1'));
  const isSurnameFirst = match && !GENERATION_SUFFIXES.has(normalizeWords(match[2]));
  return removeTitles(isSurnameFirst ? `${match[2]} ${match[1]}` : name);
}

/** "EXAMPLE/ANA MS" → "Ana Example". A name that is not in ticket notation is unchanged. */
export function formatTravelerName(name) {
  if (!name.includes('/') && name !== name.toUpperCase()) return name;
  const orderedName = toGivenNameFirst(name) || name;
  if (orderedName !== orderedName.toUpperCase()) return orderedName;
  return orderedName
    .toLowerCase()
    .replace(WORD_INITIAL, (_, separator, letter) => separator + letter.toUpperCase());
}

/** The words of `name`, once with accents dropped ("muller") and once transliterated ("mueller"). */
function listSpellings(name) {
  const orderedName = toGivenNameFirst(name).normalize('NFC').toLowerCase();
  const transliteratedName = orderedName.replace(
    TRANSLITERATED_LETTER,
    (letter) => TRANSLITERATIONS[letter],
  );
  return [orderedName, transliteratedName].map((spelling) => normalizeWords(spelling).split(' '));
}

function hasMatchingSpelling(firstName, secondName, isMatch) {
  const secondSpellings = listSpellings(secondName);
  return listSpellings(firstName).some((first) =>
    secondSpellings.some((second) => {
      const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
      return isMatch(shorter, longer);
    }),
  );
}

function isSameWordOrInitial(first, second) {
  return first === second || first === second[0] || second === first[0];
}

function isSameFullName(shorter, longer) {
  if (shorter.join('') === longer.join('')) return true;
  if ([...shorter].sort().join(' ') === [...longer].sort().join(' ')) return true;
  if (longer.some((word) => GENERATION_SUFFIXES.has(word) && !shorter.includes(word))) return false;
  // The longer name may add middle names or a second surname.
  const otherWords = longer.slice(1);
  return (
    shorter.length > 1 &&
    shorter[0] === longer[0] &&
    otherWords.includes(shorter.at(-1)) &&
    shorter
      .slice(1, -1)
      .every((word) => otherWords.some((other) => isSameWordOrInitial(word, other)))
  );
}

function isGivenNameOnly(shorter, longer) {
  return shorter.length === 1 && shorter[0] === longer[0];
}

/** Compares two names regardless of order, case, accents, titles and omitted middle names. */
export function isSameTraveler(firstName, secondName) {
  return hasMatchingSpelling(firstName, secondName, isSameFullName);
}

/**
 * Returns the member whose `displayName` is the traveler's full name or, failing that, given name.
 * Returns undefined if no member or several members fit.
 */
export function findTravelerMember(name, members) {
  const listMatches = (isMatch) =>
    members.filter(
      ({ displayName }) => displayName && hasMatchingSpelling(name, displayName, isMatch),
    );
  const fullNameMatches = listMatches(isSameFullName);
  const matches = fullNameMatches.length > 0 ? fullNameMatches : listMatches(isGivenNameOnly);
  return matches.length === 1 ? matches[0] : undefined;
}
