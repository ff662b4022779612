/** Returns the instant `editedAt`, or the server's time if `editedAt` is later or absent. */
export function clampEditTime(editedAt) {
  const now = new Date().toISOString();
  return editedAt && editedAt < now ? editedAt : now;
}
