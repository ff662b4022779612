// Converts between plain JSON, whose instants are ISO strings, and Firestore documents, whose
// instants are Timestamps. Only top-level fields are converted.

// Example: "startAt", "fetchedAt" or "estDeparture". "verifiedAt" holds a date, not an instant.
const INSTANT_FIELD = /^(?!verifiedAt$)(\w+At|estDeparture|estArrival)$/;

/** Returns `data` ready to write. Both Firestore SDKs store a Date as a Timestamp. */
export function toDocumentData(data) {
  const documentData = { ...data };
  for (const [field, value] of Object.entries(data)) {
    if (typeof value === 'string' && INSTANT_FIELD.test(field))
      documentData[field] = new Date(value);
  }
  return documentData;
}

/** Returns the plain JSON of an existing document snapshot of either SDK, with its `id`. */
export function fromSnapshot(snapshot) {
  const data = { ...snapshot.data(), id: snapshot.id };
  for (const [field, value] of Object.entries(data)) {
    if (value?.toDate) data[field] = value.toDate().toISOString();
  }
  return data;
}

export function getMembershipId(tripId, userId) {
  return `${tripId}_${userId}`;
}

/** What remains of a deleted booking: enough to refuse any later edit. */
export function buildTombstone({ tripId, createdBy }, deletedAt) {
  return { tripId, createdBy, deletedAt, updatedAt: deletedAt };
}
