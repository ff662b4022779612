import { startDevMailHost } from '../../dev/mailHost.js';

const openMailHosts = [];

/** Starts a mail host on a free port until the test file ends, and returns that port. */
export async function startTestMailHost(overrides) {
  const mailHost = await startDevMailHost({ port: 0, ...overrides });
  openMailHosts.push(mailHost);
  return mailHost.port;
}

afterAll(() => Promise.all(openMailHosts.map(({ close }) => close())));
