import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getInitialURL } from 'expo-linking';
import QRCode from 'react-native-qrcode-svg';
import { buildHotel } from '../../dev/bookingBuilders.js';
import { LINK_BASE_URL } from '../../dev/config.js';
import { seedUser } from '../../dev/seedDocuments.js';
import { readLatestCode } from '../../dev/sentMail.js';
import { partialBookingSchema } from '../../functions/domain/bookingSchema.js';
import { buildInviteLink, findInviteToken } from '../../functions/domain/inviteLinks.js';
import { admin } from '../support/emulators.js';
import { createFakeDevice } from '../support/fakeDevice.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  listStoredKeys,
  renderTripTab,
  seedGroupTrip,
  startSecondClient,
} from './support/groupTrip.js';
import { fillField, pressButton, renderApp } from './support/renderApp.js';

const INVALID_INVITE = 'This invite is no longer valid.';

const getLink = ({ inviteToken }) => buildInviteLink(LINK_BASE_URL, inviteToken);
const seedInvitee = () => seedUser(admin, { displayName: 'Eva Example' });

function openLink(link, options) {
  getInitialURL.mockResolvedValueOnce(link);
  return renderApp(options);
}

async function listMemberNames(trip) {
  const { docs } = await admin.firestore
    .collection('memberships')
    .where('tripId', '==', trip.id)
    .get();
  return docs.map((doc) => doc.get('displayName')).sort();
}

