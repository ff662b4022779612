// Works out what one mail or photo does to a trip's bookings. docs/mail-host.md lists the rules and
// the import metadata that they keep on a booking.
import { findNearestTimeZone, getLocalStart } from './booking.js';
import { CONTENT_FIELD_NAMES, listBookingProblems } from './bookingSchema.js';
import { isDuplicate, matchBookings, ROUTE_FIELDS } from './matching.js';
import { applyReviewState, mergeBooking } from './merging.js';
import { rezoneBooking } from './rezoning.js';

const MAX_FINGERPRINT_COUNT = 50;

export function needsReview({ reviewState, deletedAt, cancelledAt }) {
  return reviewState === 'needs_review' && !deletedAt && !cancelledAt;
}

function getLatest(...instants) {
  return instants.filter(Boolean).sort().at(-1) ?? null;
}

/** A change by mail dates from when the vendor issued it, a change by hand from `updatedAt`. */
function getLastChangeAt({ updatedAt, importedAt, lastChangeAt }) {
  return updatedAt === importedAt ? lastChangeAt : updatedAt;
}

function serializeVisibleFields(booking) {
  return JSON.stringify([
    ...CONTENT_FIELD_NAMES.map((field) => booking[field]),
    booking.reviewState,
    booking.barcodes ?? [],
    booking.cancelledAt ?? null,
  ]);
}

function createBooking({ incoming, isRouteUncertain }, request) {
  const { tripId, userId, source, issuedAt, now, nearbyBookings, createId } = request;
  const { fingerprint, isCancelled, ...content } = rezoneBooking(incoming, () =>
    findNearestTimeZone(nearbyBookings, incoming.startAt ?? incoming.endAt),
  );
  const routeFields = isRouteUncertain ? ROUTE_FIELDS[incoming.type] : [];
  return {
    ...applyReviewState(
      content,
      [...incoming.reviewFields, ...routeFields],
      incoming.reviewState === 'needs_review',
    ),
    id: createId(),
    tripId,
    createdBy: userId,
    source,
    cancelledAt: isCancelled ? (issuedAt ?? now) : null,
    updatedAt: now,
    importedAt: now,
    lastChangeAt: issuedAt ?? now,
    lastMailAt: source === 'email' ? issuedAt : null,
    importFingerprints: [fingerprint],
  };
}

function cancelBooking(stored, { canEdit, issuedAt, now }) {
  if (stored.cancelledAt) return { booking: stored, hasRejectedValue: false };
  const isSuperseded = Boolean(issuedAt) && stored.lastMailAt > issuedAt;
  if (!canEdit || isSuperseded) return { booking: stored, hasRejectedValue: true };
  return { booking: { ...stored, cancelledAt: issuedAt ?? now }, hasRejectedValue: false };
}

function listScheduleValues(booking) {
  const { date, time } = getLocalStart(booking) ?? {};
  return [date, time, booking.details.flightNumber];
}

/** A newer mail that moves a cancelled booking to another time or flight reinstates it. */
function amendBooking(stored, incoming, permissions) {
  const { booking, hasRejectedValue } = mergeBooking(stored, incoming, permissions);
  const mergedValues = listScheduleValues(booking);
  const isRebooked = listScheduleValues(stored).some(
    (value, index) => value && value !== mergedValues[index],
  );
  return { booking: isRebooked ? { ...booking, cancelledAt: null } : booking, hasRejectedValue };
}

function updateBooking(stored, incoming, { userId, isOrganizer, source, issuedAt, now }) {
  const canEdit = isOrganizer || stored.createdBy === userId;
  const lastChangeAt = getLastChangeAt(stored);
  const isNewer = Boolean(issuedAt) && issuedAt > lastChangeAt;
  const fingerprints = new Set(stored.importFingerprints);
  // Known content applies again only to reverse a change by mail, never one by hand: a mail that
  // carries just an attachment has no other date than that of its forwarding.
  const canReapply = isNewer && lastChangeAt === stored.lastMailAt;
  if (fingerprints.has(incoming.fingerprint) && !canReapply) return { booking: stored };

  const { booking, hasRejectedValue } = incoming.isCancelled
    ? cancelBooking(stored, { canEdit, issuedAt, now })
    : amendBooking(stored, incoming, { canEdit, isNewer });
  const isChanged = serializeVisibleFields(booking) !== serializeVisibleFields(stored);
  const updatedAt = isChanged ? getLatest(now, stored.updatedAt) : stored.updatedAt;
  // A mail that was refused in part stays applicable, for a member who may edit to forward it.
  const isForbidden = hasRejectedValue && !canEdit;
  const appliedAt = canEdit ? issuedAt : null;
  if (!isForbidden) fingerprints.add(incoming.fingerprint);
  return {
    booking: {
      ...booking,
      updatedAt,
      importedAt: updatedAt,
      lastChangeAt: getLatest(lastChangeAt, appliedAt),
      lastMailAt: getLatest(stored.lastMailAt, source === 'email' && appliedAt),
      importFingerprints: [...fingerprints].slice(-MAX_FINGERPRINT_COUNT),
    },
    remark: hasRejectedValue ? (isForbidden ? 'forbidden' : 'kept') : undefined,
  };
}

/**
 * Returns `{ booking, remark }` for each booking that `incomingBookings` create or match. An
 * unchanged `booking` is the same object as in `storedBookings`. `remark` is undefined or:
 *
 * - `forbidden`: `userId` may not make one of the changes;
 * - `kept`: a stored value outranks an older or doubtful one;
 * - `rerouted`: the new leg may replace a stored one.
 *
 * @param request `{ tripId, userId, isOrganizer, source, issuedAt, now, nearbyBookings, createId }`;
 *   `issuedAt` is the date of the original mail, or null, and `nearbyBookings` supply time zones.
 */
export function planImport(storedBookings, incomingBookings, request) {
  const outcomesById = new Map();
  const recordOutcome = ({ booking, remark }) =>
    outcomesById.set(booking.id, {
      booking,
      remark: remark ?? outcomesById.get(booking.id)?.remark,
    });

  const results = matchBookings(storedBookings, incomingBookings);
  for (const { incoming, matches } of results) {
    for (const stored of matches) recordOutcome(updateBooking(stored, incoming, request));
  }
  for (const result of results.filter(({ matches }) => matches.length === 0)) {
    const { incoming, isRouteUncertain } = result;
    // One leg may be listed once for each traveler.
    const duplicate = [...outcomesById.values()].find(({ booking }) =>
      isDuplicate(booking, incoming),
    );
    if (duplicate) {
      recordOutcome(updateBooking(duplicate.booking, incoming, request));
    } else if (!incoming.isCancelled || listBookingProblems(incoming).length === 0) {
      const remark = isRouteUncertain ? 'rerouted' : undefined;
      recordOutcome({ booking: createBooking(result, request), remark });
    }
  }
  return [...outcomesById.values()];
}
