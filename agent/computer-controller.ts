import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  AGENT_ACTIONS,
  type AgentAction,
  type AgentStatus,
  type CommandResult,
  type OperatingSystem,
} from '../src/domain/computers/agent';
import { ACTION_COMMANDS, SCREENSHOT_FILE } from './action-commands';
import type { Executor, ProgramCommand } from './executor';
import { RequestError } from './request-error';

const MAX_REASON_LENGTH = 200;

export interface ControllerOptions {
  operatingSystem: OperatingSystem;
  allowsCommands: boolean;
  executor: Executor;
}

/** Returns the first line that the program wrote, or else its exit code. */
function describeFailure([program]: ProgramCommand, { output, exitCode }: CommandResult): string {
  const firstLine = output.trim().split(/[\r\n]/, 1)[0];
  return firstLine?.slice(0, MAX_REASON_LENGTH) || `${program}: exit code ${exitCode}`;
}

/** Turns the agent's actions into the commands of one operating system. */
export class ComputerController {
  constructor(private readonly options: ControllerOptions) {}

  getStatus(): AgentStatus {
    return {
      operatingSystem: this.options.operatingSystem,
      supportedActions: AGENT_ACTIONS.filter(action => this.listCommands(action).length > 0),
      allowsCommands: this.options.allowsCommands,
    };
  }

  /** Returns the installed commands of `action`, and throws when there is none. */
  requireCommands(action: AgentAction): [ProgramCommand, ...ProgramCommand[]] {
    const [preferredCommand, ...otherCommands] = this.listCommands(action);
    if (!preferredCommand) {
      throw new RequestError('unsupportedAction', `No program for action ${action} is installed`);
    }
    return [preferredCommand, ...otherCommands];
  }

  /** Resolves to the reason of a failure, or to undefined after a success. */
  async runActionCommand(command: ProgramCommand): Promise<string | undefined> {
    const result = await this.options.executor.runProgram(command);
    return result.exitCode === 0 ? undefined : describeFailure(command, result);
  }

  /** Tries each installed program, because a Linux screenshot program works on some desktops only. */
  async captureScreenshot(): Promise<Buffer> {
    const commands = this.requireCommands('screenshot');
    const directory = await mkdtemp(path.join(tmpdir(), 'boxline-agent-'));
    const filePath = path.join(directory, SCREENSHOT_FILE);
    try {
      const failures: string[] = [];
      for (const command of commands) {
        const result = await this.options.executor.runProgram(command, directory);
        if (result.exitCode === 0 && existsSync(filePath)) {
          return await readFile(filePath);
        }
        failures.push(describeFailure(command, result));
      }
      throw new RequestError('actionFailed', failures.join('; '));
    } finally {
      await rm(directory, { recursive: true, force: true });
    }
  }

  async runCustomCommand(commandLine: string): Promise<CommandResult> {
    const { allowsCommands, executor, operatingSystem } = this.options;
    if (!allowsCommands) {
      throw new RequestError('commandsDisabled', 'Agent was started without --allow-commands');
    }
    // Windows programs write in a legacy code page unless the console is set to UTF-8.
    const prefix = operatingSystem === 'windows' ? 'chcp 65001 >nul & ' : '';
    return executor.runShell(prefix + commandLine);
  }

  private listCommands(action: AgentAction): ProgramCommand[] {
    const { operatingSystem, executor } = this.options;
    const commands = ACTION_COMMANDS[operatingSystem][action] ?? [];
    return commands.filter(([program]) => executor.isInstalled(program));
  }
}
