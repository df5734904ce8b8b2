import { format } from 'date-fns/format';
import { AgentClient, type AgentPairing } from '../../../data/agent/agent-client';
import { removeDirectory, writeFile } from '../../../data/storage/files';
import type { ImageSize, SystemAction } from '../../../domain/computers/agent';
import { getComputerPrefix, type Computer } from '../../../domain/computers/computer';
import { AppError } from '../../../domain/errors';
import type { SocketAddress } from '../../../domain/platform/sockets';
import type { AppContext } from '../../app-context';
import { readSecret, writeSecret } from '../app/secrets.service';
import { updateComputer } from './computers.service';

export function getAgentAddress({ id, ip, agentPort }: Computer): SocketAddress {
  if (!ip) {
    throw new AppError('agentUnreachable', `Computer ${id} has no IP address`);
  }
  return { host: ip, port: agentPort };
}

export async function createAgentClient(app: AppContext, computer: Computer): Promise<AgentClient> {
  const fingerprint = computer.agentFingerprint;
  // A backup restores the record on a new phone, but not the keychain.
  const secret = await readSecret(app.platform, computer.agentSecretRef);
  if (!fingerprint || !secret) {
    throw new AppError('agentNotPaired', `Computer ${computer.id} has no fingerprint or no secret`);
  }
  return new AgentClient(app.platform, getAgentAddress(computer), { fingerprint, secret });
}

/** Stores the pairing only after the agent with this fingerprint has accepted the secret. */
export async function pairAgent(
  app: AppContext,
  computer: Computer,
  pairing: AgentPairing,
): Promise<void> {
  await new AgentClient(app.platform, getAgentAddress(computer), pairing).fetchStatus();
  await writeSecret(app.platform, computer.agentSecretRef, pairing.secret);
  await updateComputer(app, computer, () => ({ agentFingerprint: pairing.fingerprint }));
}

export async function runSystemAction(
  app: AppContext,
  computer: Computer,
  action: SystemAction,
): Promise<void> {
  const client = await createAgentClient(app, computer);
  await client.runAction(action);
}

/** Replaces the computer's previous screenshot. `capturedAt` is Unix time in milliseconds. */
export async function captureScreenshot(
  app: AppContext,
  computer: Computer,
): Promise<{ uri: string; size: ImageSize; capturedAt: number }> {
  const { files } = app.platform;
  const client = await createAgentClient(app, computer);
  const { png, size } = await client.fetchScreenshot();
  const capturedAt = Date.now();
  const directory = `${getComputerPrefix(computer)}screenshots/`;
  // Images are cached by URI, so each screenshot needs its own name.
  const path = `${directory}screenshot-${format(capturedAt, 'yyyyMMdd-HHmmss-SSS')}.png`;
  await removeDirectory(files, directory);
  await writeFile(files, path, png);
  return { uri: files.getUri(path), size, capturedAt };
}
