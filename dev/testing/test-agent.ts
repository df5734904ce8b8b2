import { AgentClient } from '../../src/data/agent/agent-client';
import { getComputersStore } from '../../src/data/store/computers.store';
import type { ComputerSettings } from '../../src/domain/computers/computer-forms';
import { pairAgent } from '../../src/infrastructure/services/computers/agent.service';
import { addComputer } from '../../src/infrastructure/services/computers/computers.service';
import { FAKE_AGENT_ADDRESS, FakeAgent } from '../fake-agent/fake-agent';
import { FakeNetwork } from '../fake-network';
import { nodeCrypto } from '../node/node-transport';
import { addCleanup } from './cleanup';
import { startTestApp } from './test-app';

export const STUDY_PC: ComputerSettings = {
  name: 'Study PC',
  mac: '02:1A:2B:3C:00:1E',
  ip: FAKE_AGENT_ADDRESS.host,
  agentPort: FAKE_AGENT_ADDRESS.port,
};

async function startTestAgent(network: FakeNetwork) {
  const agent = await FakeAgent.start(network);
  addCleanup(() => agent.stop());
  return { agent, pairing: { fingerprint: agent.fingerprint, secret: agent.pairingCode } };
}

/** A fake agent and a client that is paired with it. */
export async function startAgentClient() {
  const network = new FakeNetwork();
  const { agent, pairing } = await startTestAgent(network);
  const transport = { sockets: network.sockets, crypto: nodeCrypto };
  const client = new AgentClient(transport, FAKE_AGENT_ADDRESS, pairing);
  return { agent, client, network, transport };
}

/** The app with the Study PC added, and a fake agent that it is not paired with yet. */
export async function startAppWithComputer() {
  const context = await startTestApp();
  const computer = await addComputer(context.app, context.routerId, STUDY_PC);
  const store = getComputersStore(context.app.storage, context.routerId);
  return { ...context, ...(await startTestAgent(context.network)), computer, store };
}

export async function startAppWithPairedComputer() {
  const context = await startAppWithComputer();
  await pairAgent(context.app, context.computer, context.pairing);
  context.agent.requests.length = 0;
  return { ...context, computer: context.store.getState()[0]! };
}
