import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { homedir } from 'node:os';
import which from 'which';
import {
  COMMAND_TIMEOUT_MS,
  MAX_OUTPUT_BYTES,
  type CommandResult,
} from '../src/domain/computers/agent';
import type { Executor, ProgramCommand } from './executor';

const IS_WINDOWS = process.platform === 'win32';
/** What a POSIX shell returns for a program that it cannot start. */
const SPAWN_FAILURE_EXIT_CODE = 127;
const OUTPUT_DRAIN_TIMEOUT_MS = 500;

function killProcessTree(pid: number): void {
  if (IS_WINDOWS) {
    execFile('taskkill.exe', ['/pid', String(pid), '/t', '/f'], { windowsHide: true });
    return;
  }
  try {
    // A negative pid addresses the process group.
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    console.error(`Process group ${pid} could not be killed: ${String(error)}`);
  }
}

function runProcess(
  [program, ...args]: ProgramCommand,
  options: Pick<SpawnOptions, 'cwd' | 'shell'>,
): Promise<CommandResult> {
  return new Promise(resolve => {
    const child = spawn(program, args, {
      ...options,
      stdio: ['ignore', 'pipe', 'pipe'],
      // Gives the child its own process group. On Windows it would open a console instead.
      detached: !IS_WINDOWS,
      windowsHide: true,
    });
    const chunks: Buffer[] = [];
    let byteCount = 0;

    // Output beyond the limit is still read, so that the process does not block on a full pipe.
    function collectOutput(chunk: Buffer) {
      if (byteCount < MAX_OUTPUT_BYTES) {
        chunks.push(chunk);
      }
      byteCount += chunk.length;
    }

    function resolveResult(exitCode: number | null, isTimedOut = false) {
      clearTimeout(deadline);
      resolve({
        output: Buffer.concat(chunks).toString('utf8', 0, MAX_OUTPUT_BYTES),
        exitCode,
        isTimedOut,
        isTruncated: byteCount > MAX_OUTPUT_BYTES,
      });
    }

    const deadline = setTimeout(() => {
      if (child.pid) {
        killProcessTree(child.pid);
      }
      resolveResult(null, true);
    }, COMMAND_TIMEOUT_MS);

    child.stdout.on('data', collectOutput);
    child.stderr.on('data', collectOutput);
    child.on('close', exitCode => resolveResult(exitCode));
    // A program that the command started in the background keeps the pipes open, and may run on.
    child.on('exit', exitCode => {
      clearTimeout(deadline);
      setTimeout(() => resolveResult(exitCode), OUTPUT_DRAIN_TIMEOUT_MS).unref();
    });
    child.on('error', error => {
      collectOutput(Buffer.from(error.message));
      resolveResult(SPAWN_FAILURE_EXIT_CODE);
    });
  });
}

export const processExecutor: Executor = {
  isInstalled: program => which.sync(program, { nothrow: true }) !== null,
  runProgram: (command, workingDirectory) => runProcess(command, { cwd: workingDirectory }),
  runShell: commandLine => runProcess([commandLine], { cwd: homedir(), shell: true }),
};
