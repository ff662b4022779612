// Example: "é".
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
// Example: "lisboa" and "12" in "lisboa, 12".
const WORD = /[\p{L}\p{N}]+/gu;
// Example: ",\n  " between two phrases of a vocabulary list.
const LIST_SEPARATOR = /[,\n]\s*/;
// Example: "ü", which is also written "ue".
const UMLAUT = /[äöüß]/g;
const UMLAUT_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };
const UNDECOMPOSED_LETTERS = { ß: 's', ø: 'o', ł: 'l', ı: 'i', đ: 'd', æ: 'a', '’': "'" };

function foldCharacter(character) {
  const folded = character.normalize('NFKD')[0].toLowerCase()[0];
  return UNDECOMPOSED_LETTERS[folded] ?? folded;
}

/** Lower case without accents. The length is kept, so an offset is valid in both strings. */
export function foldText(text) {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

/** Returns `{ text, start, end }` for each word of `foldedText`. */
export function splitWords(foldedText) {
  return Array.from(foldedText.matchAll(WORD), ({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

/** "Gare de l’Est" → "gare de l est". */
export function getPhraseKey(text) {
  return (foldText(text).match(WORD) ?? []).join(' ');
}

/** Returns the phrase keys of a list whose entries are separated by commas or line breaks. */
export function parsePhraseList(list) {
  const spellings = [
    list,
    list.toUpperCase(),
    list.replace(UMLAUT, (letter) => UMLAUT_SPELLINGS[letter]),
  ].join('\n');
  return [...new Set(spellings.split(LIST_SEPARATOR).map(getPhraseKey).filter(Boolean))];
}

/** `{ seat: 'seat, siège' }` → `[['seat', 'seat'], ['siege', 'seat']]`. */
export function listVocabularyEntries(vocabulary) {
  return Object.entries(vocabulary).flatMap(([value, list]) =>
    parsePhraseList(list).map((key) => [key, value]),
  );
}

/**
 * Builds a function that returns the longest non-overlapping phrases in a list of words, each as
 * `{ key, values, start, end }`. `entries` holds `[phraseKey, value]` pairs; a key may repeat.
 */
export function createPhraseMatcher(entries) {
  const valuesByKey = new Map();
  const prefixes = new Set();
  for (const [key, value] of entries) {
    const values = valuesByKey.get(key) ?? [];
    if (!values.includes(value)) valuesByKey.set(key, [...values, value]);
    for (let end = key.indexOf(' '); end > 0; end = key.indexOf(' ', end + 1)) {
      prefixes.add(key.slice(0, end));
    }
  }

  return function matchPhrases(words) {
    const matches = [];
    for (let index = 0; index < words.length; index += 1) {
      const { start } = words[index];
      let longestMatch = null;
      let key = '';
      for (let lastIndex = index; lastIndex < words.length; lastIndex += 1) {
        key = key ? `${key} ${words[lastIndex].text}` : words[lastIndex].text;
        if (valuesByKey.has(key)) {
          longestMatch = { key, values: valuesByKey.get(key), start, end: words[lastIndex].end };
          index = lastIndex;
        }
        if (!prefixes.has(key)) break;
      }
      if (longestMatch) matches.push(longestMatch);
    }
    return matches;
  };
}

/** A matcher for the phrases of one vocabulary list. */
export function createListMatcher(list) {
  return createPhraseMatcher(parsePhraseList(list).map((key) => [key, key]));
}

/** Joins regular expressions and pattern strings into one global regular expression. */
export function joinPatterns(...parts) {
  return new RegExp(parts.map((part) => part.source ?? part).join(''), 'g');
}
