const MEGABYTE = 1024 * 1024;

export const MAIL_LIMITS = {
  bytes: 25 * MEGABYTE,
  attachments: 50,
  depth: 10,
  perTripPerHour: 100,
};
export const PHOTO_LIMITS = {
  bytes: 10 * MEGABYTE,
  pixels: 64_000_000,
  timeoutMs: 30_000,
  perUserPerHour: 60,
};
export const TRIP_LIMITS = { members: 100, nights: 366 };
export const SIGN_IN_CODE_LIMITS = { digits: 6, lifetimeMinutes: 10, attempts: 5, sendsPerHour: 5 };

/** Maximum lengths of strings and lists. firestore.rules repeats them. */
export const MAX_LENGTH = {
  tripName: 60,
  displayName: 60,
  wishTitle: 80,
  wishNote: 1000,
  url: 2000,
  code: 40,
  text: 200,
  address: 300,
  notes: 2000,
  list: 100,
  barcodePayload: 4000,
};
