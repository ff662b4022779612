import { screen } from '@testing-library/react-native';
import { buildFlight, buildHotel } from '../../dev/bookingBuilders.js';
import { seedUser } from '../../dev/seedDocuments.js';
import { buildTombstone, toDocumentData } from '../../functions/domain/documents.js';
import { admin } from '../support/emulators.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  addHotel,
  chooseAddOption,
  chooseAirport,
  fillFlight,
  listDocuments,
  openTrip,
  waitForDocuments,
} from './support/bookingFormSteps.js';
import {
  fillField,
  pickValue,
  pressButton,
  renderApp,
  waitForTextToDisappear,
} from './support/renderApp.js';

const TRIP_DATES = { startDate: '2027-05-03', endDate: '2027-05-06' };

const hasLength = (length) => (documents) => documents.length === length;
const isOnly = (kind) => (warnings) => warnings.length === 1 && warnings[0].kind === kind;

async function openHotelForEditing() {
  const app = await openTrip({ bookings: [buildHotel()] });
  await pressButton(/Casa Exemplo/);
  await pressButton('Edit booking');
  await screen.findByText('Save changes');
  const [hotel] = app.bookings;
  return { ...app, hotel, reference: admin.firestore.doc(`bookings/${hotel.id}`) };
}

test('acceptance check 1: Create first trip', async () => {
  const user = await seedUser(admin);
  await renderApp({ user });

  await pressButton('Create trip');
  await fillField('Trip name', 'Lisbon');
  await pickValue('Start date', '2027-05-03');
  await pickValue('End date', '2027-05-06');
  await pressButton('Create trip');

  expect(await screen.findByText('Add your first booking')).toBeOnTheScreen();
  expect(screen.getByText('3 nights with nowhere to stay')).toBeOnTheScreen();
  const trip = await waitUntil(async () => (await listDocuments('trips', 'ownerId', user.id))[0]);
  const warnings = await waitForDocuments('warnings', trip, hasLength(3));
  expect(warnings.map(({ kind, night }) => `${kind} ${night}`).sort()).toEqual([
    'missing_night 2027-05-03',
    'missing_night 2027-05-04',
    'missing_night 2027-05-05',
  ]);
});

