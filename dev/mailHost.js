import { createMailServer, startMailServer } from '../mail-host/createMailServer.js';
import { FUNCTIONS_URL, MAIL_DOMAIN, MAIL_SIGNING_SECRET, PORTS } from './config.js';

const DEV_TXT_RECORDS = { 'example.com': 'v=spf1 ip4:127.0.0.0/8 ip6:::1 -all' };

/** A DNS resolver that knows only `txtRecords`, by name, and the SPF record of example.com. */
export function createDevResolver(txtRecords = {}) {
  const records = new Map(Object.entries({ ...DEV_TXT_RECORDS, ...txtRecords }));
  return async (name, type) => {
    if (type === 'TXT' && records.has(name)) return [[records.get(name)]];
    throw Object.assign(new Error(`No ${type} record for ${name}`), { code: 'ENOTFOUND' });
  };
}

/** Starts the mail host on loopback. Other options override those of `createMailServer`. */
export function startDevMailHost({ port = PORTS.smtp, ...overrides } = {}) {
  const server = createMailServer({
    functionUrl: `${FUNCTIONS_URL}/inboundMail`,
    signingSecret: MAIL_SIGNING_SECRET,
    domain: MAIL_DOMAIN,
    resolver: createDevResolver(),
    ...overrides,
  });
  return startMailServer(server, { port, host: '127.0.0.1' });
}
