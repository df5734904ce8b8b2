import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SCREENSHOT_FILE } from '../../agent/action-commands';
import type { Executor, ProgramCommand } from '../../agent/executor';
import type { CommandResult } from '../../src/domain/computers/agent';
import { drawSampleScreenshot } from './sample-screenshot';

const SUCCESS: CommandResult = { output: '', exitCode: 0, isTimedOut: false, isTruncated: false };

/** Records commands, and starts no process. */
export class RecordingExecutor implements Executor {
  /** A program is recorded as its argument list, and a shell command as a string. */
  readonly commands: (ProgramCommand | string)[] = [];
  readonly missingPrograms = new Set<string>();
  /** The output of each program that fails. */
  readonly failingPrograms = new Map<string, string>();
  shellResult: Partial<CommandResult> = { output: 'The fake agent recorded this command.\r\n' };
  createScreenshot = drawSampleScreenshot;
  /** Awaited after a command is recorded, and before its result is returned. */
  onCommand: () => unknown = () => {};

  isInstalled(program: string): boolean {
    return !this.missingPrograms.has(program);
  }

  async runProgram(command: ProgramCommand, workingDirectory?: string): Promise<CommandResult> {
    this.commands.push(command);
    await this.onCommand();
    const failureOutput = this.failingPrograms.get(command[0]);
    if (failureOutput !== undefined) {
      return { ...SUCCESS, output: failureOutput, exitCode: 1 };
    }
    // Only a screenshot program is given a working directory.
    if (workingDirectory) {
      await writeFile(path.join(workingDirectory, SCREENSHOT_FILE), this.createScreenshot());
    }
    return SUCCESS;
  }

  async runShell(commandLine: string): Promise<CommandResult> {
    this.commands.push(commandLine);
    await this.onCommand();
    return { ...SUCCESS, ...this.shellResult };
  }
}
