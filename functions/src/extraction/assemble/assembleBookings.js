import { getAirport } from '../../../domain/airports.js';
import { isDoubtful, markDoubtful } from '../draft.js';
import { PART_LIMITS } from '../problems.js';
import { hasConflict } from './conflicts.js';
import { finalizeDraft } from './finalize.js';
import { groupDrafts } from './groupDrafts.js';
import { mergeDrafts } from './mergeDrafts.js';
import { resolveStatedOffsets } from './statedOffsets.js';

/** A ticket or calendar file often leaves the reference and the names to the mail around it. */
function fillFromFacts(draft, facts, isOnlyType) {
  if (!isOnlyType) return draft;
  const codes = new Set(facts.map((fact) => fact.confirmationCode).filter(Boolean));
  const travelers = facts.map((fact) => fact.travelers).find((names) => names.length > 0) ?? [];
  return {
    ...draft,
    confirmationCode: draft.confirmationCode ?? (codes.size === 1 ? [...codes][0] : null),
    travelers: draft.travelers.length > 0 ? draft.travelers : travelers,
  };
}

/** A flight "to London" most likely lands at the London airport that another flight leaves from. */
function alignWithOtherFlights(draft, drafts) {
  const findAlignedCode = (field, oppositeField) => {
    const guess = isDoubtful(draft, field) && getAirport(draft.details[field]);
    const isInSameCity = (airport) =>
      airport?.city === guess.city && airport.countryIso2 === guess.countryIso2;
    const certainCodes = drafts
      .filter((other) => guess && !isDoubtful(other, oppositeField))
      .map((other) => other.details[oppositeField]);
    return certainCodes.find((iata) => isInSameCity(getAirport(iata))) ?? draft.details[field];
  };
  if (draft.type !== 'flight') return draft;
  const fromIata = findAlignedCode('fromIata', 'toIata');
  const toIata = findAlignedCode('toIata', 'fromIata');
  return { ...draft, details: { ...draft.details, fromIata, toIata } };
}

/** Markup normally lists every booking of its type, so a further one in the text is suspect. */
function markUnlisted(draft, drafts) {
  const isUnlisted =
    draft.source === 'text' &&
    drafts.some(({ type, source }) => source === 'markup' && type === draft.type);
  return isUnlisted ? markDoubtful(draft, 'start') : draft;
}

function isBare({ start, end }) {
  return !start.date && !start.time && !end.date;
}

/** A cancellation without details applies to every booking with its type and code. */
function applyBareCancellations(drafts) {
  const isCancellationOf = (cancellation, draft) =>
    cancellation.isCancelled &&
    isBare(cancellation) &&
    !isBare(draft) &&
    cancellation.type === draft.type &&
    cancellation.confirmationCode === draft.confirmationCode;
  return drafts
    .filter((draft) => !drafts.some((other) => isCancellationOf(draft, other)))
    .map((draft) =>
      drafts.some((other) => isCancellationOf(other, draft))
        ? { ...draft, isCancelled: true }
        : draft,
    );
}

function isEmpty(draft) {
  const hasDetails = Object.values(draft.details).flat().some(Boolean);
  return isBare(draft) && !hasDetails && !(draft.isCancelled && draft.confirmationCode);
}

/** Finalizes `drafts`. One from free text that conflicts with another booking needs review. */
function finalizeDrafts(drafts) {
  const bookings = drafts.map(finalizeDraft);
  return drafts.map((draft, index) =>
    draft.source === 'text' && hasConflict(bookings[index], bookings)
      ? finalizeDraft(markDoubtful(draft, 'start'))
      : bookings[index],
  );
}

/** Merges the readings of all parts of one mail or photo into bookings, in order of their start. */
export function assembleBookings(readings) {
  const facts = readings.flatMap((reading) => reading.facts);
  const printedTimes = new Set(facts.flatMap((fact) => fact.printedTimes));
  const drafts = readings
    .flatMap((reading, partIndex) => reading.drafts.map((draft) => ({ ...draft, partIndex })))
    .filter((draft) => !isEmpty(draft))
    .slice(0, PART_LIMITS.drafts)
    .map((draft) => resolveStatedOffsets(draft, printedTimes));
  const merged = applyBareCancellations(groupDrafts(drafts).map(mergeDrafts));
  const isOnlyType = merged.every((draft) => draft.type === merged[0].type);
  const completed = merged
    .map((draft) => fillFromFacts(draft, facts, isOnlyType))
    .map((draft) => markUnlisted(alignWithOtherFlights(draft, merged), merged));
  return finalizeDrafts(completed).sort((first, second) =>
    (first.startAt ?? '').localeCompare(second.startAt ?? ''),
  );
}
