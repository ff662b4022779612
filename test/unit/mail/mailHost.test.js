import { sendMail } from '../../../dev/forwardMail.js';
import { MAIL_SIGNING_SECRET } from '../../../dev/config.js';
import { createDevResolver } from '../../../dev/mailHost.js';
import { MAIL_LIMITS } from '../../../functions/domain/limits.js';
import { verifyDelivery } from '../../../functions/src/mail/deliveryProtocol.js';
import { createDkimKey, createTlsCertificate } from '../../fixtures/mail/credentials.js';
import { startHttpServer } from '../../support/startHttpServer.js';
import { startTestMailHost } from '../../support/startTestMailHost.js';

const MESSAGE = { from: 'ana@example.com', to: 'lisbondemo', subject: 'Trip', text: 'Hello' };
const RAW_MAIL = 'From: ana@example.com\r\nMessage-ID: <1@example.com>\r\n\r\nHello\r\n';

/** A mail host in front of a function that records each request and answers with `response`. */
async function startRecordingHost({ response = { body: { outcome: 'stored' } }, ...options } = {}) {
  const { url, requests, server } = await startHttpServer(() => response);
  const port = await startTestMailHost({ functionUrl: url, logError: () => {}, ...options });
  return {
    requests,
    functionServer: server,
    send: (overrides) => sendMail({ port, ...MESSAGE, ...overrides }),
    listDeliveries: () =>
      requests.map(({ headers, rawBody }) => verifyDelivery(MAIL_SIGNING_SECRET, headers, rawBody)),
  };
}

describe('delivery', () => {
  test('posts the raw mail, signed, for the alias of the envelope in lower case', async () => {
    const host = await startRecordingHost();
    await host.send({ to: 'LisbonDemo@Trips.Example.com', raw: RAW_MAIL });
    expect(host.requests[0].rawBody.toString()).toBe(RAW_MAIL);
    expect(host.listDeliveries()).toMatchObject([
      { inboxAlias: 'lisbondemo', fromAddress: 'ana@example.com', isAuthenticated: true },
    ]);
  });

  test.each([
    ['the same for a retry with a new trace header', `Received: by mx\r\n${RAW_MAIL}`, 1],
    ['new for a new forward', RAW_MAIL.replace('<1@', '<2@'), 2],
  ])('the deliveryId is %s', async (_, secondMail, expectedIdCount) => {
    const host = await startRecordingHost();
    await host.send({ raw: RAW_MAIL });
    await host.send({ raw: secondMail });
    const deliveryIds = new Set(host.listDeliveries().map(({ deliveryId }) => deliveryId));
    expect(deliveryIds.size).toBe(expectedIdCount);
  });

  test('offers STARTTLS with its certificate', async () => {
    const tls = await createTlsCertificate('trips.example.com');
    const host = await startRecordingHost({ tls });
    const clientTls = { ca: tls.cert, servername: 'trips.example.com' };
    await host.send({ transportOptions: { requireTLS: true, tls: clientTls } });
    expect(host.requests).toHaveLength(1);
  });

  test('offers no STARTTLS without a certificate', async () => {
    const host = await startRecordingHost();
    await expect(host.send({ transportOptions: { requireTLS: true } })).rejects.toThrow('STARTTLS');
  });
});

describe('sender authentication', () => {
  const { privateKey, txtRecord } = createDkimKey();
  const resolver = createDevResolver({
    'key._domainkey.example.org': txtRecord,
    'key._domainkey.example.net': txtRecord,
  });
  const signAs = (domainName) => ({ dkim: { domainName, keySelector: 'key', privateKey } });
  const withEnvelopeSender = (from) => ({ envelope: { from, to: 'lisbondemo@trips.example.com' } });
  const from = 'ana@example.org';

  test.each([
    ['DKIM of the From domain', { from, ...signAs('example.org') }, true],
    ['DKIM of another domain', { from, ...signAs('example.net') }, false],
    ['SPF of another domain', { from, ...withEnvelopeSender('mallory@example.com') }, false],
    ['neither SPF nor DKIM', { from }, false],
    ['a second From header', { raw: `From: ben@example.com\r\n${RAW_MAIL}` }, false],
    ['no From header', { raw: 'Subject: Trip\r\n\r\nHello\r\n' }, false],
  ])('a mail with %s', async (_, message, isAuthenticated) => {
    const host = await startRecordingHost({ resolver });
    await host.send(message);
    expect(host.listDeliveries()).toMatchObject([{ isAuthenticated }]);
  });

  test('a DNS outage defers the mail instead of rejecting its sender', async () => {
    const timeoutError = Object.assign(new Error('DNS timeout'), { code: 'ETIMEOUT' });
    const host = await startRecordingHost({ resolver: () => Promise.reject(timeoutError) });
    await expect(host.send()).rejects.toMatchObject({ responseCode: 451 });
  });
});

describe('refusals', () => {
  test('a mail over 25 MB is refused with the limit and never posted', async () => {
    const host = await startRecordingHost();
    const padding = `${'x'.repeat(1022)}\r\n`.repeat(MAIL_LIMITS.bytes / 1024);
    await expect(host.send({ raw: RAW_MAIL + padding })).rejects.toThrow(/552.*limit is 25 MB/);
    expect(host.requests).toEqual([]);
  });

  test.each([
    ['lisbondemo@example.org', /550.*relaying denied/],
    ['sales', /550.*unknown alias/],
  ])('the recipient %s is refused', async (to, expectedReply) => {
    const host = await startRecordingHost();
    await expect(host.send({ to })).rejects.toThrow(expectedReply);
  });

  test('a second recipient is deferred to its own transaction', async () => {
    const host = await startRecordingHost();
    const to = ['lisbondemo@trips.example.com', 'portodemo1@trips.example.com'];
    const { rejectedErrors } = await host.send({ envelope: { from: MESSAGE.from, to } });
    expect(rejectedErrors).toMatchObject([{ recipient: to[1], responseCode: 452 }]);
  });

  test('an unreachable function defers the mail', async () => {
    const host = await startRecordingHost();
    host.functionServer.close();
    await expect(host.send()).rejects.toMatchObject({ responseCode: 451 });
  });

  test.each([
    ['fails', { status: 500, body: 'Internal Server Error' }],
    ['is not deployed', { status: 404, body: 'Page not found' }],
    ['has another signing secret', { status: 401, body: { outcome: 'signature-invalid' } }],
  ])('a function that %s defers the mail', async (_, response) => {
    const host = await startRecordingHost({ response });
    await expect(host.send()).rejects.toMatchObject({ responseCode: 451 });
  });
});
