import { handleMailRequest } from '../../../functions/src/mail/index.js';
import { startHttpServer } from '../../support/startHttpServer.js';
import { startTestMailHost } from '../../support/startTestMailHost.js';

/** Serves inboundMail for `context` in this process, behind a mail host. Returns the SMTP port. */
export async function serveInboundMail(context) {
  const { url } = await startHttpServer((request) =>
    handleMailRequest(context, request).then(
      ({ status, outcome }) => ({ status, body: { outcome } }),
      (error) => ({ status: 500, body: error.message }),
    ),
  );
  return startTestMailHost({ functionUrl: url, logError: () => {} });
}
