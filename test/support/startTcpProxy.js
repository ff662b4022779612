import { once } from 'node:events';
import net from 'node:net';

const openProxies = [];

/**
 * Forwards a free loopback port to `targetPort`. Its `mode` is "forward", "refuse" (connections are
 * cut) or "dropResponses" (requests arrive and their responses do not).
 */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let mode = 'forward';

  const server = net.createServer((client) => {
    if (mode === 'refuse') return client.destroy();
    const target = net.connect(targetPort, '127.0.0.1');
    for (const socket of [client, target]) {
      sockets.add(socket);
      socket.on('error', () => socket.destroy());
      socket.on('close', () => [client, target].forEach((each) => each.destroy()));
    }
    target.on('data', (chunk) => mode === 'forward' && client.write(chunk));
    return client.pipe(target);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    port: server.address().port,
    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'refuse') sockets.forEach((socket) => socket.destroy());
    },
  };
  openProxies.push({ proxy, server });
  return proxy;
}

afterAll(() => {
  for (const { proxy, server } of openProxies) {
    proxy.setMode('refuse');
    server.close();
  }
});
