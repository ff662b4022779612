import { randomUUID } from 'node:crypto';
import { seedUser } from '../../../dev/seedDocuments.js';
import { fillField, pressButton, waitForText } from '../../../test/support/browser.js';

export async function captureSettings({ admin, seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ana });
  await waitForText(page, 'Dolomites');
  await admin.firestore
    .doc(`users/${users.ana.id}`)
    .update({ email: 'ana@example.com', senderAddresses: ['ana@work.example.com'] });
  await pressButton(page, 'Settings');
  await waitForText(page, 'ana@work.example.com');
  await capture(page, 'settings--default');
  await pressButton(page, 'Edit name');
  await capture(page, 'settings--name');
  await pressButton(page, 'Close');
  await capture(page, 'settings--account', () =>
    page.getByText(/^Fellowfare \d/).scrollIntoViewIfNeeded(),
  );

  await pressButton(page, 'Data credits');
  await capture(page, 'settings--credits');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add an address');
  await capture(page, 'settings--address');
  await fillField(page, 'Email', `ana.${randomUUID().slice(0, 4)}@example.com`);
  await pressButton(page, 'Email me a code');
  await waitForText(page, 'Check your email');
  await capture(page, 'settings--address-code');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Discard$/);

  await pressButton(page, 'Delete account');
  await capture(page, 'settings--delete-account');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Gate changes' }).click();
  await pressButton(page, 'Sign out');
  await capture(page, 'settings--sign-out');
}

export async function captureSettingsWithLongContent({ admin, openPage, capture }) {
  const user = await seedUser(admin, {
    displayName: 'Maria da Conceição Albuquerque de Vasconcelos e Sá Carneiro',
    email: `${randomUUID().slice(0, 8)}@privaterelay.appleid.com`,
  });
  const page = await openPage({ user });
  await pressButton(page, 'Settings');
  await capture(page, 'settings--long-content');
  await capture(page, 'settings--apple-relay', () =>
    page.getByText('Add an address').scrollIntoViewIfNeeded(),
  );
}

export async function captureAccountPicker({ openPage, capture }) {
  const page = await openPage();
  await pressButton(page, 'Continue with Google');
  await capture(page, 'sign-in--account-picker');
}
