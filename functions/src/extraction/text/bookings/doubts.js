/** `{ name: true, checkIn: false }` → `['name']`. */
export function listDoubtfulFields(doubtsByField) {
  return Object.keys(doubtsByField).filter((field) => doubtsByField[field]);
}
