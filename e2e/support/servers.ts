import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { generate } from 'selfsigned';
import sirv from 'sirv';
import { STAND_IN_HOSTS } from '../standIn';

async function listen(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => server.close().closeAllConnections(),
  };
}

/** An ordinary static server: no special headers. */
export async function serveFolder(folder: string) {
  const { port, close } = await listen(
    createServer(sirv(folder, { dev: true, etag: true })),
  );
  return { url: `http://127.0.0.1:${port}`, close };
}

/**
 * Answers for TMDB and the video site on loopback. `browserArgs` point those
 * names at it and make every other name fail, so nothing leaves the machine.
 */
export async function serveOutsideWorld(handle: RequestListener) {
  const { private: key, cert } = await generate(
    [{ name: 'commonName', value: 'stand-in' }],
    { keySize: 2048, algorithm: 'sha256' },
  );
  const { port, close } = await listen(createTlsServer({ key, cert }, handle));
  const publicKey = new X509Certificate(cert).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  const rules = [
    ...STAND_IN_HOSTS.map(host => `MAP ${host} 127.0.0.1:${port}`),
    'MAP * ~NOTFOUND',
    'EXCLUDE 127.0.0.1',
  ];

  return {
    close,
    browserArgs: [
      `--host-resolver-rules=${rules.join(', ')}`,
      // Trusting this one key, unlike ignoring errors, leaves the browser's cache working.
      `--ignore-certificate-errors-spki-list=${createHash('sha256').update(publicKey).digest('base64')}`,
      '--no-proxy-server',
      '--disable-quic',
    ],
  };
}