describe('joining', () => {
  test('acceptance check 9: Join by invite', async () => {
    const { ana, trip } = await seedGroupTrip({ startDate: '2099-05-03', endDate: '2099-05-06' });
    const organizer = await startSecondClient(ana, trip);
    await waitUntil(() => organizer.getView(trip.id).inviteToken);

    await openLink(getLink(organizer.getView(trip.id)), { user: await seedInvitee() });
    expect(await screen.findByText('Ana Example')).toBeOnTheScreen();
    expect(screen.getByText('3–6 May 2099')).toBeOnTheScreen();
    await pressButton('Join');
    await screen.findByText('Add your first booking');
    const hotel = buildHotel({ checkIn: '2099-05-03', checkOut: '2099-05-06' });
    await organizer.actions.createBooking(trip.id, partialBookingSchema.parse(hotel));

    expect((await screen.findAllByText('Casa Exemplo'))[0]).toBeOnTheScreen();
    await waitUntil(() => organizer.getView(trip.id).members.length === 3);
  });

  test('acceptance check 10: Reset invite link', async () => {
    const { ana, trip } = await seedGroupTrip();
    const organizer = await startSecondClient(ana, trip);
    await organizer.actions.resetInviteToken(trip.id);

    await openLink(getLink(trip), { user: await seedInvitee() });

    expect(await screen.findByText(INVALID_INVITE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Join' })).toBeNull();
  });

  test('an invite survives a restart and sign-up, and tapping Join twice joins once', async () => {
    const { trip } = await seedGroupTrip();
    const email = `new-${randomUUID()}@example.com`;
    const { restartApp } = await openLink(getLink(trip));
    await screen.findByText('Sign in to open your invite');

    restartApp();
    await fillField('Email', email);
    await pressButton('Email me a code');
    await screen.findByText('Check your email');
    await fillField('Six-digit code', await readLatestCode(admin, email));
    await fillField('Your name', 'Eva Example');
    await pressButton('Continue');
    const joinButton = await screen.findByRole('button', { name: 'Join' });
    fireEvent.press(joinButton);
    fireEvent.press(joinButton);
    await screen.findByText('You joined “Lisbon”');

    await waitUntil(async () => (await listMemberNames(trip)).includes('Eva Example'));
    expect(await listMemberNames(trip)).toEqual(['Ana Example', 'Ben Example', 'Eva Example']);
  });

  test('a restart returns to Join until the user leaves that screen', async () => {
    const { trip } = await seedGroupTrip();
    const { restartApp, device } = await openLink(getLink(trip), { user: await seedInvitee() });
    await screen.findByText('You’re invited');

    restartApp();
    await screen.findByText('You’re invited');
    await pressButton('Back');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(listStoredKeys(device, trip.inviteToken)).toEqual([]);
  });

  test('a link that is reset while Join is open is refused', async () => {
    const { ana, trip } = await seedGroupTrip();
    const organizer = await startSecondClient(ana, trip);
    await openLink(getLink(trip), { user: await seedInvitee() });
    await screen.findByText('You’re invited');

    await organizer.actions.resetInviteToken(trip.id);
    await pressButton('Join');

    expect(await screen.findByText(INVALID_INVITE)).toBeOnTheScreen();
  });

  test('offline, Join asks for a connection and loads when it returns', async () => {
    const { trip } = await seedGroupTrip();
    const device = createFakeDevice();
    await renderApp({ user: await seedInvitee(), device });
    await pressButton('Paste an invite');
    device.setConnected(false);

    await fillField('Invite link', getLink(trip));
    await pressButton('Open invite');
    await pressButton('Retry');
    await screen.findByText('You need a connection to join');
    device.setConnected(true);

    expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
  });

  test('a member who pastes a whole invite message is told that they have already joined', async () => {
    const { ben, trip } = await seedGroupTrip();
    await renderApp({ user: ben });
    await screen.findByText('Lisbon');
    getStringAsync.mockResolvedValueOnce(`Come along!\n${getLink(trip)}.\nSee you there`);

    await pressButton('Paste an invite');
    await pressButton('Paste from clipboard');

    expect(await screen.findByText('You’re already on this trip')).toBeOnTheScreen();
  });

  test('pasted text without an invite link shows an error beside the field', async () => {
    await renderApp({ user: await seedInvitee() });

    await pressButton('Paste an invite');
    await fillField('Invite link', 'https://example.com/lisbon');
    await pressButton('Open invite');

    expect(await screen.findByText(/can’t find an invite link/)).toBeOnTheScreen();
  });
});

describe('the organizer', () => {
  test('shares, copies and shows the same link', async () => {
    const { ana, trip } = await seedGroupTrip();
    const shareText = jest.fn();
    await renderTripTab(ana, 'Members', { shareSheet: { shareText } });

    await pressButton('Share invite');
    await pressButton('Copy link');
    await pressButton('QR code');
    await screen.findByLabelText('QR code of the invite link');

    expect(shareText).toHaveBeenCalledWith(`Join “Lisbon” on Fellowfare: ${getLink(trip)}`);
    expect(setStringAsync).toHaveBeenLastCalledWith(getLink(trip));
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(getLink(trip));
  });

  test('resets the link, after which only the newly shared one opens the trip', async () => {
    const { ana, ben, trip } = await seedGroupTrip();
    const { actions } = await startSecondClient(ben, trip);
    const shareText = jest.fn();
    await renderTripTab(ana, 'Members', { shareSheet: { shareText } });

    await pressButton('Reset link');
    await screen.findByText('Reset the invite link?');
    await pressButton('Reset link');
    const newToken = await waitUntil(async () => {
      await pressButton('Share invite');
      const sharedToken = findInviteToken(shareText.mock.lastCall[0]);
      return sharedToken !== trip.inviteToken && sharedToken;
    });

    expect(await actions.getInvitePreview(newToken)).toMatchObject({ tripId: trip.id });
    await expect(actions.getInvitePreview(trip.inviteToken)).rejects.toMatchObject({
      code: 'invite-invalid',
    });
  });

  test('removes a member, who loses the trip', async () => {
    const { ana, ben, trip } = await seedGroupTrip();
    const member = await startSecondClient(ben, trip);
    await renderTripTab(ana, 'Members');

    await pressButton('Remove Ben Example');
    expect(await screen.findByText(/The invite link is reset too/)).toBeOnTheScreen();
    await pressButton('Remove member');

    expect(await screen.findByText(/^Ben Example was removed/)).toBeOnTheScreen();
    await waitUntil(() => !member.getView(trip.id));
  });

  test('is told why they cannot leave', async () => {
    await renderTripTab((await seedGroupTrip()).ana, 'Members');

    expect(await screen.findByText(/so you can’t leave it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leave trip' })).toBeNull();
  });
});

describe('a member', () => {
  test('sees the roles and none of the organizer’s controls', async () => {
    await renderTripTab((await seedGroupTrip()).ben, 'Members');

    expect(await screen.findByText('Member · You')).toBeOnTheScreen();
    expect(screen.getByText('Organizer')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Share invite|Remove)/ })).toBeNull();
  });

  test('leaves after confirming', async () => {
    const { ben, trip } = await seedGroupTrip();
    await renderTripTab(ben, 'Members');

    await pressButton('Leave trip');
    await screen.findByText('Leave “Lisbon”?');
    await pressButton('Leave trip');

    expect(await screen.findByText('You left “Lisbon”')).toBeOnTheScreen();
    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(await listMemberNames(trip)).toEqual(['Ana Example']);
  });

  test('who is removed has their open screens closed and their cached copy erased', async () => {
    const { ana, ben, trip } = await seedGroupTrip();
    const organizer = await startSecondClient(ana, trip);
    const { device } = await renderTripTab(ben, 'Wishlist');
    await pressButton('Add idea');
    await screen.findByText('New idea');
    await waitUntil(() => listStoredKeys(device, trip.id).length > 0);

    await organizer.actions.removeMember(trip.id, ben.id);

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(screen.queryByText('New idea')).toBeNull();
    expect(listStoredKeys(device, trip.id)).toEqual([]);
  });
});
