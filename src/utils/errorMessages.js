import { PHOTO_LIMITS, TRIP_LIMITS } from '../../functions/domain/limits.js';

const MESSAGES_BY_CODE = {
  unreachable: 'We couldn’t connect. Check your connection and try again.',
  'signed-out': 'Your session has ended. Sign in again to continue.',
  'read-only': 'Your trips are read-only until we can reach sign-in.',
  'storage-full': 'This phone has no space left. Free some up and try again.',
  'invalid-input': 'Some details aren’t valid. Check them and try again.',
  'not-allowed': 'You don’t have permission to make this change.',
  'not-member': 'You’re no longer a member of this trip.',
  'not-organizer': 'Only the organizer can do this.',
  'not-author': 'Only the person who added this idea can delete it.',
  'too-many-codes': 'That’s a lot of codes. Please try again in an hour.',
  'mail-failed': 'We couldn’t send the email. Check the address and try again.',
  'code-incorrect': 'That code isn’t right. Check the email and try again.',
  'code-expired': 'That code has expired. Ask for a new one.',
  'too-many-attempts': 'Too many wrong tries. Ask for a new code.',
  'too-many-addresses': 'You can’t add more addresses. Remove one first.',
  'email-unverified': 'This email address hasn’t been verified, so we can’t sign you in with it.',
  'account-disabled': 'This account has been disabled.',
  'use-email-code': 'You already have an account with this address. Sign in with an email code.',
  'invite-invalid': 'This invite is no longer valid.',
  'trip-full': `This trip is full. A trip can have up to ${TRIP_LIMITS.members} members.`,
  'organizer-cannot-leave': 'The organizer can’t leave a trip. Delete the trip instead.',
  'edit-superseded': 'Someone changed it after you did, so their version was kept.',
  'booking-deleted': 'Someone deleted this booking.',
  'image-too-large': `That photo is too large. The limit is 10 MB and ${PHOTO_LIMITS.pixels / 1e6} megapixels.`,
  'image-unsupported': 'That file isn’t a JPEG or PNG photo.',
  'too-many-photos': `You can read up to ${PHOTO_LIMITS.perUserPerHour} photos an hour. Try again later.`,
};

/** The user's text for an error, or a refused edit, with a `code` from services/serviceError.js. */
export function getErrorMessage({ code }) {
  return MESSAGES_BY_CODE[code] ?? 'Something went wrong. Please try again.';
}
