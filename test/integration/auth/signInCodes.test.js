import { jest } from '@jest/globals';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import {
  consumeVerificationCode,
  sendVerificationCode,
} from '../../../functions/src/auth/verificationCodes.js';
import { admin } from '../../support/emulators.js';
import { expectRefusal } from '../trips/groupFixtures.js';
import { createAddress, getIncorrectCode, readMailedCode } from './mailedCodes.js';

let email;
let code;

const sendCode = (context = admin) => sendVerificationCode(context, { email });
const consumeCode = (guess) => consumeVerificationCode(admin, { email }, guess);
const sendCodeInPast = (minuteCount) =>
  sendVerificationCode(admin, { email }, Date.now() - minuteCount * MINUTE_MS);

/** Starts `callCount` calls at once. Returns the number of each refusal reason and of successes. */
async function countOutcomes(callCount, startCall) {
  const counts = {};
  for (const { reason } of await Promise.allSettled(Array.from({ length: callCount }, startCall))) {
    const outcome = reason ? (reason.details?.reason ?? reason.message) : 'success';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

beforeEach(async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  email = createAddress();
  await sendCode();
  code = await readMailedCode(email);
});

afterEach(() => jest.restoreAllMocks());

test('stores neither the code nor the address', async () => {
  const stored = await admin.firestore.collection('signInCodes').get();
  const values = stored.docs.flatMap((snapshot) => [
    snapshot.id,
    ...Object.values(snapshot.data()),
  ]);
  expect(values).not.toHaveLength(0);
  expect(values).not.toContain(code);
  expect(values.join()).not.toContain(email);
});

test('a code works on the fifth attempt', async () => {
  for (let index = 0; index < 4; index++) {
    await expectRefusal(consumeCode(getIncorrectCode(code)), 'code-incorrect');
  }
  await expect(consumeCode(code)).resolves.toBeUndefined();
});

test('concurrent guesses get five attempts in total, then the correct code is refused', async () => {
  expect(await countOutcomes(12, () => consumeCode(getIncorrectCode(code)))).toEqual({
    'code-incorrect': 5,
    'too-many-attempts': 7,
  });
  await expectRefusal(consumeCode(code), 'too-many-attempts');
});

test('a code submitted concurrently works once', async () => {
  expect(await countOutcomes(3, () => consumeCode(code))).toEqual({
    success: 1,
    'code-expired': 2,
  });
});

test('concurrent requests send at most five codes an hour', async () => {
  expect(await countOutcomes(6, () => sendCode())).toEqual({ success: 4, 'too-many-codes': 2 });
});

test('codes sent over an hour ago do not count', async () => {
  email = createAddress();
  for (let index = 0; index < 5; index++) await sendCodeInPast(61);
  await expect(sendCode()).resolves.toBeUndefined();
});

test('a code works after nine minutes', async () => {
  await sendCodeInPast(9);
  await expect(consumeCode(await readMailedCode(email))).resolves.toBeUndefined();
});

test('a code expires after ten minutes', async () => {
  await sendCodeInPast(10);
  await expectRefusal(consumeCode(await readMailedCode(email)), 'code-expired');
});

test('a code is bound to its address and its purpose', async () => {
  for (const challenge of [{ email: createAddress() }, { email, userId: 'user' }]) {
    await expectRefusal(consumeVerificationCode(admin, challenge, code), 'code-expired');
  }
});

test('a new code restores the attempts', async () => {
  for (let index = 0; index < 5; index++) {
    await expectRefusal(consumeCode(getIncorrectCode(code)), 'code-incorrect');
  }
  await sendCode();
  await expect(consumeCode(await readMailedCode(email))).resolves.toBeUndefined();
});

test('a failed mail is reported and leaves the previous code valid', async () => {
  const mailSender = { send: () => Promise.reject(new Error('SMTP server is unreachable')) };
  await expectRefusal(sendCode({ ...admin, mailSender }), 'mail-failed');
  await expect(consumeCode(code)).resolves.toBeUndefined();
});
