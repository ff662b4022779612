import { addMinutes } from '../../../domain/time.js';

/** Returns `context` dated by `sentAt`, which is `{ instant, utcOffsetMinutes }` or absent. */
export function applySentAt(context, sentAt) {
  if (!sentAt) return context;
  const referenceDate = addMinutes(sentAt.instant, sentAt.utcOffsetMinutes).slice(0, 10);
  return { ...context, sentAt, referenceDate };
}
