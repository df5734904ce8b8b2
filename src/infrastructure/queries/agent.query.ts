import { queryOptions } from '@tanstack/react-query';
import { fetchAgentFingerprint } from '../../data/agent/agent-client';
import type { AgentStatus } from '../../domain/computers/agent';
import type { Computer } from '../../domain/computers/computer';
import { hasErrorCode } from '../../domain/errors';
import type { AppContext } from '../app-context';
import { createAgentClient, getAgentAddress } from '../services/computers/agent.service';

const POLL_INTERVAL_MS = 5000;

function getQueryKey(name: string, { routerId, id, ip, agentPort }: Computer) {
  return [routerId, `computers/${id}/${name}`, ip, agentPort];
}

/**
 * A failure is part of the data. A query without data drops its error on each fetch, so the screen
 * would lose its notice during every poll.
 */
export type AgentState =
  { status: AgentStatus; error?: undefined } | { status?: undefined; error: unknown };

async function fetchAgentState(app: AppContext, computer: Computer): Promise<AgentState> {
  try {
    const client = await createAgentClient(app, computer);
    return { status: await client.fetchStatus() };
  } catch (error) {
    return { error };
  }
}

export function getAgentStateOptions(app: AppContext, computer: Computer) {
  return queryOptions({
    queryKey: [...getQueryKey('agent-state', computer), computer.agentFingerprint],
    queryFn: () => fetchAgentState(app, computer),
    // Polling with a rejected secret would make the agent block this phone, also for pairing.
    refetchInterval: ({ state }) =>
      hasErrorCode(state.data?.error, 'agentSecretRejected', 'agentNotPaired')
        ? false
        : POLL_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Polls until an agent answers. From then on, the fingerprint that the user compares is fixed. */
export function getAgentFingerprintOptions(app: AppContext, computer: Computer) {
  return queryOptions({
    queryKey: getQueryKey('agent-fingerprint', computer),
    queryFn: () => fetchAgentFingerprint(app.platform.sockets, getAgentAddress(computer)),
    retry: true,
    retryDelay: POLL_INTERVAL_MS,
    staleTime: 'static',
    gcTime: 0,
  });
}
