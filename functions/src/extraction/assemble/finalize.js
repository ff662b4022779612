import { getAirlineOfFlight } from '../../../domain/airlines.js';
import { buildDefaultTitle, getStayTimes } from '../../../domain/booking.js';
import {
  barcodeSchema,
  listBookingProblems,
  partialBookingSchema,
} from '../../../domain/bookingSchema.js';
import { MAX_LENGTH } from '../../../domain/limits.js';
import { toInstant } from '../../../domain/time.js';
import { getMomentFieldNames, markDoubtful } from '../draft.js';
import { resolveSchedule } from './schedule.js';

// Keeps a known date when the source prints no time. Such a `startAt` always needs review.
const UNKNOWN_START_TIME = '00:00';

/** Removes each value that `partialBookingSchema` refuses, and marks its field doubtful. */
function removeInvalidValues(draft) {
  const { type, confirmationCode, travelers } = draft;
  const content = { type, title: type, confirmationCode, travelers, details: { ...draft.details } };
  const issues = partialBookingSchema.safeParse(content).error?.issues ?? [];
  const invalidFields = issues.map(({ path }) => {
    const [owner, field] = path[0] === 'details' ? [content.details, path[1]] : [content, path[0]];
    owner[field] = undefined;
    return field;
  });
  const valid = partialBookingSchema.parse(content);
  return markDoubtful(
    {
      ...draft,
      confirmationCode: valid.confirmationCode,
      travelers: valid.travelers,
      details: valid.details,
    },
    ...invalidFields,
  );
}

function buildStayFields({ details, start, end }) {
  const stay = {
    ...details,
    checkIn: start.date,
    checkInTime: start.time,
    checkOut: end.date,
    checkOutTime: end.time,
  };
  return { details: stay, ...getStayTimes(stay, start.timeZone) };
}

function buildJourneyFields({ details, start, end }) {
  const endAt = end.date && end.time && toInstant(end.date, end.time, end.timeZone);
  const airline = details.flightNumber && getAirlineOfFlight(details.flightNumber);
  return {
    details: airline ? { ...details, airline: details.airline ?? airline.name } : details,
    startAt: start.date && toInstant(start.date, start.time ?? UNKNOWN_START_TIME, start.timeZone),
    startTz: start.timeZone,
    endAt,
    endTz: endAt && end.timeZone,
  };
}

function listReviewFields(draft, content) {
  const momentFields = getMomentFieldNames(draft.type);
  const fields = [
    ...draft.doubtfulFields.map((field) => momentFields[field] ?? field),
    ...listBookingProblems(content).map((problem) => problem.field),
    ...(draft.type !== 'hotel' && !draft.start.time ? ['startAt'] : []),
  ];
  return [...new Set(fields)];
}

/** Turns a draft into booking content with `reviewState`, `reviewFields` and `barcodes`. */
export function finalizeDraft(rawDraft) {
  const draft = resolveSchedule(removeInvalidValues(rawDraft));
  const { type, confirmationCode, travelers } = draft;
  const fields = type === 'hotel' ? buildStayFields(draft) : buildJourneyFields(draft);
  const title = buildDefaultTitle({ type, details: fields.details });
  const content = partialBookingSchema.parse({
    type,
    title,
    confirmationCode,
    travelers,
    ...fields,
  });
  const reviewFields = listReviewFields(draft, content);
  return {
    ...content,
    reviewState: reviewFields.length > 0 ? 'needs_review' : 'confirmed',
    reviewFields,
    barcodes: draft.barcodes
      .flatMap((barcode) => barcodeSchema.safeParse(barcode).data ?? [])
      .slice(0, MAX_LENGTH.list),
    isCancelled: draft.isCancelled,
  };
}
