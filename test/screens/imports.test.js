import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { buildFlight, buildHotel } from '../../dev/bookingBuilders.js';
import { MAIL_DOMAIN } from '../../dev/config.js';
import { toDocumentData } from '../../functions/domain/documents.js';
import { PHOTO_LIMITS } from '../../functions/domain/limits.js';
import { addDays } from '../../functions/domain/time.js';
import { getDeviceDate } from '../../src/utils/clock.js';
import { renderBlankPhoto, renderRoundTripTicket } from '../fixtures/ticketPhotos.js';
import { admin } from '../support/emulators.js';
import {
  chooseAddOption,
  listDocuments,
  openTrip,
  waitForDocuments,
} from './support/bookingFormSteps.js';
import { fillField, pickValue, pressButton, waitForTextToDisappear } from './support/renderApp.js';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const UNREADABLE_TEXT = "Couldn't read this ticket — enter it by hand";

/** Picks `photo` from the library. The manipulator passes its bytes through once `encoding` resolves. */
async function choosePhoto({ buffer, width, height }, encoding = Promise.resolve()) {
  const image = { saveAsync: async () => ({ base64: buffer.toString('base64') }), release() {} };
  const context = {
    resize: jest.fn(),
    renderAsync: () => encoding.then(() => image),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///ticket.png', width, height }],
  });
  await pressButton('Choose a photo');
  return context;
}

async function openPhotoImport(adapters) {
  const app = await openTrip({ adapters });
  await chooseAddOption('Photograph a ticket');
  return app;
}

async function reviewRoundTrip() {
  const app = await openPhotoImport();
  await choosePhoto(
    await renderRoundTripTicket({
      outboundDate: addDays(getDeviceDate(), 20),
      returnDate: addDays(getDeviceDate(), 23),
    }),
  );
  await screen.findByText(/^1 of 2/);
  return app;
}

/** Opens the inbox of a trip with one mail, which led to all of `bookings`. */
async function openInbox(itemFields, tripOptions) {
  const app = await openTrip(tripOptions);
  const item = {
    tripId: app.trip.id,
    sender: 'Ana Example',
    subject: 'Your booking',
    receivedAt: new Date().toISOString(),
    bookingIds: app.bookings.map(({ id }) => id),
    error: null,
    ...itemFields,
  };
  await admin.firestore.collection('inboundEmails').add(toDocumentData(item));
  await pressButton(/^Import inbox/);
  await screen.findByText('Your booking');
  return app;
}

