import { jest } from '@jest/globals';
import { logger } from 'firebase-functions/v2';
import sharp from 'sharp';
import { buildFlight } from '../../../dev/bookingBuilders.js';
import { seedUser } from '../../../dev/seedDocuments.js';
import { PHOTO_LIMITS } from '../../../functions/domain/limits.js';
import { readTicket } from '../../../functions/src/imports/readTicket.js';
import { admin, connectClient } from '../../support/emulators.js';
import { createFakeTicketReader } from '../../support/fakeTicketReader.js';

const referenceDate = '2027-04-01';

const createBlankPhoto = () =>
  sharp({ create: { width: 1200, height: 900, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

describe('the callable, with the real reader', () => {
  async function submitPhoto(user, image) {
    const { callFunction } = await connectClient(user);
    return callFunction('readTicket', { imageBase64: image.toString('base64'), referenceDate });
  }

  test.each([
    ['a blank photo', 'ticket-unreadable', createBlankPhoto],
    [
      'a GIF',
      'image-unsupported',
      async () =>
        sharp(await createBlankPhoto())
          .gif()
          .toBuffer(),
    ],
    ['an image over 10 MB', 'image-too-large', () => Buffer.alloc(PHOTO_LIMITS.bytes + 1)],
  ])('refuses %s as %s', async (_, reason, createImage) => {
    await expect(submitPhoto(await seedUser(admin), await createImage())).rejects.toMatchObject({
      details: { reason },
    });
  });

  test('refuses a signed-out caller', async () => {
    await expect(submitPhoto(null, await createBlankPhoto())).rejects.toMatchObject({
      details: { reason: 'signed-out' },
    });
  });
});

describe('the handler', () => {
  const bookings = [buildFlight(), buildFlight({ flightNumber: 'TP1352' })];

  async function createSubmitter(ticketReader, options) {
    const { id: userId } = await seedUser(admin);
    const input = { userId, imageBase64: 'AAAA', referenceDate };
    return {
      userId,
      submit: () => readTicket({ ...admin, ticketReader }, input, options),
    };
  }

  test('returns every leg and saves none', async () => {
    const { userId, submit } = await createSubmitter(createFakeTicketReader({ bookings }));
    expect(await submit()).toEqual({ bookings });
    const query = admin.firestore.collection('bookings').where('createdBy', '==', userId);
    expect((await query.get()).size).toBe(0);
  });

  test('logs a failure of the reader and reports the ticket as unreadable', async () => {
    const logError = jest.spyOn(logger, 'error').mockImplementation(() => {});
    const error = new Error('OCR worker exited');
    const { submit } = await createSubmitter(createFakeTicketReader({ error }));
    await expect(submit()).rejects.toMatchObject({ details: { reason: 'ticket-unreadable' } });
    expect(logError).toHaveBeenCalledWith(expect.any(String), error);
  });

  test('aborts a reader that exceeds the timeout, without waiting for it', async () => {
    let readerSignal;
    const readForever = (image, { signal }) => new Promise(() => (readerSignal = signal));
    const { submit } = await createSubmitter({ read: readForever }, { timeoutMs: 20 });
    await expect(submit()).rejects.toMatchObject({ details: { reason: 'read-timeout' } });
    expect(readerSignal.aborted).toBe(true);
  });

  test('refuses the 61st photo of an hour', async () => {
    const { submit } = await createSubmitter(createFakeTicketReader({ bookings }));
    for (let count = 0; count < PHOTO_LIMITS.perUserPerHour; count++) await submit();
    await expect(submit()).rejects.toMatchObject({ details: { reason: 'too-many-photos' } });
  });
});
