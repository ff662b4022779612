// Sentences that tell the traveler what an import could not do.
import { listBookingProblems } from '../../domain/bookingSchema.js';

const FIELD_LABELS = {
  airline: 'airline',
  flightNumber: 'flight number',
  fromIata: 'departure airport',
  toIata: 'arrival airport',
  fromStation: 'departure station',
  toStation: 'arrival station',
  trainNumber: 'train number',
  name: 'name of the stay',
  checkIn: 'check-in date',
  checkOut: 'check-out date',
  pickupPlace: 'pick-up place',
  dropoffPlace: 'drop-off place',
  confirmationCode: 'confirmation code',
  startAt: 'departure time',
  endAt: 'arrival time',
  startTz: 'time zone',
  endTz: 'time zone',
  seats: 'seats',
  travelers: 'travelers',
};
const LABELS_BY_TYPE = {
  hotel: { startAt: FIELD_LABELS.checkIn, endAt: FIELD_LABELS.checkOut },
  car: { startAt: 'pick-up time', endAt: 'drop-off time' },
};

const listFormat = new Intl.ListFormat('en-GB');

function listLabels(type, fields) {
  const labels = fields.map((field) => LABELS_BY_TYPE[type]?.[field] ?? FIELD_LABELS[field]);
  return [...new Set(labels.filter(Boolean))];
}

/** "Check-out date is missing" or "Check the departure time and arrival time". */
export function describeReview(booking) {
  const { type, details, reviewFields = [] } = booking;
  const missingFields = listBookingProblems(booking)
    .map(({ field }) => field)
    .filter((field) => !(booking[field] ?? details[field]));
  const missingLabels = listLabels(type, missingFields);
  if (missingLabels.length > 0) {
    const subject = listFormat.format(missingLabels);
    const verb = missingLabels.length === 1 ? 'is' : 'are';
    return `${subject[0].toUpperCase()}${subject.slice(1)} ${verb} missing`;
  }
  return `Check the ${listFormat.format(listLabels(type, reviewFields)) || 'details'}`;
}

const REMARK_DESCRIBERS = {
  forbidden: async (booking, listEditorNames) => {
    const editors = (await listEditorNames(booking)).join(' or ') || 'the organizer';
    return `Only ${editors} can change ${booking.title}, so just new travelers, seats and tickets were added`;
  },
  kept: ({ title }) => `Some details differ from ${title} as saved, and the saved ones were kept`,
  rerouted: ({ title }) => `${title} may replace another leg of this booking`,
};

/** One sentence, for the first booking concerned, for each kind of remark in `outcomes`. */
export function describeRemarks(outcomes, listEditorNames) {
  return Promise.all(
    Object.entries(REMARK_DESCRIBERS).flatMap(([kind, describeRemark]) => {
      const outcome = outcomes.find(({ remark }) => remark === kind);
      return outcome ? [describeRemark(outcome.booking, listEditorNames)] : [];
    }),
  );
}

/** Joins `sentences`, which may lack a full stop, or returns null if there are none. */
export function joinSentences(sentences) {
  if (sentences.length < 2) return sentences[0] ?? null;
  return sentences
    .map((sentence) => (sentence.endsWith('.') ? sentence : `${sentence}.`))
    .join(' ');
}
