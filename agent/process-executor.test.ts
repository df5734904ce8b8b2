import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { processExecutor } from './process-executor';

/** Returns a command line that runs `script` with Node in every shell. */
function createNodeCommand(script: string): string {
  return `"${process.execPath}" -e "${script}"`;
}

/** Starts a shell whose child holds a loopback connection for as long as it lives. */
async function startEndlessCommand() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  const result = processExecutor.runShell(
    `${createNodeCommand(`net.connect(${port}, '127.0.0.1').resume()`)} && echo finished`,
  );
  const [socket] = (await once(server, 'connection')) as [Socket];
  server.close();
  // Windows resets the connection of a killed process.
  socket.on('error', () => {}).resume();
  return { result, childExit: new Promise(resolve => socket.on('close', () => resolve('exited'))) };
}

afterEach(() => jest.useRealTimers());

test('returns the output and the exit code of a shell command', async () => {
  const result = await processExecutor.runShell(
    createNodeCommand("process.stdout.write('Grüße'); process.exitCode = 3"),
  );

  expect(result).toEqual({ output: 'Grüße', exitCode: 3, isTimedOut: false, isTruncated: false });
});

test('includes stderr in the output', async () => {
  const { output } = await processExecutor.runShell(
    createNodeCommand("process.stderr.write('denied')"),
  );

  expect(output).toBe('denied');
});

test('gives a command that reads stdin an empty input', async () => {
  const { exitCode } = await processExecutor.runShell(createNodeCommand('process.stdin.resume()'));

  expect(exitCode).toBe(0);
});

test('keeps the first megabyte of output and lets the command finish', async () => {
  const { output, ...result } = await processExecutor.runShell(
    createNodeCommand("process.stdout.write('x'.repeat(5e6))"),
  );

  expect(output).toHaveLength(1_048_576);
  expect(result).toEqual({ exitCode: 0, isTimedOut: false, isTruncated: true });
});

test('reports a timeout after 60 s', async () => {
  const { result } = await startEndlessCommand();

  jest.advanceTimersByTime(60_000);

  expect(await result).toMatchObject({ exitCode: null, isTimedOut: true });
});

test('kills the children of the shell on a timeout', async () => {
  const { childExit } = await startEndlessCommand();

  jest.advanceTimersByTime(60_000);

  expect(await childExit).toBe('exited');
});

test('passes the arguments of a program without a shell', async () => {
  const { output } = await processExecutor.runProgram([
    process.execPath,
    '-e',
    'process.stdout.write(process.argv[1])',
    '$HOME; echo %PATH%',
  ]);

  expect(output).toBe('$HOME; echo %PATH%');
});

test('reports a missing program as a failed result', async () => {
  const result = await processExecutor.runProgram(['boxline-missing-program']);

  expect(result).toMatchObject({ exitCode: 127, output: 'spawn boxline-missing-program ENOENT' });
});

test('detects that a program is not installed', () => {
  expect(processExecutor.isInstalled('boxline-missing-program')).toBe(false);
});
