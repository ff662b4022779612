const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ALPHANUMERIC_RUN = /[^\p{L}\p{N}]+/gu;

/** Lower-case words without accents or punctuation: "Gare de l’Est" → "gare de l est". */
export function normalizeWords(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(NON_ALPHANUMERIC_RUN, ' ')
    .trim();
}

/** A comparison key that also ignores spacing: "St. Pancras" → "stpancras". */
export function getComparisonKey(text) {
  return normalizeWords(text).replaceAll(' ', '');
}

/** formatCount(3, 'night') → "3 nights". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}