describe('photo import', () => {
  const { timeoutMs } = PHOTO_LIMITS;
  afterEach(() => jest.replaceProperty(PHOTO_LIMITS, 'timeoutMs', timeoutMs));

  test('acceptance check 8: Unreadable photo', async () => {
    await openPhotoImport();

    await choosePhoto(await renderBlankPhoto());

    expect(await screen.findByText(UNREADABLE_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('New booking')).toBeOnTheScreen();
    expect(screen.getByLabelText('Flight number')).toHaveDisplayValue('');
  });

  test('the legs of a ticket are reviewed in turn, and a failed save loses no correction', async () => {
    const { trip, device } = await reviewRoundTrip();
    await fillField('Seats', '3F');
    await pressButton('Next');
    await screen.findByText(/^2 of 2/);
    await fillField('Notes', 'Window, please');

    device.setConnected(false);
    await pressButton('Save 2 bookings');
    await screen.findByText(/We couldn’t connect/);
    expect(await listDocuments('bookings', 'tripId', trip.id)).toEqual([]);
    device.setConnected(true);
    await pressButton('Save 2 bookings');

    await screen.findByText('2 bookings saved');
    const bookings = await listDocuments('bookings', 'tripId', trip.id);
    expect(
      bookings.sort((first, second) => first.startAt.localeCompare(second.startAt)),
    ).toMatchObject([
      {
        source: 'photo',
        reviewState: 'confirmed',
        barcodes: [{ format: 'aztec', payload: expect.stringContaining('X8RM4D') }],
        details: { flightNumber: 'TP1351', seats: ['3F'] },
      },
      { source: 'photo', notes: 'Window, please', details: { flightNumber: 'TP1364' } },
    ]);
  });

  test('going back keeps each leg’s corrections, and a leg can be left out', async () => {
    const { trip } = await reviewRoundTrip();
    await pressButton('Next');
    await screen.findByText(/^2 of 2/);
    await fillField('Seats', '3F');

    await pressButton('Back');
    await screen.findByText(/^1 of 2/);
    await pressButton('Leave this one out');
    await pressButton('Save booking');

    const bookings = await waitForDocuments('bookings', trip, ({ length }) => length > 0);
    expect(bookings).toMatchObject([{ details: { flightNumber: 'TP1364', seats: ['3F'] } }]);
  });

  test('a large photo is downscaled, and Cancel returns to the choice of photo', async () => {
    await openPhotoImport();
    const photo = { ...(await renderBlankPhoto()), width: 6048, height: 8064 };

    const context = await choosePhoto(photo, new Promise(() => {}));
    await screen.findByText('Reading…');
    await pressButton('Cancel');

    expect(await screen.findByText('Take a photo')).toBeOnTheScreen();
    expect(context.resize).toHaveBeenCalledWith({ height: 2600 });
  });

  test('a reading that outlasts the timeout opens the empty form', async () => {
    jest.replaceProperty(PHOTO_LIMITS, 'timeoutMs', 1);
    await openPhotoImport();

    await choosePhoto(await renderBlankPhoto(), new Promise(() => {}));

    expect(await screen.findByText(UNREADABLE_TEXT)).toBeOnTheScreen();
  });

  test('a denied camera offers the phone’s settings', async () => {
    await openPhotoImport({ requestCameraAccess: async () => false });

    await pressButton('Take a photo');
    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('offline, it offers entry by hand', async () => {
    const { device } = await openPhotoImport();

    device.setConnected(false);
    await screen.findByText('You’re offline');
    await pressButton('Enter by hand');

    expect(await screen.findByText('New booking')).toBeOnTheScreen();
  });
});

describe('import inbox', () => {
  const buildIncompleteStay = () =>
    buildHotel({ checkOut: null, reviewState: 'needs_review', reviewFields: ['name', 'checkOut'] });

  test('an item that needs review opens the marked form, and confirming it makes it added', async () => {
    const { trip } = await openInbox(
      { state: 'needs_review' },
      { bookings: [buildIncompleteStay()] },
    );

    await pressButton(/Your booking/);
    expect(await screen.findByLabelText('Name of the stay')).toHaveDisplayValue('Casa Exemplo');
    expect(screen.getByText('Check this')).toBeOnTheScreen();
    await pickValue('Check-out date', '2027-05-06');
    await waitForTextToDisappear('We couldn’t find this');
    await pressButton('Confirm booking');

    expect(await screen.findByText('1 stay added')).toBeOnTheScreen();
    expect(await listDocuments('bookings', 'tripId', trip.id)).toMatchObject([
      { reviewState: 'confirmed', details: { checkOut: '2027-05-06' } },
    ]);
  });

  test('a member is told who can review someone else’s import', async () => {
    await openInbox(
      { state: 'needs_review' },
      { bookings: [buildIncompleteStay()], isMember: true },
    );

    await pressButton(/Your booking/);

    expect(
      await screen.findByText('Only the organizer can change this booking.'),
    ).toBeOnTheScreen();
  });

  test('an added item lists its bookings, and each opens', async () => {
    const bookings = [buildFlight(), buildHotel({ confirmationCode: 'H55012' })];
    await openInbox({ state: 'added' }, { bookings });

    await pressButton(/1 flight and 1 stay added/);
    await pressButton(/Casa Exemplo/);

    expect(await screen.findByText('H55012')).toBeOnTheScreen();
  });

  test('a failed item gives its reason and opens the empty form', async () => {
    await openInbox({ state: 'failed', error: 'No booking found in this email' });

    await pressButton(/No booking found in this email/);

    expect(await screen.findByText('New booking')).toBeOnTheScreen();
  });

  test('an unknown sender can be added as the user’s own address', async () => {
    await openInbox({ state: 'failed', error: 'unknown sender', sender: 'ana@work.example' });

    await pressButton(/unknown sender/);
    await pressButton('Add this address');

    expect(await screen.findByDisplayValue('ana@work.example')).toBeOnTheScreen();
  });

  test('the forwarding address copies on tap', async () => {
    const { trip } = await openInbox({ state: 'processing' });

    await pressButton(/^Copy forwarding address/);

    await screen.findByText('Forwarding address copied');
    expect(setStringAsync).toHaveBeenCalledWith(`${trip.inboxAlias}@${MAIL_DOMAIN}`);
  });
});
