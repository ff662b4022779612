import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const openServers = [];

/**
 * Serves `getResponse({ url, headers, rawBody })`, which resolves to `{ status, body }`, on loopback
 * until the test file ends. Returns the server's `url` and the `requests` received so far.
 */
export async function startHttpServer(getResponse) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = {
      url: incoming.url,
      headers: incoming.headers,
      rawBody: await buffer(incoming),
    };
    requests.push(request);
    const { status = 200, body } = await getResponse(request);
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  openServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, requests, server };
}

afterAll(() => {
  for (const server of openServers) server.close().closeAllConnections();
});
