import { randomUUID } from 'node:crypto';
import { buildInviteLink } from '../../../functions/domain/inviteLinks.js';
import { LINK_BASE_URL, PORTS } from '../../../dev/config.js';
import { seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import {
  fillField,
  pressButton,
  pressTab,
  signInByEmail,
  waitForText,
} from '../../../test/support/browser.js';

const LONG_NAMES = [
  'Alexandrina Wilhelmina Featherstonehaugh-Cholmondeley Junior',
  'Björk Þórhallsdóttir',
  'Александра Константинова',
  '山田 太郎',
  'ليلى الأحمد',
];

async function openMembers(page, tripName) {
  await pressButton(page, tripName);
  await pressTab(page, 'Members');
}

async function pasteInvite(page, inviteToken) {
  await pressButton(page, 'Paste an invite');
  await fillField(page, 'Invite link', buildInviteLink(LINK_BASE_URL, inviteToken));
  await pressButton(page, 'Open invite');
}

export async function captureMembersAsOrganizer({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ana });
  await openMembers(page, 'Lisbon');
  await waitForText(page, 'Share invite');
  await capture(page, 'members--organizer');
  await pressButton(page, 'QR code');
  await capture(page, 'members--qr');
  await pressButton(page, 'Close');
  await pressButton(page, 'Remove Ben Example');
  await capture(page, 'members--remove');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await waitForText(page, 'Offline');
  await capture(page, 'members--offline', () =>
    page.getByText('Who’s coming along?').scrollIntoViewIfNeeded(),
  );
}

export async function captureMembersAsMember({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ben });
  await openMembers(page, 'Lisbon');
  await waitForText(page, 'Dara Sample');
  await capture(page, 'members--member');
  await pressButton(page, 'Leave trip');
  await capture(page, 'members--leave');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  // A past trip loads when it is first opened, so holding Firestore's requests keeps it loading.
  await page.route(`**:${PORTS.firestore}/**`, () => {});
  await openMembers(page, 'Dolomites');
  await capture(page, 'members--loading');
}

export async function captureMembersOfFullTrip({ admin, openPage, capture }) {
  const organizer = await seedUser(admin);
  const members = Array.from({ length: 99 }, (_, index) => ({
    id: randomUUID(),
    displayName: LONG_NAMES[index] ?? `Traveler ${index}`,
  }));
  const name = 'The whole choir and orchestra tour of Portugal and Andalusia';
  await seedTrip(admin, { organizer, members, name });
  const page = await openPage({ user: organizer });
  await openMembers(page, name);
  await waitForText(page, LONG_NAMES[0]);
  await capture(page, 'members--long-content');
}

export async function captureJoin({ admin, seedDemo, openPage, capture }) {
  const { inviteToken } = (await seedDemo()).trips.lisbon;
  const invitee = await seedUser(admin, { displayName: 'Eva Example' });
  const page = await openPage({ path: `/join/${inviteToken}` });
  await waitForText(page, 'Sign in to open your invite');
  await capture(page, 'sign-in--invite');
  await signInByEmail(page, admin, invitee.email);
  await waitForText(page, 'When you join');
  await capture(page, 'join--default');
  await pressButton(page, /^Join$/);
  await waitForText(page, 'You joined');
  await pressButton(page, 'Back');
  await page.getByText('You joined').waitFor({ state: 'detached' });

  await pressButton(page, 'Paste an invite');
  await capture(page, 'join--paste');
  await pressButton(page, 'Close');
  await pasteInvite(page, inviteToken);
  await waitForText(page, 'already on this trip');
  await capture(page, 'join--already-member');
  await pressButton(page, 'Back');
  await pasteInvite(page, '0'.repeat(32));
  await waitForText(page, 'This invite is no longer valid.');
  await capture(page, 'join--invalid');
  await pressButton(page, 'Go back');

  await page.route('**/getInvitePreview', () => {});
  await pasteInvite(page, inviteToken);
  await capture(page, 'join--loading');
  await page.context().setOffline(true);
  await waitForText(page, 'You need a connection');
  await capture(page, 'join--offline');
}
