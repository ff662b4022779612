import { screen } from '@testing-library/react-native';
import { seedBookings, seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { fromSnapshot } from '../../../functions/domain/documents.js';
import { admin } from '../../support/emulators.js';
import { waitUntil } from '../../support/waitUntil.js';
import { fillField, pickValue, pressButton, renderApp } from './renderApp.js';

/** Seeds the trip "Lisbon" with `bookings`, and opens it as its organizer or as its other member. */
export async function openTrip({ bookings = [], isMember = false, adapters, ...tripFields } = {}) {
  const [organizer, member] = await Promise.all(
    ['Ana Example', 'Ben Example'].map((displayName) => seedUser(admin, { displayName })),
  );
  const trip = await seedTrip(admin, { organizer, members: [member], ...tripFields });
  const storedBookings = await seedBookings(admin, trip, bookings);
  const app = await renderApp({ user: isMember ? member : organizer, ...adapters });
  await pressButton(/Lisbon/);
  return { ...app, trip, bookings: storedBookings };
}

export async function listDocuments(collection, field, value) {
  const query = admin.firestore.collection(collection).where(field, '==', value);
  return (await query.get()).docs.map(fromSnapshot);
}

/** Resolves to the trip's documents in `collection` once `isExpected` holds for them. */
export function waitForDocuments(collection, trip, isExpected) {
  return waitUntil(async () => {
    const documents = await listDocuments(collection, 'tripId', trip.id);
    return isExpected(documents) && documents;
  });
}

/** Chooses `option` from the empty timeline, or from the Add sheet of one with bookings. */
export async function chooseAddOption(option) {
  const pattern = new RegExp(option);
  await screen.findAllByRole('button', { name: new RegExp(`^Add$|${option}`) });
  if (!screen.queryByText(pattern)) await pressButton('Add');
  await pressButton(pattern);
}

export async function chooseAirport(label, query, optionName) {
  await pressButton(new RegExp(`^${label}:`));
  await fillField('City, airport or code', query);
  await pressButton(optionName);
}

export async function addHotel(name, checkIn, checkOut) {
  await chooseAddOption('Enter by hand');
  await pressButton('Hotel', 'radio');
  await fillField('Name of the stay', name);
  await pickValue('Check-in date', checkIn);
  await pickValue('Check-out date', checkOut);
  await pressButton('Save booking');
}

/** Fills in flight TP1014 from Lisbon to Madrid on 3 May 2027. */
export async function fillFlight(departureTime) {
  await fillField('Flight number', 'tp 1014');
  await chooseAirport('Departure airport', 'lisbon', /Humberto Delgado/);
  await chooseAirport('Arrival airport', 'mad', /Barajas/);
  await pickValue('Departure date', '2027-05-03');
  await pickValue('Departure time', departureTime);
}
