import { SMTPServer } from 'smtp-server';
import { MAIL_LIMITS } from '../functions/domain/limits.js';
import { authenticateSender } from './authenticateSender.js';
import { postDelivery } from './postDelivery.js';
import { createSmtpRefusal, isRefusalReason } from './smtpReplies.js';

// Example: "k7qx2m9p4r".
const INBOX_ALIAS = /^[a-z0-9]{10}$/;
// Each client may hold one mail of the maximum size in memory.
const MAX_CLIENT_COUNT = 100;
// RFC 5321, section 4.5.3.2.7. A client is also silent while it waits for the function.
const SOCKET_TIMEOUT_MS = 5 * 60_000;

function parseRecipient({ address }) {
  const [inboxAlias, domain] = address.toLowerCase().split('@');
  return { inboxAlias, domain };
}

function findRecipientRefusal(recipient, session, mailDomain) {
  const { inboxAlias, domain } = parseRecipient(recipient);
  if (domain !== mailDomain.toLowerCase()) return 'relay-denied';
  if (!INBOX_ALIAS.test(inboxAlias)) return 'unknown-alias';
  // DATA has one reply, which could not accept for one trip and refuse for another.
  if (session.envelope.rcptTo.length > 0) return 'too-many-recipients';
  return null;
}

/** Returns the mail, or null if it is oversize. The excess is read and discarded. */
async function readMail(stream) {
  const chunks = [];
  for await (const chunk of stream) {
    if (!stream.sizeExceeded) chunks.push(chunk);
  }
  return stream.sizeExceeded ? null : Buffer.concat(chunks);
}

/** Returns the reason to refuse the mail, or null once the function has stored the result. */
async function deliverMail(stream, session, options) {
  const rawMail = await readMail(stream);
  if (!rawMail) return 'mail-too-large';
  const sender = await authenticateSender(rawMail, session, options);
  if (sender.isInconclusive) return 'dns-failure';
  const { inboxAlias } = parseRecipient(session.envelope.rcptTo[0]);
  const outcome = await postDelivery(options, { inboxAlias, sender, rawMail });
  if (outcome === 'stored') return null;
  if (outcome === 'unknown-sender' && !sender.isAuthenticated) return 'sender-unverified';
  if (isRefusalReason(outcome)) return outcome;
  throw new Error(`${options.functionUrl} answered with outcome ${outcome}`);
}

/**
 * Returns an SMTP server, not yet listening, that posts mail for `<inboxAlias>@<domain>` to
 * `functionUrl` and keeps no state.
 *
 * @param options `{ functionUrl, signingSecret, domain, resolver, tls, logError }`; `resolver` has
 *   the signature of `dns.promises.resolve`, and `tls`, `{ key, cert }`, enables STARTTLS.
 */
export function createMailServer(options) {
  const { domain, tls, logError = console.error } = options;
  const server = new SMTPServer({
    ...tls,
    name: domain,
    size: MAIL_LIMITS.bytes,
    maxClients: MAX_CLIENT_COUNT,
    socketTimeout: SOCKET_TIMEOUT_MS,
    disabledCommands: tls ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(recipient, session, callback) {
      const reason = findRecipientRefusal(recipient, session, domain);
      callback(reason && createSmtpRefusal(reason));
    },
    async onData(stream, session, callback) {
      const reason = await deliverMail(stream, session, options).catch((error) => {
        logError(error);
        return 'unavailable';
      });
      callback(reason && createSmtpRefusal(reason));
    },
  });
  // A client that drops its connection raises an error event, which must not end the process.
  return server.on('error', logError);
}

/** Starts `server` on `port` and returns `{ port, close }`. Port 0 selects a free port. */
export async function startMailServer(server, { port, host }) {
  await new Promise((resolve, reject) => server.once('error', reject).listen(port, host, resolve));
  return {
    port: server.server.address().port,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
