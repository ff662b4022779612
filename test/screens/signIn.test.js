import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { seedUser } from '../../dev/seedDocuments.js';
import { readLatestCode } from '../../dev/sentMail.js';
import { admin } from '../support/emulators.js';
import { fillField, pressButton, renderApp } from './support/renderApp.js';

async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');
  return readLatestCode(admin, email.trim().toLowerCase());
}

test('a new user signs in with a mailed code, gives a name and has no trips yet', async () => {
  await renderApp();

  await fillField('Six-digit code', await requestCode(`new-${randomUUID()}@example.com`));
  await fillField('Your name', 'Eva Example');
  await pressButton('Continue');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test('an address typed with capitals and a code pasted with spaces reach the existing account', async () => {
  const user = await seedUser(admin);
  await renderApp();

  const code = await requestCode(` ${user.email.toUpperCase()} `);
  await fillField('Six-digit code', ` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
});

test('a wrong code shows the refusal', async () => {
  await renderApp();

  const code = await requestCode(`new-${randomUUID()}@example.com`);
  await fillField('Six-digit code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('an invalid address shows its error beside the field', async () => {
  await renderApp();

  await fillField('Email', 'eva@');
  await pressButton('Email me a code');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});
