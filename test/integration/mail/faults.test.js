import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { sendMail } from '../../../dev/forwardMail.js';
import { buildTombstone, toDocumentData } from '../../../functions/domain/documents.js';
import { settleInboxItems } from '../../../functions/src/mail/inboxItems.js';
import { MAX_ATTEMPT_COUNT } from '../../../functions/src/mail/processMail.js';
import {
  buildConfirmationMail,
  buildFlightReservation,
  buildLodgingReservation,
} from '../../fixtures/mail/confirmationMail.js';
import { createImportTrip } from '../../support/createImportTrip.js';
import { triggerlessAdmin } from '../../support/emulators.js';
import { startHttpServer } from '../../support/startHttpServer.js';
import { startTestMailHost } from '../../support/startTestMailHost.js';
import { waitUntil } from '../../support/waitUntil.js';
import { serveInboundMail } from './serveInboundMail.js';

const { firestore } = triggerlessAdmin;
const port = await serveInboundMail(triggerlessAdmin);
const createTrip = () => createImportTrip(triggerlessAdmin, { port });
const FLIGHTS = [buildFlightReservation()];

/** Returns a function that repeats one delivery, as a sending server does after a 4xx reply. */
async function createDelivery({ forward }, reservations) {
  const options = {
    content: await buildConfirmationMail(reservations),
    messageId: `<${randomUUID()}@example.com>`,
    baseBoundary: 'boundary',
    headers: { date: 'Mon, 03 Mar 2025 09:00:00 +0000' },
  };
  return (overrides) => forward([], { ...options, ...overrides });
}

async function createTripWithDelivery() {
  const importTrip = await createTrip();
  return { ...importTrip, deliver: await createDelivery(importTrip, FLIGHTS) };
}

function ignoreDeferral(error) {
  if (error.responseCode !== 451) throw error;
}

/** Runs `interrupt` after the next delivery has opened its inbox item, before it stores bookings. */
function interruptNextImport(interrupt) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementationOnce(runTransaction)
    .mockImplementationOnce(async (update) => {
      await interrupt();
      return runTransaction(update);
    });
}

const failNextImport = () => interruptNextImport(() => Promise.reject(new Error('UNAVAILABLE')));

afterEach(() => jest.restoreAllMocks());

test('with the function down, the mail is deferred, and its retry is imported', async () => {
  const { deliver, listBookings } = await createTripWithDelivery();
  const { url } = await startHttpServer(() => ({ status: 503 }));
  const outagePort = await startTestMailHost({ functionUrl: url, logError: () => {} });
  await expect(deliver({ port: outagePort })).rejects.toMatchObject({ responseCode: 451 });
  await deliver();
  expect(await listBookings()).toHaveLength(1);
});

test('a repeated delivery succeeds and has no second effect', async () => {
  const { deliver, listBookings, listInboxItems } = await createTripWithDelivery();
  await Promise.all([deliver(), deliver()]);
  await deliver();
  expect(await listInboxItems()).toMatchObject([{ state: 'added' }]);
  expect(await listBookings()).toHaveLength(1);
});

test('a run that fails midway leaves a processing item, which the retry completes', async () => {
  const { deliver, listBookings, listInboxItems } = await createTripWithDelivery();
  failNextImport();
  await expect(deliver()).rejects.toMatchObject({ responseCode: 451 });
  expect(await listInboxItems()).toMatchObject([{ state: 'processing' }]);
  expect(await listBookings()).toEqual([]);

  await deliver();
  expect(await listInboxItems()).toMatchObject([{ state: 'added' }]);
  expect(await listBookings()).toHaveLength(1);
});

test('a mail whose runs keep failing ends as a failed item', async () => {
  const { deliver, listInboxItems } = await createTripWithDelivery();
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    failNextImport();
    await expect(deliver()).rejects.toMatchObject({ responseCode: 451 });
    jest.restoreAllMocks();
  }
  await deliver();
  expect(await listInboxItems()).toMatchObject([
    { state: 'failed', error: 'Couldn’t read this email' },
  ]);
});

test('50 mails at once to one trip lose and double nothing', async () => {
  const importTrip = await createTrip();
  const { listBookings, listInboxItems } = importTrip;
  const codes = Array.from({ length: 25 }, (_, index) => `CODE${index + 10}`);
  await Promise.all(
    [...codes, ...codes].map(async (code) => {
      const deliver = await createDelivery(importTrip, [buildFlightReservation({ code })]);
      await waitUntil(() => deliver().catch(ignoreDeferral), { timeoutMs: 120_000 });
    }),
  );
  const storedCodes = (await listBookings()).map(({ confirmationCode }) => confirmationCode);
  expect(storedCodes.sort()).toEqual(codes);
  expect((await listInboxItems()).map(({ state }) => state)).toEqual(Array(50).fill('added'));
}, 180_000);

test('the expired lease of a crashed run blocks no mail', async () => {
  const { forward, trip, listBookings } = await createTrip();
  const lease = firestore.doc(`trips/${trip.id}/private/importLease`);
  await lease.set({ tripId: trip.id, expiresAt: new Date(0) });
  await forward(FLIGHTS);
  expect(await listBookings()).toHaveLength(1);
  expect((await lease.get()).exists).toBe(false);
});

test('a mail without a booking fails with a reason', async () => {
  const { trip, member, listInboxItems } = await createTrip();
  await sendMail({ port, from: member.email, to: trip.inboxAlias, text: 'See you soon!' });
  expect(await listInboxItems()).toMatchObject([
    { state: 'failed', subject: '(No subject)', error: 'No booking found in this email' },
  ]);
});

test('a trip marked deleted takes no mail', async () => {
  const { forward, trip, listInboxItems } = await createTrip();
  await firestore.doc(`trips/${trip.id}`).update({ deletedAt: new Date() });
  await expect(forward(FLIGHTS)).rejects.toThrow(/550.*unknown alias/);
  expect(await listInboxItems()).toEqual([]);
});

test('a trip deleted while its mail is being read keeps no document of that mail', async () => {
  const { forward, trip, listBookings, listInboxItems } = await createTrip();
  interruptNextImport(() => firestore.doc(`trips/${trip.id}`).update({ deletedAt: new Date() }));
  await expect(forward(FLIGHTS)).rejects.toMatchObject({ responseCode: 550 });
  expect([...(await listBookings()), ...(await listInboxItems())]).toEqual([]);
});

test('a deleted booking is imported anew, and its tombstone is untouched', async () => {
  const { forward, listBookings } = await createTrip();
  await forward(FLIGHTS);
  const [booking] = await listBookings();
  const tombstone = buildTombstone(booking, new Date().toISOString());
  await firestore.doc(`bookings/${booking.id}`).set(toDocumentData(tombstone));
  await forward(FLIGHTS);
  const bookings = await listBookings();
  expect(bookings).toHaveLength(2);
  expect(bookings).toContainEqual({ id: booking.id, ...tombstone });
});

test('a stale or repeated trigger does not settle an item that still needs review', async () => {
  const { forward, listBookings, listInboxItems } = await createTrip();
  await forward([buildLodgingReservation({ code: 'H55012', name: 'Casa', checkIn: '2027-05-03' })]);
  const [{ id }] = await listBookings();
  await Promise.all([1, 2].map(() => settleInboxItems(triggerlessAdmin, id)));
  expect(await listInboxItems()).toMatchObject([{ state: 'needs_review' }]);
});
