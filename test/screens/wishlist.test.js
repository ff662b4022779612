import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { admin } from '../support/emulators.js';
import { createFakeDevice } from '../support/fakeDevice.js';
import { waitUntil } from '../support/waitUntil.js';
import { renderTripTab, seedGroupTrip, startSecondClient } from './support/groupTrip.js';
import { fillField, pressButton } from './support/renderApp.js';

async function seedWishItem(trip, fields, id = randomUUID()) {
  const wishItem = { tripId: trip.id, authorId: trip.ownerId, note: null, url: null, ...fields };
  await admin.firestore.doc(`wishItems/${id}`).set({ ...wishItem, createdAt: new Date() });
}

async function addIdea(valuesByLabel) {
  await pressButton('Add idea');
  for (const [label, value] of Object.entries(valuesByLabel)) await fillField(label, value);
  await pressButton('Add to wishlist');
}

function findVoteButton(label, isChecked) {
  return screen.findByRole('checkbox', { name: `Vote for ${label}`, checked: isChecked });
}

test('a new idea reaches the other member, and its link opens', async () => {
  const { ana, ben, trip } = await seedGroupTrip();
  const member = await startSecondClient(ben, trip);
  await renderTripTab(ana, 'Wishlist');

  await addIdea({
    Title: ' Sintra ',
    'Note (optional)': 'Go early',
    'Link (optional)': 'www.example.com/sintra',
  });
  await pressButton('example.com', 'link');

  const url = 'https://www.example.com/sintra';
  expect(openURL).toHaveBeenLastCalledWith(url);
  expect(await waitUntil(() => member.getView(trip.id).wishItems[0])).toMatchObject({
    title: 'Sintra',
    note: 'Go early',
    url,
    authorId: ana.id,
  });
});

test('a vote counts once beside another member’s, and can be withdrawn', async () => {
  const { ana, ben, trip } = await seedGroupTrip();
  await seedWishItem(trip, { title: 'Fado' });
  const member = await startSecondClient(ben, trip);
  const countVotes = () => member.getView(trip.id).votes.length;
  await member.actions.setVote(await waitUntil(() => member.getView(trip.id).wishItems[0]), true);
  await renderTripTab(ana, 'Wishlist');

  await pressButton('Vote for Fado, 1 vote', 'checkbox');
  expect(await findVoteButton('Fado, 2 votes', true)).toBeOnTheScreen();
  await waitUntil(() => countVotes() === 2);
  await pressButton('Vote for Fado, 2 votes', 'checkbox');

  await waitUntil(() => countVotes() === 1);
  expect(await findVoteButton('Fado, 1 vote', false)).toBeOnTheScreen();
});

test('only the author can delete an idea, and a departed author is named as such', async () => {
  const { ana, trip } = await seedGroupTrip();
  await seedWishItem(trip, { title: 'Fado' });
  await seedWishItem(trip, { title: 'Tram 28', authorId: 'departed' });
  await renderTripTab(ana, 'Wishlist');

  await pressButton('Delete Fado');
  await pressButton('Delete idea');
  await waitUntil(() => !screen.queryByText('Fado'));

  expect(screen.getByText('Former member')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete Tram 28' })).toBeNull();
});

test('an idea and a vote made offline show at once and sync on reconnect', async () => {
  const { ana, ben, trip } = await seedGroupTrip();
  const member = await startSecondClient(ben, trip);
  const { device } = await renderTripTab(ana, 'Wishlist');
  await screen.findByText('No ideas yet');
  device.setConnected(false);

  await addIdea({ Title: 'Sintra' });
  await pressButton('Vote for Sintra, 0 votes', 'checkbox');
  await findVoteButton('Sintra, 1 vote', true);
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  device.setConnected(true);

  await waitUntil(() => !screen.queryByText('Waiting to sync'));
  await waitUntil(() => member.getView(trip.id).votes.length === 1);
  expect(member.getView(trip.id).wishItems).toMatchObject([{ title: 'Sintra' }]);
});

test('an idea that the server refuses is shown with its reason', async () => {
  const { ana, ben, trip } = await seedGroupTrip();
  const takenId = randomUUID();
  await seedWishItem(trip, { title: 'Fado', authorId: ben.id }, takenId);
  const device = { ...createFakeDevice(), createId: () => takenId };
  await renderTripTab(ana, 'Wishlist', { device });

  await addIdea({ Title: 'Sintra' });

  expect(await screen.findByText('Your change to Sintra wasn’t saved')).toBeOnTheScreen();
});

test('a javascript: link is refused beside its field, and nothing is saved', async () => {
  await renderTripTab((await seedGroupTrip()).ana, 'Wishlist');

  await addIdea({ Title: 'Sintra', 'Link (optional)': 'javascript:alert(1)' });

  expect(await screen.findByText(/Enter a web link/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sintra');
  expect(screen.queryByText(/1 idea/, { includeHiddenElements: true })).toBeNull();
});

test('closing the form asks first, and "Keep editing" keeps the text', async () => {
  await renderTripTab((await seedGroupTrip()).ana, 'Wishlist');
  await pressButton('Add idea');
  await fillField('Title', 'Sintra');

  await pressButton('Close');
  await pressButton('Keep editing');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sintra'));
});
