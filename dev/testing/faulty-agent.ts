import { createServer } from 'node:http';
import { AgentClient } from '../../src/data/agent/agent-client';
import type { SocketFactory } from '../../src/domain/platform/sockets';
import { FAKE_AGENT_ADDRESS } from '../fake-agent/fake-agent';
import { drawSampleScreenshot } from '../fake-agent/sample-screenshot';
import { FakeNetwork } from '../fake-network';
import { createTlsIdentity, getFingerprint } from '../fake-router/core/certificates';
import { FaultInjector } from '../fake-router/core/faults';
import { createJsonReply, createReply, type FakeReply } from '../fake-router/core/http';
import { installFakeClock } from './fake-clock';
import { connectInMemory, synchronousCrypto } from './memory-transport';

const REPLY_FACTORIES: Record<string, () => FakeReply> = {
  '/v1/status': () =>
    createJsonReply({
      operatingSystem: 'windows',
      supportedActions: ['lock'],
      allowsCommands: true,
    }),
  '/v1/screenshot': () => createReply('image/png', drawSampleScreenshot()),
  '/v1/actions/lock': () => createJsonReply({ action: 'lock' }),
  '/v1/actions/lock/result': () => createJsonReply({ failure: null }),
  '/v1/commands': () =>
    createJsonReply({ output: '', exitCode: 0, isTimedOut: false, isTruncated: false }),
};

/** A client, and a server with the agent's replies. The real agent's server cannot produce faults. */
export async function startFaultyAgent() {
  const identity = await createTlsIdentity();
  installFakeClock();
  const faults = new FaultInjector();
  const requestPaths: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    requestPaths.push(url);
    faults.sendReply(url, response, REPLY_FACTORIES[url]!);
  });
  const sockets: SocketFactory = {
    ...new FakeNetwork().sockets,
    connectTls: options =>
      Promise.resolve(
        connectInMemory(options, stream => {
          server.emit('connection', stream);
          return identity.cert;
        }),
      ),
  };
  const client = new AgentClient({ sockets, crypto: synchronousCrypto }, FAKE_AGENT_ADDRESS, {
    fingerprint: getFingerprint(identity),
    secret: 'pairing-code',
  });
  return { client, faults, requestPaths };
}
