import { seedUser } from '../../../dev/seedDocuments.js';
import { fillField, pressButton, pressTab, waitForText } from '../../../test/support/browser.js';

const IN_LISBON = {
  permissions: ['geolocation'],
  geolocation: { latitude: 38.72, longitude: -9.14 },
};

async function chooseCountry(page, name) {
  await fillField(page, 'Search countries', name);
  await pressButton(page, new RegExp(`^${name}`));
}

async function changeCountry(page, name) {
  await pressButton(page, 'Change country');
  await chooseCountry(page, name);
  await waitForText(page, 'Chosen by you');
}

export async function captureEmergencyTab({ seedDemo, openPage, capture }) {
  const { users } = await seedDemo();
  const page = await openPage({ user: users.ben, ...IN_LISBON });
  await pressButton(page, 'Lisbon');
  await pressTab(page, 'Emergency');
  await waitForText(page, 'From your location');
  await capture(page, 'emergency--default');
  await page.context().setOffline(true);
  await waitForText(page, 'Offline');
  await capture(page, 'emergency--offline');
  await page.context().setOffline(false);

  await changeCountry(page, 'Japan');
  await capture(page, 'emergency--japan');
  await capture(page, 'emergency--embassies', () =>
    page.getByText('Data credits').scrollIntoViewIfNeeded(),
  );
  await changeCountry(page, 'Libya');
  await capture(page, 'emergency--no-data');
  await changeCountry(page, 'Central African Republic');
  await capture(page, 'emergency--unreliable');
}

export async function captureEmergencyWithoutLocation({ admin, openPage, capture }) {
  const page = await openPage({ user: await seedUser(admin) });
  await pressButton(page, 'Emergency');
  await waitForText(page, 'Choose your country');
  await capture(page, 'emergency--picker');
  await chooseCountry(page, 'Australia');
  await waitForText(page, 'Add your nationality');
  await capture(page, 'emergency--nationality');

  await pressButton(page, 'Add your nationality');
  await fillField(page, 'Search countries', 'uni');
  await capture(page, 'emergency--nationality-picker');
  await chooseCountry(page, 'United Kingdom');
  await changeCountry(page, 'St. Vincent & Grenadines');
  await pressButton(page, 'Back');
  await pressButton(page, 'Emergency');
  await waitForText(page, 'Last viewed');
  await capture(page, 'emergency--last-viewed');

  await pressButton(page, 'Change nationality');
  await chooseCountry(page, 'France');
  await changeCountry(page, 'Namibia');
  await capture(page, 'emergency--partial');
  await changeCountry(page, 'Papua New Guinea');
  await capture(page, 'emergency--long-content', () =>
    page.getByText('Data credits').scrollIntoViewIfNeeded(),
  );
}

export async function captureEmergencyLocating({ admin, openPage, capture }) {
  const page = await openPage({ user: await seedUser(admin), ...IN_LISBON });
  // An unanswered permission prompt holds the screen in this state.
  await page.evaluate(() => {
    navigator.permissions.query = () => new Promise(() => {});
  });
  await pressButton(page, 'Emergency');
  await waitForText(page, 'Finding your country');
  await capture(page, 'emergency--locating');
}
