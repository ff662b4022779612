import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { z } from 'zod';
import { idSchema, instantSchema } from '../../domain/fieldSchemas.js';
import { tripSchema } from '../../domain/tripSchema.js';
import { CASCADE_OPTIONS } from '../common/bulkWrites.js';
import { defineCallable } from '../common/callable.js';
import { createTrip } from './createTrip.js';
import { deleteTrip, purgeDeletedTrips } from './deleteTrip.js';
import { deleteWishItem } from './deleteWishItem.js';
import { getInvitePreview, resetInviteToken } from './invites.js';
import { joinTrip, leaveTrip, removeMember } from './members.js';
import { serveInvitePage } from './serveInvitePage.js';

const tripInput = z.object({ tripId: idSchema });
const creationInput = tripInput.extend({ trip: tripSchema, editedAt: instantSchema.optional() });
const memberInput = tripInput.extend({ memberId: idSchema });
const wishInput = tripInput.extend({ wishItemId: idSchema });
// Any string passes, so that a truncated link is refused as invite-invalid.
const inviteInput = z.object({ inviteToken: z.string() });

export function createTripFunctions(context) {
  return {
    createTrip: defineCallable(creationInput, (input) => createTrip(context, input)),
    deleteTrip: defineCallable(tripInput, (input) => deleteTrip(context, input), CASCADE_OPTIONS),
    purgeDeletedTrips: onSchedule({ schedule: 'every 60 minutes', ...CASCADE_OPTIONS }, () =>
      purgeDeletedTrips(context),
    ),
    getInvitePreview: defineCallable(inviteInput, (input) => getInvitePreview(context, input)),
    joinTrip: defineCallable(inviteInput, (input) => joinTrip(context, input)),
    resetInviteToken: defineCallable(tripInput, (input) => resetInviteToken(context, input)),
    removeMember: defineCallable(memberInput, (input) => removeMember(context, input)),
    leaveTrip: defineCallable(tripInput, (input) => leaveTrip(context, input)),
    deleteWishItem: defineCallable(wishInput, (input) => deleteWishItem(context, input)),
    serveInvitePage: onRequest((request, response) => serveInvitePage(context, request, response)),
  };
}
