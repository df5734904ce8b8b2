import type { CommandResult } from '../src/domain/computers/agent';

export type ProgramCommand = [program: string, ...args: string[]];

/** The agent's only way to start a process. A process that cannot start is a failed result. */
export interface Executor {
  isInstalled(program: string): boolean;
  /** Starts the program directly, without a shell. */
  runProgram(command: ProgramCommand, workingDirectory?: string): Promise<CommandResult>;
  runShell(commandLine: string): Promise<CommandResult>;
}
