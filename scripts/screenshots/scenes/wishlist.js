import { PORTS } from '../../../dev/config.js';
import { seedTrip, seedUser } from '../../../dev/seedDocuments.js';
import { fillField, pressButton, pressTab, waitForText } from '../../../test/support/browser.js';

async function openWishlist(page, tripName) {
  await pressButton(page, tripName);
  await pressTab(page, 'Wishlist');
}

export async function captureWishlist({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ana });
  await openWishlist(page, 'Lisbon');
  await waitForText(page, 'Fado night');
  await capture(page, 'wishlist--default');
  await pressButton(page, 'Add idea');
  await capture(page, 'wishlist--form');
  await fillField(page, 'Link (optional)', 'javascript:alert(1)');
  await pressButton(page, 'Add to wishlist');
  await capture(page, 'wishlist--errors');
  await pressButton(page, 'Close');
  await capture(page, 'wishlist--discard');
  await pressButton(page, 'Keep editing');

  await page.context().setOffline(true);
  await fillField(page, 'Title', 'Custard tarts in Belém');
  await fillField(page, 'Link (optional)', 'example.com/tarts');
  await pressButton(page, 'Add to wishlist');
  await waitForText(page, 'Idea added');
  await page.getByText('Idea added').waitFor({ state: 'detached' });
  await capture(page, 'wishlist--offline', async () => {
    await page.getByText('Waiting to sync').last().scrollIntoViewIfNeeded();
    await page.mouse.wheel(0, 1000);
  });
}

export async function captureWishlistWithoutIdeas({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ana });
  await openWishlist(page, 'Japan');
  await waitForText(page, 'No ideas yet');
  await capture(page, 'wishlist--empty');
  await pressButton(page, 'Back');
  // A past trip loads when it is first opened, so holding Firestore's requests keeps it loading.
  await page.route(`**:${PORTS.firestore}/**`, () => {});
  await openWishlist(page, 'Dolomites');
  await capture(page, 'wishlist--loading');
}

export async function captureWishlistWithLongContent({ admin, openPage, capture }) {
  const organizer = await seedUser(admin);
  const author = {
    id: 'long-name',
    displayName: 'Maria da Conceição Albuquerque de Vasconcelos e Sá Carneiro',
  };
  const name = 'Three weeks across Japan, from Hokkaido all the way to Kyoto';
  const trip = await seedTrip(admin, { organizer, members: [author], name });
  const ideas = [
    {
      authorId: 'departed',
      title: '伏見稲荷大社の千本鳥居を早朝に歩く',
      note: '朝6時ならほとんど人がいません。',
      url: null,
    },
    {
      authorId: author.id,
      title: 'Walk the old post road from Magome to Tsumago and stay in a farmhouse on the way',
      note: 'About eight kilometres, mostly downhill. The tourist office carries your bags to the other end if you drop them off before half past eleven.',
      url: 'https://walking-routes.nakasendo-tourist-information.example.com/magome?day=2',
    },
  ];
  for (const idea of ideas) {
    await admin.firestore
      .collection('wishItems')
      .add({ ...idea, tripId: trip.id, createdAt: new Date() });
  }
  const page = await openPage({ user: organizer });
  await openWishlist(page, name);
  await waitForText(page, 'Former member');
  await capture(page, 'wishlist--long-content');
}
