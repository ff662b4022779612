import { resolve as resolveDns } from 'node:dns/promises';
import { readFileSync } from 'node:fs';
import { createMailServer, startMailServer } from './createMailServer.js';

function getRequiredVariable(name) {
  if (!process.env[name]) throw new Error(`Environment variable ${name} is not set`);
  return process.env[name];
}

function readTlsOptions() {
  if (!process.env.TLS_CERT_PATH) return undefined;
  return {
    cert: readFileSync(process.env.TLS_CERT_PATH),
    key: readFileSync(getRequiredVariable('TLS_KEY_PATH')),
  };
}

const server = createMailServer({
  functionUrl: getRequiredVariable('INBOUND_MAIL_URL'),
  signingSecret: getRequiredVariable('MAIL_SIGNING_SECRET'),
  domain: getRequiredVariable('MAIL_DOMAIN'),
  resolver: resolveDns,
  tls: readTlsOptions(),
});
const { port, close } = await startMailServer(server, {
  port: Number(process.env.SMTP_PORT ?? 25),
});
console.log(`Accepting mail on port ${port}`);
process.once('SIGTERM', close);
