import net from 'node:net';
import { LOOPBACK_HOST, LoopbackListener } from '../../../dev/node/loopback-listener';
import { nodeSockets } from '../../../dev/node/node-transport';
import { addCleanup } from '../../../dev/testing/cleanup';
import { startTestClient } from '../../../dev/testing/test-client';
import { fetchCertificate } from './tls';

const ADDRESS = { host: 'fritz.box', port: 49443 };

afterEach(() => jest.useRealTimers());

test('computes the fingerprint that OpenSSL reports', async () => {
  const { network, router } = await startTestClient();

  const { certificate } = await fetchCertificate(network.sockets, ADDRESS);

  expect(certificate.fingerprint).toBe(router.fingerprint);
});

test('reports a handshake failure for a port without TLS', async () => {
  const listener = new LoopbackListener(
    net.createServer(socket => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n')),
  );
  await listener.start();
  addCleanup(() => listener.stop());

  const result = fetchCertificate(nodeSockets, { host: LOOPBACK_HOST, port: listener.port });

  await expect(result).rejects.toMatchObject({ code: 'handshakeFailed' });
});

test('rejects a socket that has no certificate', async () => {
  const socket = {
    certificate: undefined,
    remoteAddress: undefined,
    write: jest.fn(),
    close: jest.fn(),
  };

  const result = fetchCertificate(
    { connectTcp: jest.fn(), connectTls: () => Promise.resolve(socket) },
    ADDRESS,
  );

  await expect(result).rejects.toMatchObject({ code: 'handshakeFailed' });
});

test('times out a connection after 3 seconds', async () => {
  jest.useFakeTimers();

  const result = fetchCertificate(
    { connectTcp: jest.fn(), connectTls: () => new Promise(() => {}) },
    ADDRESS,
  );
  jest.advanceTimersByTime(3000);

  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
});
