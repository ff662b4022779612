import { buildHotel } from '../../../dev/bookingBuilders.js';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { toDocumentData } from '../../../functions/domain/documents.js';
import { addMinutes } from '../../../functions/domain/time.js';
import { renderBlankPhoto, renderRoundTripTicket } from '../../../test/fixtures/ticketPhotos.js';
import { fillField, pressButton, waitForText } from '../../../test/support/browser.js';

async function choosePhoto(page, { buffer }) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'ticket.png', mimeType: 'image/png', buffer });
}

async function openPhotoImport(page) {
  await pressButton(page, 'Lisbon');
  await pressButton(page, /^Add$/);
  await pressButton(page, 'Photograph a ticket');
  await waitForText(page, 'Take a photo');
}

/** Holds back the requests that match `url`. Returns the function that lets them go on. */
async function holdRequests(page, url) {
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => release.then(() => route.continue()));
  return releaseRequests;
}

function seedInboxItems({ firestore }, trip, items) {
  const now = new Date().toISOString();
  return Promise.all(
    items.map(({ ageMinutes, bookings = [], ...fields }) =>
      firestore.collection('inboundEmails').add(
        toDocumentData({
          tripId: trip.id,
          receivedAt: addMinutes(now, -ageMinutes),
          bookingIds: bookings.map(({ id }) => id),
          error: null,
          ...fields,
        }),
      ),
    ),
  );
}

export async function capturePhotoImport({ seedDemo, openPage, capture }) {
  const { users, trips } = await seedDemo();
  const { startDate: outboundDate, endDate: returnDate } = trips.lisbon;
  const page = await openPage({ user: users.ana });
  await openPhotoImport(page);
  await capture(page, 'photo-import--default');
  await page.context().setOffline(true);
  await waitForText(page, 'You’re offline');
  await capture(page, 'photo-import--offline');
  await page.context().setOffline(false);

  await choosePhoto(page, await renderBlankPhoto());
  await waitForText(page, "Couldn't read this ticket");
  await capture(page, 'photo-import--unreadable');
  await pressButton(page, 'Retake');

  const releaseReading = await holdRequests(page, /readTicket/);
  await choosePhoto(page, await renderRoundTripTicket({ outboundDate, returnDate }));
  await waitForText(page, 'Reading…');
  await capture(page, 'photo-import--reading');
  releaseReading();
  await waitForText(page, '1 of 2');
  await capture(page, 'photo-import--review');
  await pressButton(page, 'Check what we read');
  await capture(page, 'photo-import--compare');
}

export async function capturePhotoImportDenied({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ana });
  await waitForText(page, 'Dolomites');
  await openPhotoImport(page);
  await pressButton(page, 'Take a photo');
  await waitForText(page, 'Camera access is off');
  await capture(page, 'photo-import--denied');
}

export async function captureImportInbox({ admin, seedDemo, openPage, capture }) {
  const { users, trips, bookings } = await seedDemo();
  const page = await openPage({ user: users.ana });
  await pressButton(page, 'Lisbon');
  await pressButton(page, 'Import inbox');
  await admin.firestore.doc(`users/${users.ana.id}`).update({ email: 'ana@example.com' });
  await waitForText(page, 'Send it from ana@example.com');
  await capture(page, 'import-inbox--empty');

  const stay = { checkIn: trips.lisbon.endDate, checkOut: null, reviewState: 'needs_review' };
  await seedInboxItems(admin, trips.lisbon, [
    { ageMinutes: 0, state: 'processing', sender: 'Ben Example', subject: 'Your car is reserved' },
    {
      ageMinutes: 4,
      state: 'added',
      sender: 'Ana Example',
      subject: 'Booking K7QP2M confirmed',
      bookings: bookings.lisbon.filter(({ confirmationCode }) => confirmationCode === 'K7QP2M'),
    },
    {
      ageMinutes: 25,
      state: 'needs_review',
      sender: 'Cleo Sample',
      subject: 'Reserva confirmada',
      bookings: await seedBookings(admin, trips.lisbon, [buildHotel(stay)]),
      error: 'Check-out date is missing',
    },
    {
      ageMinutes: 24 * 60,
      state: 'failed',
      sender: 'ana@work.example',
      subject: 'Fwd: Train tickets',
      error: 'unknown sender',
    },
  ]);
  await waitForText(page, 'Fwd: Train tickets');
  await capture(page, 'import-inbox--default');
  await pressButton(page, 'Booking K7QP2M');
  await capture(page, 'import-inbox--bookings');
  await pressButton(page, 'Close');
  await pressButton(page, 'Fwd: Train tickets');
  await capture(page, 'import-inbox--unknown-sender');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await waitForText(page, 'Offline');
  await capture(page, 'import-inbox--offline');

  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'New trip');
  await fillField(page, 'Trip name', 'Sicily');
  await pressButton(page, 'Create trip');
  await pressButton(page, 'Import inbox');
  await capture(page, 'import-inbox--not-synced');
}

export async function captureImportInboxLoading({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ana });
  await waitForText(page, 'Dolomites');
  // A past trip loads when it is first opened.
  await holdRequests(page, /Firestore\/Listen/);
  await pressButton(page, 'Dolomites');
  await pressButton(page, 'Import inbox');
  await capture(page, 'import-inbox--loading');
}

export async function captureImportInboxLongContent({ admin, openPage, capture }) {
  const displayName = 'Maria Madalena de Albuquerque e Vasconcelos Pereira Coutinho';
  const senderAddresses = ['maria@work.example', 'madalena@school.example'];
  const organizer = await seedUser(admin, { displayName, senderAddresses });
  const name = 'Lisbon, the Alentejo coast and the long way home via Galicia';
  const trip = await seedTrip(admin, { organizer, name });
  await seedInboxItems(admin, trip, [
    {
      ageMinutes: 2,
      state: 'added',
      sender: displayName,
      subject: 'Fwd: 【ご予約確定】浅草 はなれ旅館 ご宿泊のご案内と当日のチェックイン方法について',
      bookings: await seedBookings(admin, trip, [buildHotel({ name: '浅草 はなれ旅館' })]),
      error: 'Some details differ from 浅草 はなれ旅館 as saved, and the saved ones were kept',
    },
    {
      ageMinutes: 40 * 24 * 60,
      state: 'failed',
      sender: displayName,
      subject: 'Fwd: Re: Ten unmissable weekend breaks, hand-picked for you by our travel experts',
      error: 'No booking found in this email',
    },
  ]);
  const page = await openPage({ user: organizer });
  await pressButton(page, name);
  await pressButton(page, 'Import inbox');
  await waitForText(page, 'No booking found');
  await capture(page, 'import-inbox--long-content');
}
