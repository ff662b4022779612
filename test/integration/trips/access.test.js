// The refusals that several callables share.
import { buildFlight } from '../../../dev/bookingBuilders.js';
import { connectClient } from '../../support/emulators.js';
import { connectGroup, expectRefusal } from './groupFixtures.js';

const ORGANIZER_FUNCTIONS = [
  'deleteTrip',
  'resetInviteToken',
  'removeMember',
  'updateMemberBooking',
  'deleteMemberBooking',
  'dismissWarning',
];
const MEMBER_FUNCTIONS = [...ORGANIZER_FUNCTIONS, 'deleteWishItem'];
const FUNCTIONS_WITH_INPUT = [
  ...MEMBER_FUNCTIONS,
  'createTrip',
  'getInvitePreview',
  'joinTrip',
  'leaveTrip',
  'sendSenderCode',
  'addSenderAddress',
  'removeSenderAddress',
];

const { organizer, member, outsider, createTrip } = await connectGroup();
const signedOut = await connectClient();
const trip = await createTrip();
const deletedTrip = await createTrip({ deletedAt: new Date().toISOString() });

// Valid for each of MEMBER_FUNCTIONS, which ignore the fields they do not declare.
const input = {
  tripId: trip.id,
  memberId: member.id,
  bookingId: 'booking',
  wishItemId: 'wish',
  content: buildFlight(),
  editedAt: new Date().toISOString(),
  key: 'key',
  dismissed: true,
};

test.each([...FUNCTIONS_WITH_INPUT, 'ensureProfile', 'deleteAccount'])(
  '%s refuses a signed-out caller',
  async (name) => {
    await expectRefusal(signedOut.callFunction(name, input), 'signed-out');
  },
);

test.each([...FUNCTIONS_WITH_INPUT, 'sendSignInCode', 'issueToken'])(
  '%s refuses malformed input',
  async (name) => {
    const malformedInput = { ...input, tripId: `${trip.id}/private/invite`, email: 'ana' };
    await expectRefusal(organizer.callFunction(name, malformedInput), 'invalid-input');
  },
);

test.each(MEMBER_FUNCTIONS)('%s refuses a non-member', async (name) => {
  await expectRefusal(outsider.callFunction(name, input), 'not-member');
});

test.each(ORGANIZER_FUNCTIONS)('%s refuses a member who is not the organizer', async (name) => {
  await expectRefusal(member.callFunction(name, input), 'not-organizer');
});

test.each(MEMBER_FUNCTIONS.filter((name) => name !== 'deleteTrip'))(
  '%s refuses a trip marked deleted',
  async (name) => {
    await expectRefusal(
      organizer.callFunction(name, { ...input, tripId: deletedTrip.id }),
      'not-member',
    );
  },
);
