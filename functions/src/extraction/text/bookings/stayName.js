// A stay's name is rarely labelled. Each hint adds to the score of a candidate, and the candidate
// that most hints agree on wins.
import { isAddressCell } from '../entities/addresses.js';
import { listSentenceWords } from '../entities/properNames.js';
import { isLabelCell, splitAtColon } from '../page/labels.js';
import { createListMatcher, getPhraseKey } from '../page/phrases.js';
import { findBest, getCellSpan, getSpanText, listSpanWords } from '../page/spans.js';
import { getLineDistance } from '../page/topics.js';
import { CHAIN_WORDS, HOST_PHRASES } from '../vocabulary/names.js';
import { listNameCandidates, listLodgingWords } from './stayNameCandidates.js';

const MAX_CANDIDATE_COUNT = 80;
const MAX_HOST_WORD_COUNT = 10;
const MIN_CERTAIN_SCORE = 3.2;
const MIN_CERTAIN_SCORE_MARGIN = 0.7;
const HINT_SCORES = {
  label: 5,
  prefix: 2.5,
  address: 2,
  sender: 1.5,
  subject: 1,
  top: 0.6,
  phrase: 0,
};
const SCORES = { lodgingWord: 2, wholeCell: 1, repetition: 0.7, partOfAnother: -2.5, chain: -2 };
const MAX_REPETITION_COUNT = 2;
const MAX_LINE_DISTANCE = 40;

const matchHostPhrases = createListMatcher(HOST_PHRASES);
const matchChainWords = createListMatcher(CHAIN_WORDS);

function isChainName(span) {
  return matchChainWords(listSpanWords(span)).length > 0;
}

/** A private listing has a free-form title, directly above the line that names its host. */
function findListingTitle(page) {
  const isHostCell = (cell) =>
    cell.words.length > 2 &&
    cell.words.length <= MAX_HOST_WORD_COUNT &&
    !cell.left &&
    !splitAtColon(cell) &&
    matchHostPhrases(cell.words).length > 0 &&
    listSentenceWords(getCellSpan(cell)).every(({ key }) => key === 'hosted');
  const title = page.cells.find(isHostCell)?.line.previous?.cells[0];
  const isTitle = title?.tokens.length === 0 && !isLabelCell(title) && !isAddressCell(title);
  return isTitle ? title : undefined;
}

function groupCandidates(page) {
  const groups = new Map();
  for (const span of listNameCandidates(page).slice(0, MAX_CANDIDATE_COUNT)) {
    const key = getPhraseKey(getSpanText(span));
    groups.set(key, { key, spans: [...(groups.get(key)?.spans ?? []), span] });
  }
  return [...groups.values()];
}

function scoreCandidate(page, { key, spans }, groups) {
  const [first] = spans;
  const folded = first.cell.folded.slice(first.start, first.end);
  const cellCount = [page.subject, ...page.cells].filter((c) => c.folded.includes(folded)).length;
  const isWholeCell = spans.some(
    ({ cell, start, end }) => cell.index >= 0 && end - start >= cell.text.length - 6,
  );
  const isPartOfAnother = groups.some(
    (other) => other.key !== key && ` ${other.key} `.includes(` ${key} `),
  );
  return (
    [...new Set(spans.map(({ hint }) => hint))].reduce((sum, hint) => sum + HINT_SCORES[hint], 0) +
    (listLodgingWords(first).length > 0 ? SCORES.lodgingWord : 0) +
    (isChainName(first) ? SCORES.chain : 0) +
    (isWholeCell ? SCORES.wholeCell : 0) +
    (isPartOfAnother && !isWholeCell ? SCORES.partOfAnother : 0) +
    SCORES.repetition * Math.min(MAX_REPETITION_COUNT, Math.max(0, cellCount - 1))
  );
}

/** A name comes above its dates more often than below them. */
function getDistance({ spans }, range) {
  const distances = spans.map(
    (span) => getLineDistance(span, range) + (span.cell.line.index > range.lastLine ? 3 : 0),
  );
  return Math.min(MAX_LINE_DISTANCE, ...distances);
}

/** True when a different name, and not a variant of `best`, scores almost as well. */
function hasRivalName(best, candidates) {
  return candidates.some(
    ({ key, score }) =>
      !key.includes(best.key) &&
      !best.key.includes(key) &&
      score > best.score - MIN_CERTAIN_SCORE_MARGIN,
  );
}

/**
 * Returns `{ name, cells, isDoubtful }` for the stay on the lines of `range`. Where `hasOtherStays`
 * is set, nearness to that range counts for much more.
 */
export function findStayName(page, range, hasOtherStays) {
  const title = !hasOtherStays && findListingTitle(page);
  if (title) return { name: title.text, cells: [title], isDoubtful: false };

  const groups = groupCandidates(page);
  const scored = groups.map((group) => ({ ...group, score: scoreCandidate(page, group, groups) }));
  const costPerLine = hasOtherStays ? 0.8 : 0.02;
  const best = findBest(scored, (group) => group.score - costPerLine * getDistance(group, range));
  if (!best) return { cells: [], isDoubtful: true };
  return {
    name: getSpanText(best.spans[0]),
    cells: best.spans.map(({ cell }) => cell),
    isDoubtful:
      best.score < MIN_CERTAIN_SCORE ||
      isChainName(best.spans[0]) ||
      (!hasOtherStays && hasRivalName(best, scored)),
  };
}
