// Combines a stored booking with the version that a mail or a photo describes.
import { buildDefaultTitle, getStayTimes } from './booking.js';
import { listBookingProblems } from './bookingSchema.js';
import { rezoneBooking, ZONE_FIELDS } from './rezoning.js';
import { getComparisonKey } from './text.js';
import { mergeTravelers } from './travelerMerging.js';

function getValue(booking, field) {
  return field in booking.details ? booking.details[field] : booking[field];
}

function getValueKey(booking, field) {
  return getComparisonKey(String(getValue(booking, field) ?? ''));
}

function hasSameValue(first, second, field) {
  return getValueKey(first, field) === getValueKey(second, field);
}

function copyValue(target, source, field) {
  const value = getValue(source, field);
  if (field in source.details) return { ...target, details: { ...target.details, [field]: value } };
  const zoneField = ZONE_FIELDS[field];
  return { ...target, [field]: value, ...(zoneField && { [zoneField]: source[zoneField] }) };
}

/** The fields that hold one value. A stay's instants are derived from its details. */
function listScalarFields({ type, details }) {
  return [
    'confirmationCode',
    ...(type === 'hotel' ? [] : Object.keys(ZONE_FIELDS)),
    ...Object.keys(details).filter((field) => field !== 'seats'),
  ];
}

function listDoubtfulFields({ reviewState, reviewFields }) {
  return reviewState === 'needs_review' ? (reviewFields ?? []) : [];
}

/** A booking that needs review without naming a field is doubtful throughout. */
function isDoubtful(booking, field) {
  const doubtfulFields = listDoubtfulFields(booking);
  if (doubtfulFields.length === 0) return booking.reviewState === 'needs_review';
  return doubtfulFields.includes(field);
}

/** Sets `reviewFields` to `doubtfulFields` and the invalid fields, and `reviewState` to match. */
export function applyReviewState(booking, doubtfulFields, isDoubtfulThroughout = false) {
  const problemFields = listBookingProblems(booking).map(({ field }) => field);
  const reviewFields = [...new Set([...doubtfulFields, ...problemFields])];
  const needsReview = isDoubtfulThroughout || reviewFields.length > 0;
  return { ...booking, reviewFields, reviewState: needsReview ? 'needs_review' : 'confirmed' };
}

function mergeReviewState(merged, stored, incoming) {
  const isVerified = (field) =>
    !isDoubtful(incoming, field) &&
    getValueKey(incoming, field) !== '' &&
    hasSameValue(merged, incoming, field);
  const adoptedDoubts = [...listScalarFields(incoming), 'travelers', 'seats'].filter(
    (field) => isDoubtful(incoming, field) && !hasSameValue(merged, stored, field),
  );
  const storedDoubts = listDoubtfulFields(stored);
  const isDoubtfulThroughout =
    storedDoubts.length === 0 &&
    [stored, incoming].every(({ reviewState }) => reviewState === 'needs_review');
  return applyReviewState(
    merged,
    [...storedDoubts.filter((field) => !isVerified(field)), ...adoptedDoubts],
    isDoubtfulThroughout,
  );
}

function updateDerivedFields(merged, stored, incoming) {
  const hasDefaultTitle = stored.title === buildDefaultTitle(stored);
  const timeZone = merged.startTz ?? incoming.startTz;
  return {
    ...merged,
    ...(merged.type === 'hotel' && timeZone && getStayTimes(merged.details, timeZone)),
    title: hasDefaultTitle ? buildDefaultTitle(merged) : stored.title,
    notes: stored.notes ?? incoming.notes,
  };
}

/**
 * Returns `{ booking, hasRejectedValue }`. Travelers, seats and barcodes are always added. With
 * `canEdit`, empty fields are filled, and with `isNewer` too, certain values replace stored ones.
 */
export function mergeBooking(stored, incoming, { canEdit, isNewer }) {
  const zonedIncoming = rezoneBooking(incoming, (field) => stored[field] ?? stored.startTz);
  const zonedStored = rezoneBooking(stored, (field) => incoming[field]);
  const canReplace = (field) => canEdit && isNewer && !isDoubtful(incoming, field);

  const changedFields = listScalarFields(incoming).filter(
    (field) => getValue(incoming, field) && !hasSameValue(zonedStored, zonedIncoming, field),
  );
  const acceptedFields = changedFields.filter((field) =>
    getValue(stored, field) ? canReplace(field) : canEdit,
  );
  const travelerResult = mergeTravelers(canEdit ? zonedStored : stored, incoming, canReplace);
  const hasRejectedValue =
    travelerResult.hasRejectedValue || acceptedFields.length < changedFields.length;
  if (!canEdit) return { booking: travelerResult.booking, hasRejectedValue };

  const merged = acceptedFields.reduce(
    (booking, field) => copyValue(booking, zonedIncoming, field),
    travelerResult.booking,
  );
  const derived = updateDerivedFields(merged, stored, zonedIncoming);
  return { booking: mergeReviewState(derived, zonedStored, zonedIncoming), hasRejectedValue };
}
