// Example: the "/" and ":" of "Lisbon/Porto: May".
const UNSAFE_CHARACTER_RUN = /[^\p{L}\p{N}]+/gu;

/** "Lisbon/Porto: May" → "Lisbon Porto May.ics". */
export function getExportFileName(trip, extension) {
  return `${trip.name.replace(UNSAFE_CHARACTER_RUN, ' ').trim() || 'Trip'}.${extension}`;
}