test('acceptance check 2: Manual hotel clears warnings', async () => {
  const { trip } = await openTrip(TRIP_DATES);
  await screen.findByText('3 nights with nowhere to stay');
  await waitForDocuments('warnings', trip, hasLength(3));

  await addHotel('Casa Exemplo', '2027-05-03', '2027-05-06');

  expect(await screen.findByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expect(screen.queryByText(/with nowhere to stay/)).toBeNull();
  expect(await waitForDocuments('warnings', trip, hasLength(0))).toEqual([]);
});

test('acceptance check 3: Overlapping stays', async () => {
  const { trip } = await openTrip({ ...TRIP_DATES, bookings: [buildHotel()] });

  await addHotel('Hostal Ejemplo', '2027-05-05', '2027-05-07');

  await pressButton(/1 thing to check/);
  expect(await screen.findByText(/Overlapping stays/i)).toBeOnTheScreen();
  expect(screen.getByText('Casa Exemplo')).toBeOnTheScreen();
  expect(screen.getByText('Hostal Ejemplo')).toBeOnTheScreen();
  const [warning] = await waitForDocuments('warnings', trip, isOnly('overlap_stay'));
  const hotels = await listDocuments('bookings', 'tripId', trip.id);
  expect(warning.bookingIds.sort()).toEqual(hotels.map(({ id }) => id).sort());
});

test('acceptance check 4: Tight connection', async () => {
  const { trip } = await openTrip({ bookings: [buildFlight({ endLocal: '2027-05-03T10:00' })] });

  await chooseAddOption('Enter by hand');
  await fillFlight('10:40');
  await pressButton('Save booking');

  await pressButton(/1 thing to check/);
  expect(await screen.findByText(/40 minutes between landing and take-off/)).toBeOnTheScreen();
  const [warning] = await waitForDocuments('warnings', trip, isOnly('tight_connection'));
  expect(warning.bookingIds).toHaveLength(2);
});

test('saving an empty form shows every error, and each goes once it is put right', async () => {
  await openTrip();
  await chooseAddOption('Enter by hand');

  await pressButton('Save booking');

  await screen.findByText('Enter the flight number');
  expect(screen.getByText('Choose the departure airport')).toBeOnTheScreen();
  expect(screen.getByText('Choose the departure date and time')).toBeOnTheScreen();
  await chooseAirport('Arrival airport', 'qqx', /Use the code QQX/);
  await waitForTextToDisappear('Choose the arrival airport');
});

test('typed values survive a change of type and an attempt to leave', async () => {
  await openTrip();
  await chooseAddOption('Enter by hand');
  await fillField('Flight number', 'TP1351');

  await pressButton('Car', 'radio');
  await pressButton('Back');
  await pressButton('Keep editing');
  await pressButton('Flight', 'radio');

  expect(await screen.findByLabelText('Flight number')).toHaveDisplayValue('TP1351');
  expect(screen.getByLabelText('Airline')).toHaveDisplayValue(/TAP/);
});

test('a flight over 24 hours is saved after confirmation, with the chosen zone and travelers', async () => {
  const { trip } = await openTrip();
  await chooseAddOption('Enter by hand');
  await fillFlight('10:40');
  await pickValue('Arrival date', '2027-05-05');
  await pickValue('Arrival time', '13:00');
  await pressButton(/^Arrival time zone: Madrid time/);
  await fillField('City or country', 'japan');
  await pressButton(/Tokyo time/);
  await pressButton('Ben Example', 'checkbox');

  await pressButton('Save booking');
  await pressButton('Save anyway');

  const [flight] = await waitForDocuments('bookings', trip, hasLength(1));
  expect(flight).toMatchObject({
    startAt: '2027-05-03T09:40:00.000Z',
    endAt: '2027-05-05T04:00:00.000Z',
    endTz: 'Asia/Tokyo',
    travelers: ['Ben Example'],
  });
});

test('saving an unchanged booking writes nothing', async () => {
  const { trip, hotel } = await openHotelForEditing();

  await pressButton('Save changes');
  await waitForTextToDisappear('Save changes');
  // Edits are sent in order, so a later one proves that none was queued before it.
  await pressButton('Back');
  await addHotel('Hostal Ejemplo', '2027-05-06', '2027-05-07');

  expect(await waitForDocuments('bookings', trip, hasLength(2))).toContainEqual(hotel);
});

test('someone else’s change joins what the user has typed', async () => {
  const { trip, reference } = await openHotelForEditing();
  await fillField('Notes', 'Ring twice');
  await pressButton(/^Time zone:/);
  await fillField('City or country', 'japan');
  await pressButton(/Tokyo time/);
  const change = { confirmationCode: 'H55012', travelers: ['Ben Example'] };

  await reference.update(toDocumentData({ ...change, updatedAt: new Date().toISOString() }));
  await screen.findByText('This booking was just changed');
  await screen.findByDisplayValue('H55012');
  await pressButton('Save changes');

  const [hotel] = await waitForDocuments('bookings', trip, ([{ notes }]) => notes);
  expect(hotel).toMatchObject({ ...change, notes: 'Ring twice', startTz: 'Asia/Tokyo' });
});

test('a booking that someone deletes during an edit can be added back', async () => {
  const { trip, hotel, reference } = await openHotelForEditing();
  await fillField('Notes', 'Ring twice');

  await reference.set(toDocumentData(buildTombstone(hotel, new Date().toISOString())));
  await pressButton('Add it back');

  const bookings = await waitForDocuments('bookings', trip, hasLength(2));
  expect(bookings.find(({ deletedAt }) => !deletedAt)).toMatchObject({
    title: 'Casa Exemplo',
    notes: 'Ring twice',
  });
});
