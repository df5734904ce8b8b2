import { randomBytes } from 'node:crypto';
import type { Server } from 'node:https';
import { ComputerController, type ControllerOptions } from '../../agent/computer-controller';
import { createAgentServer } from '../../agent/server';
import { DEFAULT_AGENT_PORT, type OperatingSystem } from '../../src/domain/computers/agent';
import { createPairingCode } from '../../src/domain/computers/pairing-code';
import type { FakeNetwork } from '../fake-network';
import {
  createTlsIdentity,
  getFingerprint,
  type TlsIdentity,
} from '../fake-router/core/certificates';
import { LoopbackListener } from '../node/loopback-listener';
import { RecordingExecutor } from './recording-executor';

/** The Study PC of the sample household. */
export const FAKE_AGENT_ADDRESS = { host: '192.168.178.30', port: DEFAULT_AGENT_PORT };

/** The real agent's server on loopback, with an executor that only records commands. */
export class FakeAgent implements ControllerOptions {
  operatingSystem: OperatingSystem = 'windows';
  allowsCommands = true;
  isReachable = true;
  pairingCode = '7K2M-9QXD-4HTB-W6RC-1ZP0';
  readonly executor = new RecordingExecutor();
  readonly logLines: string[] = [];
  /** The method and path of every request that arrived. */
  readonly requests: string[] = [];
  /** The buttons of the preview's control panel. */
  readonly triggers = new Map<string, () => unknown>([
    ['Stop the agent', () => this.disconnect()],
    ['Start the agent', () => (this.isReachable = true)],
    ['Refuse own commands', () => (this.allowsCommands = false)],
    ['Allow own commands', () => (this.allowsCommands = true)],
    ['Run on macOS', () => (this.operatingSystem = 'macos')],
    ['Run on Linux', () => (this.operatingSystem = 'linux')],
    ['Run on Windows', () => (this.operatingSystem = 'windows')],
    ['Rotate the pairing code', () => this.rotateSecret()],
    ['Change the agent’s certificate', () => this.changeCertificate()],
  ]);
  private readonly server: Server;
  private readonly listener: LoopbackListener;

  private constructor(private identity: TlsIdentity) {
    this.server = createAgentServer({
      identity,
      controller: new ComputerController(this),
      readSecret: () => this.pairingCode,
      writeLog: line => this.logLines.push(line),
    });
    this.server.prependListener('request', ({ method, url }) =>
      this.requests.push(`${method} ${url}`),
    );
    this.listener = new LoopbackListener(this.server);
  }

  static async start(network: FakeNetwork, identity?: TlsIdentity): Promise<FakeAgent> {
    const agent = new FakeAgent(identity ?? (await createTlsIdentity()));
    await agent.listener.start();
    network.addEndpoint({
      hosts: [FAKE_AGENT_ADDRESS.host],
      port: FAKE_AGENT_ADDRESS.port,
      scope: 'home',
      getLoopbackPort: () => (agent.isReachable ? agent.listener.port : undefined),
    });
    return agent;
  }

  get fingerprint(): string {
    return getFingerprint(this.identity);
  }

  rotateSecret(): void {
    this.pairingCode = createPairingCode(randomBytes);
  }

  async changeCertificate(): Promise<void> {
    this.identity = await createTlsIdentity();
    this.server.setSecureContext(this.identity);
  }

  /** Drops open connections and refuses new ones, as a computer that powers off does. */
  disconnect(): void {
    this.isReachable = false;
    this.listener.dropConnections();
  }

  stop(): Promise<void> {
    this.isReachable = false;
    return this.listener.stop();
  }
}
