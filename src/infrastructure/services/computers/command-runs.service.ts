import { createStore } from 'zustand/vanilla';
import type { CommandResult } from '../../../domain/computers/agent';
import { normalizeOutput } from '../../../domain/computers/command-output';
import type { Computer, SavedCommand } from '../../../domain/computers/computer';
import { defineSingleton, type AppContext } from '../../app-context';
import { createAgentClient } from './agent.service';

/** `finishedAt` is Unix time in milliseconds. */
export type CommandRun =
  | { status: 'running' }
  | { status: 'finished'; result: CommandResult; finishedAt: number }
  | { status: 'failed'; error: unknown };

/** The latest run of each command, by command id. Output can hold secrets, so it is not stored. */
export const getCommandRunsStore = defineSingleton(() =>
  createStore<Record<string, CommandRun | undefined>>(() => ({})),
);

/** Reports through the store, so the result outlives the screen. A running command is not restarted. */
export async function runCommand(
  app: AppContext,
  computer: Computer,
  { id, commandLine }: SavedCommand,
): Promise<void> {
  const store = getCommandRunsStore(app);
  if (store.getState()[id]?.status === 'running') {
    return;
  }
  const setRun = (run: CommandRun) => store.setState({ [id]: run });
  setRun({ status: 'running' });
  try {
    const client = await createAgentClient(app, computer);
    const result = await client.runCommand(commandLine);
    setRun({
      status: 'finished',
      result: { ...result, output: normalizeOutput(result.output) },
      finishedAt: Date.now(),
    });
  } catch (error) {
    setRun({ status: 'failed', error });
  }
}
