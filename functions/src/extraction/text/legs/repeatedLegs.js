// Mails repeat their itinerary: as a summary of a whole direction, in a headline, or once for each
// traveler.

export function isSamePlace(mode, first, second) {
  return Boolean(first && second && mode.mergePlace(first, second));
}

function isSameDeparture(mode, leg, other) {
  const isSameDay = leg.start.date === other.start.date || !leg.startDate || !other.startDate;
  const isSameNumber = leg.number && leg.number.value === other.number?.value;
  if (!leg.departure || !leg.origin || !leg.destination) return isSameNumber && isSameDay;
  const isSameOrigin = isSamePlace(mode, leg.origin, other.origin);
  return isSameDay && leg.start.time === other.start.time && (isSameOrigin || isSameNumber);
}

/** True when `leg` runs from the start of one other leg to the end of another. */
function isSummary(mode, leg, legs) {
  const others = legs.filter((other) => other !== leg);
  const first = others.find(
    (other) =>
      (isSameDeparture(mode, leg, other) ||
        (!leg.number &&
          leg.start.date === other.start.date &&
          isSamePlace(mode, leg.origin, other.origin))) &&
      !isSamePlace(mode, leg.destination, other.destination),
  );
  const last = others.find(
    (other) =>
      isSamePlace(mode, leg.destination, other.destination) &&
      !isSamePlace(mode, leg.origin, other.origin) &&
      (!leg.end.time || leg.end.time === other.end.time),
  );
  return Boolean(first && last);
}

/** Beside whole legs, a lone time or a sentence is a leg only if it has a number of its own. */
function isRemark(leg, legs) {
  const isWhole = (other) =>
    other.arrival && other.origin && other.destination && !other.departure.cell.isProse;
  const wholeLegs = legs.filter(isWhole);
  const hasOwnNumber =
    leg.number && wholeLegs.every(({ number }) => number?.value !== leg.number.value);
  return wholeLegs.length > 0 && !isWhole(leg) && !hasOwnNumber;
}

/** Nobody travels one route twice on a day, so one of the two times is probably an old one. */
function hasRival(mode, leg, legs) {
  return legs.some(
    (other) =>
      other !== leg &&
      other.start.date === leg.start.date &&
      isSamePlace(mode, leg.origin, other.origin) &&
      isSamePlace(mode, leg.destination, other.destination),
  );
}

/** Keeps the best reading of each departure. Its `copies` are itself and its repetitions. */
export function removeRepeatedLegs(legs, mode) {
  const kept = [];
  const ranked = legs
    .filter((leg) => !isSummary(mode, leg, legs))
    .toSorted((first, second) => second.score - first.score);
  for (const leg of ranked) {
    const original = kept.find((other) => isSameDeparture(mode, leg, other));
    if (original) {
      original.copies.push(leg);
      original.number ??= leg.number;
    } else if (!isRemark(leg, legs)) {
      leg.copies = [leg];
      kept.push(leg);
    }
  }
  for (const leg of kept) leg.isDateDoubtful ||= hasRival(mode, leg, kept);
  return legs.filter((leg) => kept.includes(leg));
}
